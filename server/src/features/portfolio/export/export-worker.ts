import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import PDFDocument from 'pdfkit';
import type { WorkerRequest } from '../../../media/worker-pool.ts';
import { drawCover } from './draw-cover.ts';
import { drawWorkPage } from './draw-work-page.ts';
import type { ExportContent, ExportTask } from './export-content.ts';
import { streamWorkPages } from './work-pages.ts';

async function drawPages(
  document: PDFKit.PDFDocument,
  content: ExportContent,
  signal: AbortSignal,
): Promise<void> {
  let pageNumber = 1;
  for await (const page of streamWorkPages(content.items)) {
    signal.throwIfAborted();
    if (pageNumber === 1) await drawCover(document, content, page.image);
    pageNumber += 1;
    drawWorkPage(document, page, { fullName: content.fullName, pageNumber });
  }
  document.end();
}

export default async function writePdf({
  task: { content, outputPath },
  controlPort,
}: WorkerRequest<ExportTask>): Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;
  controlPort.once('message', () => controller.abort());
  controlPort.postMessage('started');

  const document = new PDFDocument({
    autoFirstPage: false,
    pdfVersion: '1.7',
    // PDF/A embeds the sRGB profile, from which viewers and printers reproduce the colours.
    subset: 'PDF/A-2b',
    displayTitle: true,
    info: { Title: content.title, Author: content.fullName, Creator: 'Croquis' },
  });
  try {
    await Promise.all([
      pipeline(document, createWriteStream(outputPath), { signal }),
      drawPages(document, content, signal),
    ]);
  } finally {
    // When drawing or writing fails, this stops the other one.
    controller.abort();
  }
}
