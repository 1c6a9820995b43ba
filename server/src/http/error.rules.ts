export const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  invalid_grant: 400,
  wrong_password: 400,
  reset_link_invalid: 400,
  reset_link_expired: 400,
  due_week_out_of_range: 400,
  invitation_invalid: 400,
  invitation_expired: 400,
  invitation_accepted: 400,
  invitation_revoked: 400,

  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_refresh_token: 401,
  account_deleted: 401,
  account_deactivated: 401,

  forbidden: 403,
  not_enrolled: 403,
  invitation_email_mismatch: 403,

  not_found: 404,
  file_not_found: 404,

  edit_conflict: 409,
  id_taken: 409,
  email_taken: 409,
  last_staff_manager: 409,
  staff_member_inactive: 409,
  course_full: 409,
  course_not_published: 409,
  course_has_enrollments: 409,
  seat_limit_too_low: 409,
  duration_too_short: 409,
  already_applied: 409,
  already_completed: 409,
  already_decided: 409,
  enrollment_not_open: 409,
  enrollment_not_approved: 409,
  milestone_has_module: 409,
  milestone_has_submissions: 409,
  milestone_requires_submission: 409,
  time_zone_required: 409,
  submission_not_required: 409,
  submission_not_returned: 409,
  version_limit_reached: 409,
  comment_limit_reached: 409,
  grade_already_returned: 409,
  file_in_use: 409,
  upload_offset_mismatch: 409,
  question_limit_reached: 409,
  note_limit_reached: 409,
  project_limit_reached: 409,
  project_full: 409,
  portfolio_empty: 409,
  portfolio_full: 409,
  portfolio_too_long: 409,
  text_unprintable: 409,

  body_too_large: 413,
  file_too_large: 413,
  image_too_large: 413,
  storage_limit_reached: 413,

  file_type_unsupported: 415,
  file_corrupt: 415,
  pdf_password_protected: 415,
  video_codec_unsupported: 415,
  video_edits_unsupported: 415,
  video_multiple_audio_tracks: 415,

  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  storage_full: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const FIELD_ERROR_CODES = ['required', 'too_small', 'too_big', 'invalid'] as const;

/** Maps a request field to why it was refused: a validation result, or the response's own code. */
export type FieldErrors = Record<string, (typeof FIELD_ERROR_CODES)[number] | ErrorCode>;
