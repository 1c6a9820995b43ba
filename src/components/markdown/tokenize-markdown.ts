import MarkdownIt, { type Token } from 'markdown-it';
import { normalizeLinkUrl } from '@server/features/materials/links.rules';
import { extractImageKeys } from '@server/features/materials/markdown.rules';
import {
  tokenizeCheckboxes,
  tokenizeCitation,
  tokenizeOperator,
  type ParserEnvironment,
} from './tokenizer-rules';

const STORED_FILE_PATTERN = /^\/files\/([\da-f-]{36})$/;
const URL_CHARACTER = /[^\s<()[\]]/.source;
const BRACKET_PAIR = `\\(${URL_CHARACTER}*\\)|\\[${URL_CHARACTER}*\\]`;
/** The rest of an address after `www.`, without an unpaired bracket or a sentence's punctuation. */
const WWW_TAIL_PATTERN = new RegExp(`^(?:${URL_CHARACTER}|${BRACKET_PAIR})+(?<![.,:;!?"'’”])`);
/** A line's indentation and its heading, list and quote markers, which need ordinary spaces. */
const LINE_PREFIX_PATTERN = /^(?:[ \t\u00a0>]|(?:#{1,6}|[-*+]|\d+[.)])(?=[ \u00a0]))+/gm;

export function findStoredFileKey(target: string): string | undefined {
  return STORED_FILE_PATTERN.exec(target)?.[1];
}

/** Returns the web or mail address that `target` names, if any. */
export function resolveLinkTarget(target: string): string | undefined {
  return /^mailto:/i.test(target) ? target : (normalizeLinkUrl(target) ?? undefined);
}

/** HTML stays text, as does a target that is neither an address nor one of `imageKeys`. */
function createParser(imageKeys: string[]): MarkdownIt {
  const parser = new MarkdownIt({ html: false, breaks: true, linkify: true });
  parser.validateLink = (target) =>
    imageKeys.includes(findStoredFileKey(target) ?? '') || Boolean(resolveLinkTarget(target));
  // The default decodes an address, which then differs from the typed one.
  parser.normalizeLinkText = (text) => text;
  // Fuzzy matching would turn a file name such as `logo.ai` into a link.
  parser.linkify.set({ fuzzyLink: false }).add('www.', { validate: WWW_TAIL_PATTERN });
  parser.core.ruler.after('block', 'checkboxes', tokenizeCheckboxes);
  parser.inline.ruler.before('emphasis', 'operator', tokenizeOperator);
  parser.inline.ruler.before('link', 'citation', tokenizeCitation);
  // A word processor indents paragraphs, which Markdown would read as code.
  return parser.disable('code');
}

export function tokenizeMarkdown(source: string): Token[] {
  const text = source.replace(LINE_PREFIX_PATTERN, (prefix) => prefix.replace(/\u00a0/g, ' '));
  const parser = createParser(extractImageKeys(text));
  // The `reference` rule hides a line such as `[1]: https://…`, so it only collects the addresses.
  const environment: ParserEnvironment = {};
  if (text.includes(']:')) parser.block.parse(text, parser, environment, []);
  return parser.disable('reference').parse(text, environment);
}
