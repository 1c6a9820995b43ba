import { defineQueryMigration } from './migration';

/** Release 1.0.0 saved enrollments without `withdrawnByStaffAt`. */
export const addStaffWithdrawal = defineQueryMigration<{ enrollments: object[] }>(
  'dashboard',
  (dashboard) => ({
    ...dashboard,
    enrollments: dashboard.enrollments.map((saved) => ({ withdrawnByStaffAt: null, ...saved })),
  }),
);
