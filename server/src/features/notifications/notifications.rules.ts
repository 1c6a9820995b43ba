export const NOTIFICATION_TYPES = [
  'announcement',
  'application',
  'content_changed',
  'deadlines_moved',
  'enrollment_approved',
  'enrollment_rejected',
  'enrollment_withdrawn',
  'feedback',
  'grade_corrected',
  'grade_recorded',
  'question',
  'question_reply',
  'remarks_changed',
  'submission',
  'submission_reply',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** The only types that reach a student who has no access to the course. */
export const ACCESS_EXEMPT_TYPES: readonly NotificationType[] = [
  'enrollment_rejected',
  'enrollment_withdrawn',
];
