import type { FileSystem } from '@/device/file-system';
import type { PdfText } from '@/services/generated/api';
import type { IndexedText } from './search-index';
import { foldText } from './text-matching';
import { visitInSlices } from './visit-in-slices';

async function readPdfPages(fileSystem: FileSystem, path: string): Promise<IndexedText[]> {
  const json = await fileSystem.readText(path);
  const pageTexts = json ? (JSON.parse(json) as PdfText).pages : [];
  const pages: IndexedText[] = [];
  await visitInSlices(pageTexts, (text) => void pages.push({ text, foldedText: foldText(text) }));
  return pages;
}

/** Returns a loader that reads and folds each saved text file once. */
export function createPdfPageLoader(
  fileSystem: FileSystem,
): (path: string) => Promise<IndexedText[]> {
  const pagesByPath = new Map<string, Promise<IndexedText[]>>();
  return (path) => {
    const pages = pagesByPath.get(path) ?? readPdfPages(fileSystem, path);
    pagesByPath.set(path, pages);
    return pages;
  };
}
