import type { PdfFailureReason, PdfFile } from '@/device/pdf-protocol';
import { includeAnnotationText } from './annotation-text';
import { sendEvent, subscribeToCommands } from './bridge';
import { createViewer } from './create-viewer';
import { createHighlightRenderer } from './highlights';
import { loadDocument } from './load-document';
import { reportOutline } from './outline';
import { reportSelectionChanges } from './selection';
import { showDocument } from './show-document';
import { createThumbnailRenderer } from './thumbnails';

const FAILURE_REASONS: Record<string, PdfFailureReason> = {
  PasswordException: 'password',
  InvalidPDFException: 'damaged',
};

const container = document.getElementById('container') as HTMLDivElement;

function reportFailure(error: unknown): void {
  const errorName = error instanceof Error ? error.name : '';
  sendEvent({ type: 'failed', reason: FAILURE_REASONS[errorName] ?? 'unknown' });
}

async function openDocument(file: PdfFile, pageNumber: number): Promise<void> {
  const pdf = await loadDocument(file, reportFailure);
  includeAnnotationText(pdf);
  const { viewer, findController } = createViewer(container, pdf);
  const navigation = await showDocument(viewer, pdf, pageNumber);
  const setHighlights = createHighlightRenderer(viewer);
  const thumbnails = createThumbnailRenderer(pdf);
  reportSelectionChanges(viewer);

  subscribeToCommands((command) => {
    if (command.type === 'goToPage') navigation.goToPage(command.pageNumber, command.offset);
    if (command.type === 'jump') {
      const { location } = command;
      const origin = navigation.getLocation();
      sendEvent({ type: 'jumped', origin, pageNumber: location.pageNumber });
      navigation.goToPage(location.pageNumber, location.offset);
    }
    if (command.type === 'find') {
      const lockedPageNumber = command.staysOnPage ? navigation.getPageNumber() : undefined;
      findController.findText(command.query, lockedPageNumber);
    }
    if (command.type === 'goToMatch') findController.goToMatch(command.direction);
    if (command.type === 'setHighlights') setHighlights(command.highlights);
    if (command.type === 'clearSelection') document.getSelection()?.removeAllRanges();
    if (command.type === 'requestThumbnail') thumbnails.requestThumbnail(command.pageNumber);
    if (command.type === 'cancelThumbnail') thumbnails.cancelThumbnail(command.pageNumber);
  });
  sendEvent({ type: 'opened', pageCount: pdf.numPages });

  // The bookmarks must not delay the first page, and damaged ones must not fail the document.
  await viewer.onePageRendered;
  await Promise.allSettled([reportOutline(pdf, navigation)]);
}

subscribeToCommands((command) => {
  if (command.type === 'open') openDocument(command.file, command.pageNumber).catch(reportFailure);
  if (command.type === 'setAppearance') {
    container.style.backgroundColor = command.backgroundColor;
    container.style.setProperty('--pdfViewer-padding-bottom', `${command.bottomInset}px`);
  }
});
sendEvent({ type: 'ready' });
