import { defineRoute } from '../define-route';
import { formatCourse } from './courses';
import { listMaterials } from './materials';
import { listStudentMilestones } from './milestones';
import { listModules } from './modules';
import { listPositions } from './positions';
import { findCompletedAt, formatEnrollment } from './progress';

export const courseContentRoutes = [
  defineRoute('GET /courses/{id}/content', (database, { user, params }) => {
    const course = database.courses.getRow(params.id);
    const enrollment = database.enrollments.findRow({ courseId: course.id, studentId: user.id });
    return {
      course: formatCourse(database, course),
      enrollment: enrollment ? formatEnrollment(database, enrollment) : null,
      modules: listModules(database, course.id).map((module) => ({
        ...module,
        completedAt: findCompletedAt(database, enrollment?.id, module.id),
        materials: listMaterials(database, module.id),
      })),
      milestones: listStudentMilestones(database, course.id, enrollment?.id),
      positions: listPositions(database, user.id, course.id),
    };
  }),
];
