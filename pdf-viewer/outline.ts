import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PdfSection } from '@/device/pdf-protocol';
import { sendEvent } from './bridge';
import { findSectionIndex } from './current-section';
import { resolveDestination } from './destinations';
import { normalizePdfText } from './normalize-text';
import type { PageNavigation } from './page-navigation';

type OutlineItem = Awaited<ReturnType<PDFDocumentProxy['getOutline']>>[number];

function flattenOutline(items: OutlineItem[], depth = 0): (OutlineItem & { depth: number })[] {
  return items.flatMap((item) => [
    { ...item, depth },
    ...flattenOutline(item.items as OutlineItem[], depth + 1),
  ]);
}

/** Omits a bookmark that leads to a URL or to a missing page. */
async function loadSections(pdf: PDFDocumentProxy): Promise<PdfSection[]> {
  const outline: OutlineItem[] | null = await pdf.getOutline();
  const results = await Promise.allSettled(
    flattenOutline(outline ?? []).map(async ({ title, depth, dest }) => ({
      title: normalizePdfText(title),
      depth,
      location: await resolveDestination(pdf, dest),
    })),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
}

/** Reports the bookmarks and page labels, and from then on each change of the current section. */
export async function reportOutline(
  pdf: PDFDocumentProxy,
  navigation: PageNavigation,
): Promise<void> {
  const [sections, pageLabels] = await Promise.all([loadSections(pdf), pdf.getPageLabels()]);
  sendEvent({ type: 'outlineLoaded', outline: { sections, pageLabels: pageLabels ?? [] } });

  let reportedIndex: number | undefined;
  function reportSection(): void {
    const sectionIndex = findSectionIndex(sections, navigation.getLocation());
    if (sectionIndex !== reportedIndex) sendEvent({ type: 'sectionChanged', sectionIndex });
    reportedIndex = sectionIndex;
  }
  navigation.subscribeToLocation(reportSection);
  reportSection();
}
