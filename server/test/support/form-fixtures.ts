import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A page that is blank except for one text field, which has no appearance stream. */
export function createTestFormPdf(value) {
  const document = new PDFDocument({ size: 'A4' });
  document.font('Helvetica').initForm();
  document.formText('lining', 100, 300, 400, 80, { value, fontSize: 60 });
  document.end();
  return buffer(document);
}

/** The lowest grey value of a sharp pipeline, from 0 for black to 255 for white. */
export async function readDarkestValue(image) {
  const pixels = await image.removeAlpha().greyscale().raw().toBuffer();
  return pixels.reduce((darkest, value) => Math.min(darkest, value));
}
