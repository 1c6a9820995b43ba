import { PDFLinkService } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

/** pdf.js's find starts at `page`, and assigns it to scroll to a match. */
export class FindLinkService extends PDFLinkService {
  /** While set, find starts at this page and scrolls to no other. */
  lockedPageNumber: number | undefined;

  override get page(): number {
    return this.lockedPageNumber ?? super.page;
  }

  override set page(pageNumber: number) {
    if (this.allowsPage(pageNumber)) super.page = pageNumber;
  }

  allowsPage(pageNumber: number): boolean {
    return this.lockedPageNumber === undefined || pageNumber === this.lockedPageNumber;
  }
}
