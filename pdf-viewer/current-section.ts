import type { PdfLocation, PdfSection } from '@/device/pdf-protocol';

/** A heading this far below the top of the screen, as a fraction of a page, has been reached. */
const READING_OFFSET = 0.25;

function compareLocations(first: PdfLocation, second: PdfLocation): number {
  return first.pageNumber - second.pageNumber || first.offset - second.offset;
}

/** Returns -1 before the first section. Bookmarks need not be in page order. */
export function findSectionIndex(sections: PdfSection[], screenTop: PdfLocation): number {
  // After a jump to a short section, the next heading is within `READING_OFFSET` too.
  const isAtHeading = sections.some(({ location }) => compareLocations(location, screenTop) === 0);
  const offset = isAtHeading ? screenTop.offset : Math.max(screenTop.offset, 0) + READING_OFFSET;
  const readingLocation = { ...screenTop, offset };
  const reachedSections = sections
    .map(({ location }, index) => ({ location, index }))
    .filter(({ location }) => compareLocations(location, readingLocation) <= 0)
    .sort((first, second) => compareLocations(first.location, second.location));
  return reachedSections.at(-1)?.index ?? -1;
}
