import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { t } from 'i18next';
import { normalizeLine, parseInteger, validateInteger } from '@server/http/validation.rules';

// A page's name is its number from the cover, which notes, questions and search know without the
// file. The PDF's own label only ever follows that name.

/** Such as "printed iv", or undefined if the label equals `pageNumber`. */
export function describePageLabel(pageLabels: string[], pageNumber: number): string | undefined {
  const pageLabel = pageLabels[pageNumber - 1];
  if (!pageLabel || pageLabel === String(pageNumber)) return undefined;
  return t('pdf.pageLabel', { pageLabel });
}

/** Appends the label of `pageNumber` to `pageName`, as in "Page 20, printed 17". */
export function appendPageLabel(
  pageName: string,
  pageLabels: string[],
  pageNumber: number,
): string {
  return compact([pageName, describePageLabel(pageLabels, pageNumber)]).join(', ');
}

function normalizeLabel(label: string): string {
  return normalizeLine(label).normalize('NFKC').toLowerCase();
}

/** The page whose number is `text`, followed by the first page whose label is `text`. */
export function findPageNumbers(text: string, pageLabels: string[], pageCount: number): number[] {
  const typedLabel = normalizeLabel(text);
  const isPageNumber = !validateInteger(text, { min: 1, max: pageCount });
  const labelIndex = typedLabel ? pageLabels.map(normalizeLabel).indexOf(typedLabel) : -1;
  return uniq(compact([isPageNumber && parseInteger(text), labelIndex + 1]));
}
