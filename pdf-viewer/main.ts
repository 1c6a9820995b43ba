import type { PdfFailureReason, PdfFile } from '@/device/pdf-protocol';
import { includeAnnotationText } from './annotation-text';
import { sendEvent, subscribeToCommands } from './bridge';
import { createViewer } from './create-viewer';
import { loadDocument } from './load-document';
import { showDocument } from './show-document';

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

  subscribeToCommands((command) => {
    if (command.type === 'goToPage') navigation.goToPage(command.pageNumber);
    if (command.type === 'find') {
      const lockedPageNumber = command.staysOnPage ? navigation.getPageNumber() : undefined;
      findController.findText(command.query, lockedPageNumber);
    }
    if (command.type === 'goToMatch') findController.goToMatch(command.direction);
  });
  sendEvent({ type: 'opened', pageCount: pdf.numPages });
}

subscribeToCommands((command) => {
  if (command.type === 'open') openDocument(command.file, command.pageNumber).catch(reportFailure);
  if (command.type === 'setAppearance') {
    container.style.backgroundColor = command.backgroundColor;
    container.style.setProperty('--pdfViewer-padding-bottom', `${command.bottomInset}px`);
  }
});
sendEvent({ type: 'ready' });
