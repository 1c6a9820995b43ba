/** PDFium replaces a hyphen at the end of a line with U+FFFE; U+00AD is a soft hyphen. */
const HYPHENATION_MARK = /[\u00ad\ufffe]\s*/g;
const LIGATURE = /[\ufb00-\ufb06]/g;

/** Turns a page's extracted text into whole words on one line, as a search expects them. */
export function normalizePdfText(text: string): string {
  return text
    .replace(HYPHENATION_MARK, '')
    .replace(LIGATURE, (ligature) => ligature.normalize('NFKC'))
    .replace(/[\s\p{Control}]+/gu, ' ')
    .normalize('NFC')
    .trim();
}
