import MarkdownIt, { type Token } from 'markdown-it';
import { normalizeLinkUrl } from '@server/features/materials/links.rules';

const STORED_FILE_PATTERN = /^\/files\/([\da-f-]{36})$/;
/** The rest of an address after `www.`, without the punctuation that follows it in a sentence. */
const WWW_TAIL_PATTERN = /^[^\s<]*[^\s<.,:;!?)\]"'’”]/;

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
  return parser.parse(source, {});
}
