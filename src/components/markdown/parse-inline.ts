import type { Token } from 'markdown-it';
import { joinSpans, type ImageContent, type Span, type TextContent } from './markdown-blocks';
import { findStoredFileKey, resolveLinkTarget } from './tokenize-markdown';

type SpanStyle = Omit<Span, 'text'>;

const STYLES_BY_TAG: Record<string, SpanStyle> = {
  strong: { isBold: true },
  em: { isItalic: true },
  s: { isStruck: true },
  code: { isCode: true },
};

/** An image on another host becomes a link: it would not load offline, and it could track readers. */
function getTokenStyle(token: Token): SpanStyle | undefined {
  const target = token.attrGet('href') ?? token.attrGet('src');
  return target ? { url: resolveLinkTarget(target) } : STYLES_BY_TAG[token.tag];
}

function getTokenText(token: Token): string {
  if (token.tag === 'br') return '\n';
  return token.children ? token.children.map(getTokenText).join('') : token.content;
}

function parseParts(inlineToken: Token): (Span | ImageContent)[] {
  const parts: (Span | ImageContent)[] = [];
  const openStyles: SpanStyle[] = [];
  for (const token of inlineToken.children ?? []) {
    const style = { ...openStyles.at(-1), ...getTokenStyle(token) };
    const fileKey = findStoredFileKey(token.attrGet('src') ?? '');
    const text = getTokenText(token);

    if (token.nesting === 1) openStyles.push(style);
    else if (token.nesting === -1) openStyles.pop();
    else if (fileKey) parts.push({ type: 'image', fileKey, alt: text });
    else if (text) parts.push({ ...style, text });
    else if (token.type === 'image' && style.url) parts.push({ ...style, text: style.url });
  }
  return parts;
}

function trimBlankSpans(spans: Span[]): Span[] {
  const visibilityFlags = spans.map((span) => span.text.trim() !== '');
  return spans.slice(visibilityFlags.indexOf(true), visibilityFlags.lastIndexOf(true) + 1);
}

/** For a table cell, where a stored image shows as its description. */
export function parseSpans(inlineToken: Token): Span[] {
  return parseParts(inlineToken).map((part) => ('fileKey' in part ? { text: part.alt } : part));
}

/** Splits a paragraph or heading at its stored images, which take the full width. */
export function parseTextAndImages(
  inlineToken: Token,
  headingLevel?: number,
): (TextContent | ImageContent)[] {
  const contents: (TextContent | ImageContent)[] = [];
  for (const part of parseParts(inlineToken)) {
    const lastContent = contents.at(-1);
    if ('fileKey' in part) contents.push(part);
    else if (lastContent?.type === 'text') lastContent.spans.push(part);
    else contents.push({ type: 'text', headingLevel, spans: [part] });
  }
  return contents
    .filter((content) => content.type === 'image' || joinSpans(content.spans).trim() !== '')
    .map((content) =>
      content.type === 'text' ? { ...content, spans: trimBlankSpans(content.spans) } : content,
    );
}
