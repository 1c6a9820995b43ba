import { readFile } from 'node:fs/promises';
import { getAnnotationText } from '../features/search/annotation-text.rules.ts';

/** Returns each page's form values and typed comments, which PDFium's page text omits. */
export async function extractAnnotationTexts(path: string): Promise<string[]> {
  // Imported on first use, so that a worker that processes only images does not load it.
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const loadingTask = getDocument({
    data: new Uint8Array(await readFile(path)),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  const texts: string[] = [];
  try {
    const document = await loadingTask.promise;
    for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
      const page = await document.getPage(pageNumber);
      texts.push((await page.getAnnotations()).map(getAnnotationText).join('\n'));
    }
  } catch {
    // PDFium decides whether a PDF is accepted. A damaged page only ends the list of annotations.
  } finally {
    await loadingTask.destroy();
  }
  return texts;
}
