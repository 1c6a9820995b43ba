import { FOLDING_VERSION, foldText } from '@/domain/text-folding';
import { getFoldedTextPath, getSavedPath } from '@/offline/files/saved-files';
import type { PdfText } from '@/services/generated/api';
import type { Session } from '@/session/session';
import type { IndexedText } from './search-index';
import { visitInSlices } from './visit-in-slices';

interface FoldedPdfText extends PdfText {
  /** Absent in the first version. */
  version?: number;
}

async function readJson<Value>({ device }: Session, path: string): Promise<Value | undefined> {
  const json = await device.fileSystem.readText(path);
  return json ? (JSON.parse(json) as Value) : undefined;
}

async function foldAndSavePages(
  session: Session,
  path: string,
  texts: string[],
): Promise<string[]> {
  const pages: string[] = [];
  await visitInSlices(texts, (text) => void pages.push(foldText(text)));
  const folded: FoldedPdfText = { version: FOLDING_VERSION, pages };
  // A full disk must not fail the search: the next load folds the pages again.
  await session.cache.writeFile(path, JSON.stringify(folded)).catch(() => undefined);
  return pages;
}

async function loadPdfPages(session: Session, fileKey: string): Promise<IndexedText[]> {
  const foldedPath = getFoldedTextPath(session, fileKey);
  const [source, folded] = await Promise.all([
    readJson<PdfText>(session, getSavedPath(session, { fileKey, variant: 'text' })),
    readJson<FoldedPdfText>(session, foldedPath),
  ]);
  if (!source) return [];
  const foldedTexts =
    folded?.version === FOLDING_VERSION
      ? folded.pages
      : await foldAndSavePages(session, foldedPath, source.pages);
  return source.pages.map((text, index) => ({ text, foldedText: foldedTexts[index] ?? '' }));
}

/** Folding is the slowest step of indexing, so it runs once, when a PDF's text is saved. */
export async function saveFoldedText(session: Session, fileKey: string): Promise<void> {
  const size = await session.device.fileSystem.getFileSize(getFoldedTextPath(session, fileKey));
  if (size === null) await loadPdfPages(session, fileKey);
}

/** Returns a loader that reads the saved text of each PDF once. */
export function createPdfPageLoader(session: Session): (fileKey: string) => Promise<IndexedText[]> {
  const pagesByFileKey = new Map<string, Promise<IndexedText[]>>();
  return (fileKey) => {
    const pages = pagesByFileKey.get(fileKey) ?? loadPdfPages(session, fileKey);
    pagesByFileKey.set(fileKey, pages);
    return pages;
  };
}
