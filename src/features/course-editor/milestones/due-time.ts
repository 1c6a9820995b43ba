import { removeInvisibleCharacters } from '@server/http/validation.rules';

const TIME_PATTERN = /^(\d{1,2})[:.,h]?([0-5]\d)?(?:([ap])\.?m\.?)?$/;

/** Converts "17:00", "17.00", "1700", "17h" or "5 pm" to HH:mm. Returns null for any other `input`. */
export function parseDueTime(input: string): string | null {
  const text = removeInvisibleCharacters(input).normalize('NFKC').replace(/\s/g, '').toLowerCase();
  const [, hourText, minutes = '00', period] = TIME_PATTERN.exec(text) ?? [];
  const hour = Number(hourText);
  if (!hourText || hour > (period ? 12 : 23)) return null;
  const hourOfDay = period ? (hour % 12) + (period === 'p' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}
