import {
  getDocument,
  GlobalWorkerOptions,
  PDFDataRangeTransport,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import dingbatsFont from 'pdfjs-dist/standard_fonts/FoxitDingbats.pfb';
import symbolFont from 'pdfjs-dist/standard_fonts/FoxitSymbol.pfb';
import type { PdfFile } from '@/device/pdf-protocol';
import { openRangeReader } from './range-reader';

/** Small, because opening a PDF often reads one short dictionary from each of its pages. */
const RANGE_CHUNK_BYTES = 16 * 1024;

/** pdf.js substitutes system fonts for the other standard fonts that a PDF does not embed. */
const BUNDLED_FONTS: Record<string, Uint8Array> = {
  'FoxitDingbats.pfb': dingbatsFont,
  'FoxitSymbol.pfb': symbolFont,
};

class BundledFontDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const font = BUNDLED_FONTS[filename];
    if (!font) throw new Error(`font ${filename} is not bundled`);
    return font;
  }
}

/** Reads the CJK character maps that build.ts embeds, for fonts that a PDF does not embed. */
class BundledCMapReaderFactory {
  async fetch({ name }: { name: string }): Promise<{ cMapData: Uint8Array; isCompressed: true }> {
    const base64 = document.getElementById(`${name}.bcmap`)?.textContent;
    if (!base64) throw new Error(`character map ${name} is not bundled`);
    const response = await fetch(`data:application/octet-stream;base64,${base64}`);
    return { cMapData: new Uint8Array(await response.arrayBuffer()), isCompressed: true };
  }
}

async function startWorker(): Promise<Worker> {
  const { body } = await fetch(COMPRESSED_WORKER_URL);
  const source = new Response(body?.pipeThrough(new DecompressionStream('gzip')), {
    headers: { 'Content-Type': 'text/javascript' },
  });
  return new Worker(URL.createObjectURL(await source.blob()));
}

/** Reads only the parts of `file` that pdf.js requests. `onReadError` reports a failed later read. */
export async function loadDocument(
  file: PdfFile,
  onReadError: (error: unknown) => void,
): Promise<PDFDocumentProxy> {
  const [worker, readRange] = await Promise.all([startWorker(), openRangeReader(file)]);
  GlobalWorkerOptions.workerPort = worker;

  const transport = new PDFDataRangeTransport(file.sizeBytes, null);
  transport.requestDataRange = (start, end) => {
    readRange(start, end).then(
      (buffer) => transport.onDataRange(start, new Uint8Array(buffer)),
      onReadError,
    );
  };

  return getDocument({
    range: transport,
    rangeChunkSize: RANGE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    isEvalSupported: false,
    CMapReaderFactory: BundledCMapReaderFactory,
    StandardFontDataFactory: BundledFontDataFactory,
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}
