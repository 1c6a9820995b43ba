import { arrangeFigures, type Arrangement } from './arrange-figures.rules.ts';
import type { Figure, Frame, PageElement, TextStyle } from './elements.rules.ts';

interface Pagination {
  pages: PageElement[][];
  lastFigureCount: number;
  cost: number;
}

const FIGURE_COUNTS = [1, 2, 3, 4];
/** Added to the cost of a page, the square of its empty fraction, for each figure after its first. */
const SHARING_COST = 0.025;
/** Added for a page with as many figures as the previous page. */
const REPETITION_COST = 0.1;

function findCheapest(paginations: Pagination[]): Pagination {
  return paginations.reduce((best, other) => (other.cost < best.cost ? other : best));
}

function appendPage(
  { pages, lastFigureCount, cost }: Pagination,
  { elements, coverage }: Arrangement,
  figureCount: number,
): Pagination {
  const pageCost =
    (1 - coverage) ** 2 +
    (figureCount - 1) * SHARING_COST +
    (figureCount === lastFigureCount ? REPETITION_COST : 0);
  return { pages: [...pages, elements], lastFigureCount: figureCount, cost: cost + pageCost };
}

/** Breaks `figures`, in order, into the pages with the lowest total cost. */
export function paginateFigures(
  figures: Figure[],
  bounds: Frame,
  captionStyle: TextStyle,
): PageElement[][] {
  // For each number of leading figures, the cheapest pagination with each size of last page.
  const paginations: Pagination[][] = [[{ pages: [], lastFigureCount: 0, cost: 0 }]];

  for (let endIndex = 1; endIndex <= figures.length; endIndex += 1) {
    paginations[endIndex] = FIGURE_COUNTS.flatMap((figureCount) => {
      const earlierPaginations = paginations[endIndex - figureCount];
      if (!earlierPaginations) return [];
      const pageFigures = figures.slice(endIndex - figureCount, endIndex);
      if (figureCount > 1 && pageFigures.some(({ hasOwnPage }) => hasOwnPage)) return [];
      const arrangement = arrangeFigures(pageFigures, bounds, captionStyle);
      if (!arrangement) return [];
      return findCheapest(
        earlierPaginations.map((earlier) => appendPage(earlier, arrangement, figureCount)),
      );
    });
  }
  return findCheapest(paginations.at(-1) ?? []).pages;
}
