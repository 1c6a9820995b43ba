// The viewer components read the library from a global, so this import has to come first.
import {
  AnnotationEditorType,
  AnnotationMode,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import noteIconUrl from 'pdfjs-dist/legacy/web/images/annotation-note.svg';
import { EventBus, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { sendEvent } from './bridge';
import { FindController } from './find-controller';
import { FindLinkService } from './find-link-service';
import { LinkService } from './link-service';
import { releaseDistantCanvases } from './page-views';

/** The largest canvas that iOS allows. */
const MAX_CANVAS_PIXELS = 4096 * 4096;

interface ViewerComponents {
  viewer: PDFViewer;
  findController: FindController;
}

/** The page never navigates: `LinkService` reports links within the document, and this all others. */
function forwardLinkPress(event: MouseEvent): void {
  const link = (event.target as Element).closest('a');
  if (!link || event.defaultPrevented) return;
  event.preventDefault();
  sendEvent({ type: 'linkPressed', url: link.href });
}

export function createViewer(container: HTMLDivElement, pdf: PDFDocumentProxy): ViewerComponents {
  const eventBus = new EventBus();
  const linkService = new LinkService({ eventBus, ignoreDestinationZoom: true });
  const findLinkService = new FindLinkService({ eventBus });
  const findController = new FindController({ eventBus, linkService: findLinkService });
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    findController,
    annotationMode: AnnotationMode.ENABLE,
    annotationEditorMode: AnnotationEditorType.DISABLE,
    // pdf.js appends an icon's file name, which becomes a fragment: all comments share one icon.
    imageResourcesPath: `${noteIconUrl}#`,
    maxCanvasPixels: MAX_CANVAS_PIXELS,
  });
  for (const service of [linkService, findLinkService]) {
    service.setViewer(viewer);
    service.setDocument(pdf);
  }
  eventBus.on('updateviewarea', () => releaseDistantCanvases(viewer));
  eventBus.on('pagerender', () => releaseDistantCanvases(viewer));
  container.addEventListener('click', forwardLinkPress);
  return { viewer, findController };
}
