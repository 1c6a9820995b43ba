import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

export function readFixture(fileName) {
  return readFileSync(new URL(`../fixtures/${fileName}`, import.meta.url));
}

/** A sharp pipeline of one colour, by default sRGB (194, 96, 60). */
export function createTestImage(options = {}) {
  const defaults = { width: 80, height: 60, channels: 3, background: 'rgb(194, 96, 60)' };
  return sharp({ create: { ...defaults, ...options } });
}

export function createTestJpeg(options = {}) {
  return createTestImage(options).jpeg().toBuffer();
}

export function createTestPdf(pageTexts = ['Bodice block'], options = {}) {
  const document = new PDFDocument({ size: 'A4', autoFirstPage: false, ...options });
  for (const text of pageTexts) document.addPage().text(text);
  document.end();
  return buffer(document);
}
