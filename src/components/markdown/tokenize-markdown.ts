import MarkdownIt, { type Token } from 'markdown-it';
import { normalizeLinkUrl } from '@server/features/materials/links.rules';

const STORED_FILE_PATTERN = /^\/files\/([\da-f-]{36})$/;
/** The rest of an address after `www.`, without the punctuation that follows it in a sentence. */
const WWW_TAIL_PATTERN = /^[^\s<]*[^\s<.,:;!?)\]"'’”]/;
/** A line's indentation and its heading, list and quote markers, which need ordinary spaces. */
const LINE_PREFIX_PATTERN = /^(?:[ \t\u00a0>]|(?:#{1,6}|[-*+]|\d+[.)])(?=[ \u00a0]))+/gm;

export function findStoredFileKey(target: string): string | undefined {
  return STORED_FILE_PATTERN.exec(target)?.[1];
}

/** Returns the web or mail address that `target` names, if any. */
export function resolveLinkTarget(target: string): string | undefined {
  return /^mailto:/i.test(target) ? target : (normalizeLinkUrl(target) ?? undefined);
}

/** HTML, and a link to any other kind of target, stay text. */
export function tokenizeMarkdown(source: string): Token[] {
  const parser = new MarkdownIt({ html: false, breaks: true, linkify: true });
  parser.validateLink = (target) => Boolean(findStoredFileKey(target) ?? resolveLinkTarget(target));
  // Fuzzy matching would turn a file name such as `logo.ai` into a link.
  parser.linkify.set({ fuzzyLink: false }).add('www.', { validate: WWW_TAIL_PATTERN });
  // A word processor indents paragraphs, which Markdown would read as code.
  parser.disable('code');
  return parser.parse(
    source.replace(LINE_PREFIX_PATTERN, (prefix) => prefix.replace(/\u00a0/g, ' ')),
    {},
  );
}
