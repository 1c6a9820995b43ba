import { isBlank, normalizeLine } from '../../http/validation.rules.ts';
import {
  foldEmail,
  normalizeFullName,
  validateEmail,
  validateFullName,
} from '../users/users.rules.ts';

export interface Recipient {
  email: string;
  fullName: string | null;
}

interface ParsedLine {
  recipients: Recipient[];
  /** The lines and list entries that have no valid address. */
  invalidEntries: string[];
}

export interface RecipientList extends ParsedLine {
  duplicateCount: number;
}

const LINE_BREAK = /[\r\n\v\u2028\u2029]+/;
/** A separator inside double quotes belongs to its cell. */
const CELL = /(?:["“][^"“”]*["”]|[^,;|\t，；、])+/g;
const WORD = /[^\s<>()[\]"“”:,;]+/g;
/** Outlook separates recipients with semicolons, and writes `Verma, Asha <address>` unquoted. */
const UNQUOTED_DISPLAY_NAME = /(^|;)([^,;@"“<\t]+,[^,;@"“<\t]+)</g;
const HEADER_CELL = /^(?:(?!no )\w+[ _])?(?:e-?mail|mail|name)(?:[ _-]?add?ress\w*)?$/i;
/** A lower-case word before a bare address is part of that address, with a mistyped space. */
const SPLIT_ADDRESS = /^[a-z\d._-]*[a-z]\.? [^\s<([@]+@[^@]+$/;
/** An address that has lost its `@`. */
const DOMAIN_LIKE_CELL = /\w\.[a-z]{2,}$/;

function hasAtSign(text: string): boolean {
  return /[@＠]/.test(text);
}

function parseName(text: string): string | null {
  const [lastName = '', ...otherNames] = text.replace(/["“”<>()[\]]|mailto:/gi, '').split(',');
  const name = normalizeFullName([...otherNames, lastName].join(' '))
    .replace(/^(?:(?:to|cc|bcc):|\d+\.?|[-–•*])\s*/i, '')
    .replace(/^'|[\s'–:-]+$/g, '');
  return validateFullName(name) || /\d/.test(name) || hasAtSign(name) ? null : name;
}

/** A spreadsheet has one column for the full name, or two for its parts. */
function parseNameCells(cells: string[]): string | null {
  const [firstName, lastName = ''] = cells.flatMap((cell) => parseName(cell) ?? []);
  if (!firstName) return null;
  return firstName.includes(' ') ? firstName : parseName(`${firstName} ${lastName}`);
}

/** Returns no recipients unless every address in `cell` is valid. */
function parseAddressCell(cell: string): Recipient[] {
  // A display name can itself be an address, so the ones in angle brackets take precedence.
  const bracketedText = cell
    .match(/<[^<>]*>/g)
    ?.filter(hasAtSign)
    .join(' ');
  if (bracketedText && /[^\s<>]\s+[^\s<>]/.test(bracketedText)) return [];
  if (SPLIT_ADDRESS.test(cell)) return [];
  const words = (bracketedText || cell).match(WORD)?.filter(hasAtSign) ?? [];
  const emails = words.map((word) => foldEmail(word).replace(/^'|['.]$/g, ''));
  if (emails.some(validateEmail)) return [];

  const uniqueEmails = [...new Set(emails)];
  const otherText = cell.replace(WORD, (word) => (hasAtSign(word) ? '' : word));
  const fullName = uniqueEmails.length === 1 ? parseName(otherText) : null;
  return uniqueEmails.map((email) => ({ email, fullName }));
}

function parseLine(line: string): ParsedLine {
  const cells = (line.replace(UNQUOTED_DISPLAY_NAME, '$1"$2" <').match(CELL) ?? [])
    .map((cell) => normalizeLine(cell).replace(/^"([^"]*)"$/, '$1'))
    .filter((cell) => !isBlank(cell));
  const recipients = cells.flatMap(parseAddressCell);
  const otherCells = cells.filter((cell) => parseAddressCell(cell).length === 0);
  const malformedCells = otherCells.filter(
    (cell) => hasAtSign(cell) || DOMAIN_LIKE_CELL.test(cell),
  );

  const [recipient] = recipients;
  if (!recipient) {
    const isHeader = malformedCells.length === 0 && cells.some((cell) => HEADER_CELL.test(cell));
    const isIgnored = isHeader || cells.length === 0;
    return { recipients, invalidEntries: isIgnored ? [] : [normalizeLine(line)] };
  }
  // A line with several addresses is a list. A line with one is a table row with other columns.
  if (recipients.length > 1) return { recipients, invalidEntries: otherCells };
  const nameCells = otherCells.filter((cell) => !malformedCells.includes(cell));
  const fullName = recipient.fullName ?? parseNameCells(nameCells);
  return { recipients: [{ ...recipient, fullName }], invalidEntries: malformedCells };
}

/** Parses addresses that were copied from a mail client's header or from a spreadsheet. */
export function parseRecipientList(text: string): RecipientList {
  const lines = text.split(LINE_BREAK).map(parseLine);
  const recipients = lines.flatMap((line) => line.recipients);
  const recipientsByEmail = new Map<string, Recipient>();
  for (const recipient of recipients) {
    const hasName = recipientsByEmail.get(recipient.email)?.fullName;
    if (!hasName) recipientsByEmail.set(recipient.email, recipient);
  }
  return {
    recipients: [...recipientsByEmail.values()],
    invalidEntries: [...new Set(lines.flatMap((line) => line.invalidEntries))],
    duplicateCount: recipients.length - recipientsByEmail.size,
  };
}
