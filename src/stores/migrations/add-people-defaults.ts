import { defineQueryMigration } from './migration';

/** Release 1.1.0 saved enrollments without `rejectionMessage`. */
export const addPeopleDefaults = [
  defineQueryMigration<{ enrollments: object[] }>('dashboard', (dashboard) => ({
    ...dashboard,
    enrollments: dashboard.enrollments.map((saved) => ({ rejectionMessage: null, ...saved })),
  })),
];
