import { hash } from 'node:crypto';
import { countWords } from '@/domain/reading-time';
import { defineRoute } from '../define-route';
import { formatCourse } from './courses';
import { listMaterials } from './materials';
import { listStudentMilestones } from './milestones';
import { listModules } from './modules';
import { listTutors } from './people';
import { listPositions } from './positions';
import { findCompletedAt, formatEnrollment } from './progress';

const calculateHash = (body: string): string => hash('md5', body);

export const courseContentRoutes = [
  defineRoute('GET /courses/{id}/outline', (database, { params }) => ({
    modules: listModules(database, database.courses.getRow(params.id).id).map((module) => ({
      ...module,
      materials: listMaterials(database, module.id).map(({ body, ...material }) => ({
        ...material,
        body: null,
        bodyHash: body && calculateHash(body),
        wordCount: body ? countWords(body) : null,
      })),
    })),
    milestones: listStudentMilestones(database, params.id, undefined),
    tutors: listTutors(database, params.id),
  })),

  defineRoute('GET /courses/{id}/lessons', ({ materials }, { query }) => ({
    items: materials
      .listRows()
      .filter(({ id }) => query.ids?.includes(id))
      .flatMap(({ id, body }) => (body ? { id, body, bodyHash: calculateHash(body) } : [])),
  })),

  defineRoute('GET /courses/{id}/state', (database, { user, params }) => {
    const course = database.courses.getRow(params.id);
    const enrollment = database.enrollments.findRow({ courseId: course.id, studentId: user.id });
    return {
      course: formatCourse(database, course),
      enrollment: enrollment ? formatEnrollment(database, enrollment) : null,
      completedModules: listModules(database, course.id)
        .map(({ id }) => ({ id, completedAt: findCompletedAt(database, enrollment?.id, id) }))
        .filter(({ completedAt }) => completedAt),
      completedMilestones: listStudentMilestones(database, course.id, enrollment?.id)
        .map(({ id, completedAt }) => ({ id, completedAt }))
        .filter(({ completedAt }) => completedAt),
      positions: listPositions(database, user.id, course.id),
    };
  }),
];
