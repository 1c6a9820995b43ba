import { omit } from 'es-toolkit/object/omit';
import type { AppErrorCode } from '@/lib/app-error';
import type { FieldEdit } from '../conflicts/field-edit';
import type { QueuedMutation } from './mutation';

const PERMANENT_ERROR_CODES: AppErrorCode[] = [
  'body_too_large',
  'course_has_enrollments',
  'id_taken',
  'invalid_input',
  'not_found',
];

const REFUSED_FIELDS: Partial<Record<AppErrorCode, string>> = {
  due_week_out_of_range: 'dueWeek',
  duration_too_short: 'durationWeeks',
  seat_limit_too_low: 'seatLimit',
};

/** The server will not accept this edit, whatever else changes. */
export function isPermanentlyRefused({ errorCode }: QueuedMutation): boolean {
  return errorCode !== null && PERMANENT_ERROR_CODES.includes(errorCode);
}

/** Returns the payload without the change, such as a limit, for which the server refused it. */
export function omitRefusedChange({ errorCode, payload }: QueuedMutation): unknown {
  const field = errorCode && REFUSED_FIELDS[errorCode];
  const edit = payload as Partial<FieldEdit>;
  return field && edit.changes ? { ...edit, changes: omit(edit.changes, [field]) } : payload;
}
