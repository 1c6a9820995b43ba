/** A line's indentation and list markers. */
const LINE_PREFIX = /^\s*(?:(?:[-*+]|\d+[.)])\s+)*/;
/** `> 90 cm` or `>= 2`, but not `> 1. Press`, which is a list in a quote. */
const GREATER_THAN_NUMBER = /^>(?:=|\s*(?!\d+[.)]\s)[-+−.\p{Sc}]?\p{N})/u;
const OTHER_COMPARISON = /^(?:<[\s=\d]|[≤≥])/;
const NUMBER_SIGN = /^#\sof\s/;

/**
 * Escapes the signs that would start a quote or heading in the consecutive `lines`: a `>` before a
 * number or beside another comparison, and the `#` of "# of panels".
 */
export function escapeLeadingSigns(lines: string[]): string[] {
  const texts = lines.map((line) => line.replace(LINE_PREFIX, ''));
  const isComparison =
    GREATER_THAN_NUMBER.test(texts.find((text) => text.startsWith('>')) ?? '') ||
    texts.some((text) => OTHER_COMPARISON.test(text));
  return lines.map((line, index) => {
    const text = texts[index] ?? '';
    const isSign = (isComparison && text.startsWith('>')) || NUMBER_SIGN.test(text);
    return isSign ? line.replace(LINE_PREFIX, '$&\\') : line;
  });
}
