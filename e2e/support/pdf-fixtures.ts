import { buffer } from 'node:stream/consumers';
import { requireServerPackage } from '@dev/server-packages';
import { createEnrolledModule } from './course-factories';

const PDFDocument = requireServerPackage('pdfkit');
const PDF_TITLE = 'Bias cutting handbook';

/**
 * Each of `pages` has an sRGB (194, 96, 60) square at its center. Its `text` links to the URL
 * `link`, or to the page whose `destination` equals `goTo`.
 */
export function createPdf(pages) {
  const document = new PDFDocument({ autoFirstPage: false });
  for (const { text, link, goTo, destination, bookmark, rotation = 0, size = 'A4' } of pages) {
    const { width, height, dictionary } = document.addPage({ size }).page;
    dictionary.data.Rotate = rotation;
    if (text) document.fontSize(24).text(text, { link, goTo });
    if (destination) document.addNamedDestination(destination);
    if (bookmark) document.outline.addItem(bookmark);
    document.rect(width / 2 - 50, height / 2 - 50, 100, 100).fill([194, 96, 60]);
  }
  document.end();
  return buffer(document);
}

export function createNumberedPages(pageCount, size?) {
  return Array.from({ length: pageCount }, (_, index) => ({ text: `Sheet ${index + 1}`, size }));
}

/** Enrolls `student` in a course with one PDF material, and returns that material. */
export async function createPdfMaterial(staff, student, bytes, title = PDF_TITLE) {
  const { fileKey } = await staff.uploadFile('material', bytes);
  const module = await createEnrolledModule(staff, student, [{ type: 'pdf', title, fileKey }]);
  return module.materials[0];
}

/** Navigates from the dashboard to the module that the student continues with. */
export async function openCurrentModule(page) {
  await page
    .getByRole('button', { name: /Working on the bias/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Mark module complete' }).waitFor();
}

export async function openPdfMaterial(page, title = PDF_TITLE) {
  await page.getByText(title).last().click();
}

export function getViewerFrame(page) {
  return page.frameLocator('iframe[title="PDF"]');
}
