import { normalizeLine } from '../../http/validation.rules.ts';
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

interface RecipientList extends ParsedLine {
  duplicateCount: number;
}

const LINE_BREAK = /[\r\n\v\u2028\u2029]+/;
/** A separator and the cell after it. A separator inside double quotes belongs to its cell. */
const CELL = /[,;|\t，；、](?:["“][^"“”]*["”]|[^,;|\t，；、])*/g;
const WORD = /[^\s<>()[\]"“”:,;]+/g;
/** Outlook separates recipients with semicolons, and writes `Verma, Asha <address>` unquoted. */
const UNQUOTED_DISPLAY_NAME = /(^|;)([^,;@"“<\t]+,[^,;@"“<\t]+)</g;
const ENTRY_PREFIX = /^(?:(?:to|cc|bcc):|\d+\.?|[-–•])/i;
const EMAIL_HEADER = /^(?:(?!no )\w+[ _])?(?:e-?)?mail(?:[ _-]?(?:add?ress\w*|id))?$/i;
const NAME_HEADER = /^(?=.)(?:full|first|last|given|family|sur|fore|student)?[ _]?(?:name)?$/i;
/** A space inside angle brackets, or after a lower-case word, is a typing error in the address. */
const SPLIT_ADDRESS = /^[a-z\d._-]*[a-z]\.? [^\s<([@]+@[^@]+$|<[^\s<>]+ [^\s<>]+>$/;
/** An address that has lost its `@`. */
const DOMAIN_LIKE_CELL = /\w\.[a-z]{2,}$/;

function hasAtSign(text: string): boolean {
  return /[@＠]/.test(text);
}

function splitCells(line: string): string[] {
  const cells = `,${line.replace(UNQUOTED_DISPLAY_NAME, '$1"$2" <')}`.match(CELL) ?? [];
  return cells.map((cell) => normalizeLine(cell.slice(1)).replace(/^"([^"]*)"$/, '$1'));
}

/** A spreadsheet does not quote a comma in the tab-separated text that it copies. */
function splitColumns(line: string): string[] {
  return line.includes('\t') ? line.split('\t').map(normalizeLine) : splitCells(line);
}

function isHeader(line: string): boolean {
  return !hasAtSign(line) && splitCells(line).some((cell) => EMAIL_HEADER.test(cell));
}

function parseName(text: string): string | null {
  if (validateFullName(text)) return null;
  const [lastName = '', ...otherNames] = text
    .replace(/["“”<>()[\]*]|mailto:/gi, '')
    .replace(ENTRY_PREFIX, '')
    .split(',');
  const name = normalizeFullName([...otherNames, lastName].join(' ')).replace(/^'|[\s'–:-]+$/g, '');
  return /\d/.test(name) || hasAtSign(name) ? null : name || null;
}

/** Without a header, a row has a name only if its text is one cell, or two cells of one word each. */
function inferName(cells: string[]): string | null {
  const texts = cells.flatMap((cell) => parseName(cell) ?? []);
  const isNamePair = texts.length === 2 && texts.every((text) => !text.includes(' '));
  return texts.length === 1 || isNamePair ? parseName(texts.join(' ')) : null;
}

function readNameColumns(line: string, header: string): string | null {
  const isNameColumn = splitCells(header).map((cell) => NAME_HEADER.test(cell));
  return parseName(
    splitColumns(line)
      .filter((_, index) => isNameColumn[index])
      .join(' '),
  );
}

/** Returns no recipients unless every address in `cell` is valid. */
function parseAddressCell(cell: string): Recipient[] {
  const words = cell.match(WORD)?.filter(hasAtSign) ?? [];
  const emails = [...new Set(words.map((word) => foldEmail(word).replace(/^'|['.]$/g, '')))];
  if (emails.some(validateEmail) || SPLIT_ADDRESS.test(cell)) return [];

  const otherText = cell.replace(WORD, (word) => (hasAtSign(word) ? '' : word));
  const fullName = emails.length === 1 ? parseName(otherText) : null;
  return emails.map((email) => ({ email, fullName }));
}

function parseLine(line: string, header: string | undefined): ParsedLine {
  const cells = splitCells(line).filter(Boolean);
  const recipients = cells.flatMap(parseAddressCell);
  const [recipient] = recipients;
  if (!recipient)
    return { recipients, invalidEntries: cells.length > 0 ? [normalizeLine(line)] : [] };

  // A line with several addresses is a list. A line with one is a table row with other columns.
  const otherCells = cells.filter((cell) => parseAddressCell(cell).length === 0);
  if (recipients.length > 1) return { recipients, invalidEntries: otherCells };
  const invalidEntries = otherCells.filter(
    (cell) => hasAtSign(cell) || DOMAIN_LIKE_CELL.test(cell),
  );
  const rowName = header
    ? readNameColumns(line, header)
    : inferName(otherCells.filter((cell) => !invalidEntries.includes(cell)));
  return {
    recipients: [{ ...recipient, fullName: recipient.fullName ?? rowName }],
    invalidEntries,
  };
}

/** Parses addresses that were copied from a mail client's header or from a spreadsheet. */
export function parseRecipientList(text: string): RecipientList {
  const lines = text.split(LINE_BREAK);
  const header = lines.find(isHeader);
  const parsedLines = lines
    .filter((line) => line !== header)
    .map((line) => parseLine(line, header));
  const recipients = parsedLines.flatMap((line) => line.recipients);
  const recipientsByEmail = new Map<string, Recipient>();
  for (const recipient of recipients) {
    const hasName = recipientsByEmail.get(recipient.email)?.fullName;
    if (!hasName) recipientsByEmail.set(recipient.email, recipient);
  }
  return {
    recipients: [...recipientsByEmail.values()],
    invalidEntries: [...new Set(parsedLines.flatMap((line) => line.invalidEntries))],
    duplicateCount: recipients.length - recipientsByEmail.size,
  };
}
