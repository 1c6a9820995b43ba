import { normalizeLine, parseInteger, validateInteger } from '@server/http/validation.rules';

/** The label that the PDF gives a page, such as "iv", or else its number. */
export function getPageLabel(pageLabels: string[], pageNumber: number): string {
  return pageLabels[pageNumber - 1] || String(pageNumber);
}

function normalizeLabel(label: string): string {
  return normalizeLine(label).normalize('NFKC').toLowerCase();
}

/** Reads `text` as a page label, and failing that as a page number. */
export function parsePageNumber(
  text: string,
  pageLabels: string[],
  pageCount: number,
): number | undefined {
  const typedLabel = normalizeLabel(text);
  const labelIndex = typedLabel ? pageLabels.map(normalizeLabel).indexOf(typedLabel) : -1;
  if (labelIndex >= 0) return labelIndex + 1;
  return validateInteger(text, { min: 1, max: pageCount }) ? undefined : parseInteger(text);
}
