import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { PDFLinkService } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { sendEvent } from './bridge';
import { resolveDestination } from './destinations';

/** Leaves a link within the document to the app, which decides what its jump saves. */
export class LinkService extends PDFLinkService {
  override async goToDestination(destination: string | unknown[]): Promise<void> {
    const pdf = this.pdfDocument as PDFDocumentProxy;
    // An extract of a longer document keeps its links to the missing pages.
    const location = await resolveDestination(pdf, destination).catch(() => null);
    if (location) sendEvent({ type: 'internalLinkPressed', location });
  }
}
