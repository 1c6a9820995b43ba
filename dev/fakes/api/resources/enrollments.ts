import { getStatusAfterAction } from '@server/features/enrollments/enrollments.rules';
import { Created, defineRoute } from '../define-route';
import { paginateItems } from '../paginate';
import { formatCourse } from './courses';
import { formatEnrollment } from './progress';
import { formatUser } from './users';

export const enrollmentRoutes = [
  defineRoute('GET /enrollments', (database, { query }) => {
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

  defineRoute('GET /enrollments/application-counts', ({ courses, enrollments }) => ({
    courses: courses
      .listRows()
      .map(({ id, title, intakeDate }) => {
        const applications = enrollments.listRows({ courseId: id, status: 'applied' });
        return { id, title, intakeDate, applicationCount: applications.length };
      })
      .filter(({ applicationCount }) => applicationCount > 0),
  })),

  defineRoute('POST /enrollments', (database, { user, body: { id, courseId } }) => {
    const storedRow = database.enrollments.findRow({ courseId, studentId: user.id });
    if (storedRow?.status === 'applied') return formatEnrollment(database, storedRow);
    const row = database.enrollments.insertRow({
      id: storedRow?.id ?? id,
      courseId,
      studentId: user.id,
      status: 'applied',
      appliedAt: new Date().toISOString(),
      decidedAt: null,
      withdrawnByStaffAt: null,
      rejectionMessage: null,
    });
    return new Created(formatEnrollment(database, row));
  }),

  defineRoute('PATCH /enrollments/{id}', (database, { user, params, body }) => {
    const { action, message, expectedValues } = body;
    const enrollment = formatEnrollment(database, database.enrollments.getRow(params.id));
    const now = new Date().toISOString();
    const row = database.enrollments.updateRow(params.id, {
      expectedValues,
      status: getStatusAfterAction(action, enrollment.progressPct),
      decidedAt: action === 'withdraw' ? enrollment.decidedAt : now,
      withdrawnByStaffAt: action === 'withdraw' && user.role === 'staff' ? now : null,
      rejectionMessage: message || null,
    });
    return formatEnrollment(database, row);
  }),
];
