export const NOTIFICATION_TYPES = [
  'announcement',
  'application',
  'content_changed',
  'deadlines_moved',
  'enrollment_approved',
  'enrollment_rejected',
  'enrollment_withdrawn',
  'feedback',
  'feedback_changed',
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

/** These types are mailed if they are still unread after `MAIL_DELAY_MS`. */
export const MAILED_TYPES: readonly NotificationType[] = [
  'announcement',
  'deadlines_moved',
  'feedback',
  'feedback_changed',
  'grade_corrected',
  'grade_recorded',
  'question_reply',
  'remarks_changed',
  'submission_reply',
];

export const MAIL_DELAY_MS = 5 * 60_000;
export const MAX_READ_ID_COUNT = 1000;
export const UNSUBSCRIBE_PAGE_PATH = '/pages/unsubscribe';

export const MATERIAL_CHANGE_TYPES = ['added', 'replaced', 'removed'] as const;

/** Identifies the content of a material. A new title alone leaves it unchanged. */
export function getMaterialVersion(material: {
  fileKey: string | null;
  url: string | null;
  bodyHash?: string | null;
}): string | null {
  return material.fileKey ?? material.url ?? material.bodyHash ?? null;
}
