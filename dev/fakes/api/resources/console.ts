import { defineRoute } from '../define-route';
import { formatCourse } from './courses';

export const consoleRoutes = [
  // Every course is the user's. The counts are 0 until a test stubs them.
  defineRoute('GET /console/overview', (database) => {
    const courses = database.courses
      .listRows()
      .map((row) => ({ ...formatCourse(database, row), nextMilestone: null }));
    return {
      isCatalogueEmpty: courses.length === 0,
      unreturnedSubmissions: { count: 0, oldestAt: null },
      openQuestions: { count: 0, oldestAt: null },
      applications: { count: 0, courseCount: 0 },
      overdueStudents: { count: 0, courseCount: 0 },
      courses,
    };
  }),

  defineRoute('GET /console/unreturned-submissions', () => ({ items: [], nextCursor: null })),

  defineRoute('GET /console/overdue-students', () => ({ items: [], nextCursor: null })),
];
