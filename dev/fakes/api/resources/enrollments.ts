import { randomUUID } from 'node:crypto';
import {
  findActionRefusal,
  findApplicationRefusal,
  getStatusAfterAction,
} from '@server/features/enrollments/enrollments.rules';
import { ApiError, requireRecord } from '@server/http/api-error';
import { Created, defineRoute } from '../define-route';
import { paginateItems } from '../paginate';
import { formatCourse } from './courses';
import { formatEnrollment } from './progress';
import { formatUser } from './users';

export const enrollmentRoutes = [
  defineRoute('GET', '/enrollments', 'staff', (database, { query }) => {
    const enrollments = database.enrollments
      .listRows(query.courseId ? { courseId: query.courseId } : {})
      .map((row) => ({
        ...formatEnrollment(database, row),
        student: row.studentId ? formatUser(database.users.getRow(row.studentId)) : null,
        course: formatCourse(database, database.courses.getRow(row.courseId)),
      }))
      .filter(({ status }) => !query.status || status === query.status)
      .sort((first, second) => first.appliedAt.localeCompare(second.appliedAt));
    return paginateItems(enrollments, query);
  }),

  defineRoute('GET', '/enrollments/application-counts', 'staff', ({ courses, enrollments }) => ({
    courses: courses
      .listRows()
      .map(({ id, title, intakeDate }) => {
        const applications = enrollments.listRows({ courseId: id, status: 'applied' });
        return { id, title, intakeDate, applicationCount: applications.length };
      })
      .filter(({ applicationCount }) => applicationCount > 0),
  })),

  defineRoute('POST', '/enrollments', 'student', (database, { user, body }) => {
    const { id: applicationId = randomUUID(), courseId } = body;
    const earlierRow = database.enrollments.findRow({ courseId, studentId: user.id });
    const earlierEnrollment = earlierRow && formatEnrollment(database, earlierRow);
    if (earlierEnrollment && [earlierRow.id, earlierRow.applicationId].includes(applicationId)) {
      return earlierEnrollment;
    }

    const course = database.courses.getRow(courseId);
    const refusal = findApplicationRefusal(course, earlierEnrollment?.status);
    if (refusal) throw new ApiError(refusal, `user cannot apply to course ${courseId}`);
    const row = database.enrollments.insertRow({
      id: earlierRow?.id ?? applicationId,
      applicationId,
      courseId,
      studentId: user.id,
      status: 'applied',
      appliedAt: new Date().toISOString(),
      decidedAt: null,
      withdrawnByStaffAt: null,
    });
    return new Created(formatEnrollment(database, row));
  }),

  defineRoute('PATCH', '/enrollments/{id}', 'user', (database, { user, params, body }) => {
    const { enrollments, courses } = database;
    const filter = user.role === 'staff' ? params : { ...params, studentId: user.id };
    const row = requireRecord(enrollments.findRow(filter), 'enrollment', params.id);
    const { status, progressPct } = formatEnrollment(database, row);
    const { seatsLeft } = formatCourse(database, courses.getRow(row.courseId));

    const refusal = findActionRefusal(body.action, { role: user.role, status, seatsLeft });
    if (refusal === 'course_full') throw new ApiError(refusal, 'Course is full.');
    if (refusal) throw new ApiError(refusal, `cannot ${body.action} with status ${status}`);
    const now = new Date().toISOString();
    const updatedRow = enrollments.updateRow(row.id, {
      status: getStatusAfterAction(body.action, progressPct),
      decidedAt: body.action === 'withdraw' ? row.decidedAt : now,
      withdrawnByStaffAt: body.action === 'withdraw' && user.role === 'staff' ? now : null,
    });
    return formatEnrollment(database, updatedRow);
  }),
];
