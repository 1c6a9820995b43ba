import { defineQueryMigration } from './migration';

/** Release 1.1.0 saved enrollments without `rejectionMessage`, and courses without `tutors`. */
export const addPeopleDefaults = [
  defineQueryMigration<{ enrollments: object[] }>('dashboard', (dashboard) => ({
    ...dashboard,
    enrollments: dashboard.enrollments.map((saved) => ({ rejectionMessage: null, ...saved })),
  })),
  defineQueryMigration<object>('course-content', (content) => ({ tutors: [], ...content })),
  defineQueryMigration<object>('course-detail', (detail) => ({ tutors: [], ...detail })),
];
