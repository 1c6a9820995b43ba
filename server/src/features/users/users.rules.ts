import {
  countCharacters,
  normalizeLine,
  removeInvisibleCharacters,
  validateText,
  type ValidationErrorCode,
} from '../../http/validation.rules.ts';

export const PROGRAMME_INTERESTS = ['fashion', 'interior', 'both'] as const;

export const FULL_NAME_MAX_LENGTH = 120;
export const EMAIL_MAX_LENGTH = 254;
export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 128;
export const BIO_MAX_LENGTH = 500;

const PHONE_MAX_LENGTH = 32;
const PHONE_MIN_DIGIT_COUNT = 5;
/** The 15 digits of an E.164 number, after an international call prefix such as 011. */
const PHONE_MAX_DIGIT_COUNT = 18;

/** A name copied from a contact card often carries them. */
const DIRECTION_MARKS = /\p{Bidi_Control}/gu;
const EMAIL_ATOM = '[^\\s@.,;:<>()[\\]\\\\"]+';
const EMAIL_PATTERN = new RegExp(
  `^${EMAIL_ATOM}(\\.${EMAIL_ATOM})*@${EMAIL_ATOM}(\\.${EMAIL_ATOM})+$`,
);
export const CURLY_APOSTROPHE_PATTERN = /[‘’ʼ]/g;
const CONTROL_CHARACTER = /\p{Cc}/u;

export function normalizeFullName(fullName: string): string {
  return normalizeLine(fullName.replace(DIRECTION_MARKS, ''));
}

export function validateFullName(input: string): ValidationErrorCode | undefined {
  const fullName = normalizeFullName(input);
  if (!fullName) return 'required';
  if (countCharacters(fullName) > FULL_NAME_MAX_LENGTH) return 'too_big';
  return CONTROL_CHARACTER.test(fullName) ? 'invalid' : undefined;
}

export function normalizeEmail(email: string): string {
  return removeInvisibleCharacters(email).normalize('NFKC').trim().toLowerCase();
}

/** The form in which addresses are compared. Smart punctuation replaces a typed apostrophe. */
export function foldEmail(email: string): string {
  return normalizeEmail(email).replace(CURLY_APOSTROPHE_PATTERN, "'");
}

export function validateEmail(input: string): ValidationErrorCode | undefined {
  const email = normalizeEmail(input);
  if (!email) return 'required';
  if (countCharacters(email) > EMAIL_MAX_LENGTH) return 'too_big';
  return EMAIL_PATTERN.test(email) && !CONTROL_CHARACTER.test(email) ? undefined : 'invalid';
}

/** Keyboards encode the same accented or full-width character in different ways. */
export function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

function countPasswordCharacters(password: string): number {
  return countCharacters(normalizePassword(password));
}

export function hasPasswordMinLength(password: string): boolean {
  return countPasswordCharacters(password) >= PASSWORD_MIN_LENGTH;
}

export function hasPasswordDigit(password: string): boolean {
  return /\p{Nd}/u.test(normalizePassword(password));
}

export function validatePassword(password: string): ValidationErrorCode | undefined {
  if (!password) return 'required';
  return countPasswordCharacters(password) > PASSWORD_MAX_LENGTH ? 'too_big' : undefined;
}

/** `invalid` means that the password has no digit. */
export function validateNewPassword(password: string): ValidationErrorCode | undefined {
  const errorCode = validatePassword(password);
  if (errorCode) return errorCode;
  if (!hasPasswordMinLength(password)) return 'too_small';
  return hasPasswordDigit(password) ? undefined : 'invalid';
}

/** Unicode encodes each script's digits consecutively, from zero. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let offset = 0;
  while (/\p{Nd}/u.test(String.fromCodePoint(codePoint - offset - 1))) offset += 1;
  return String(offset % 10);
}

export function normalizePhone(phone: string): string {
  return removeInvisibleCharacters(phone)
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, convertToAsciiDigit)
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A phone number is optional, so empty text is valid. */
export function validatePhone(input: string): ValidationErrorCode | undefined {
  const phone = normalizePhone(input);
  if (!phone) return undefined;
  if (!/^(\(?\+)?[\d ()./-]+$/.test(phone)) return 'invalid';
  const digitCount = phone.replace(/\D/g, '').length;
  if (digitCount > PHONE_MAX_DIGIT_COUNT || phone.length > PHONE_MAX_LENGTH) return 'too_big';
  return digitCount < PHONE_MIN_DIGIT_COUNT ? 'too_small' : undefined;
}

export function validateBio(bio: string): ValidationErrorCode | undefined {
  return validateText(bio, { max: BIO_MAX_LENGTH });
}
