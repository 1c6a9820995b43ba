import { addExpectedValues } from './add-expected-values';
import { addMilestoneDefaults } from './add-milestone-defaults';
import { addNoteQuotations } from './add-note-quotations';
import { addNotificationMailSetting } from './add-notification-mail-setting';
import { addPeopleDefaults } from './add-people-defaults';
import { addPortfolioDesign } from './add-portfolio-design';
import { addStaffWithdrawal } from './add-staff-withdrawal';
import { declareCopiedCourse } from './declare-copied-course';
import { declareDraftFileKeys, declarePreferenceFileKeys } from './declare-file-keys';
import type { Migration } from './migration';

/** Applied in order to each value of version 1, which releases 1.0.0 and 1.1.0 wrote. */
export const VERSION_1_MIGRATIONS: Migration[] = [
  // Saved responses
  addStaffWithdrawal,
  addPortfolioDesign,
  ...addPeopleDefaults,
  ...addMilestoneDefaults,
  ...addNotificationMailSetting,
  ...addNoteQuotations,
  // Drafts, preferences and queues
  ...addExpectedValues,
  declareCopiedCourse,
  declareDraftFileKeys,
  declarePreferenceFileKeys,
];
