import type { PROGRAMME_INTERESTS } from '../../users/users.rules.ts';
import {
  getItemSettings,
  groupItemsBySection,
  type ItemSettings,
  type PORTFOLIO_ORIENTATIONS,
  type PORTFOLIO_THEMES,
} from '../portfolio.rules.ts';
import { createAboutPages, type AboutContent } from './about-page.rules.ts';
import { createCoverPage } from './cover-page.rules.ts';
import {
  getContentFrame,
  moveElements,
  PAGE_SIZES,
  type Figure,
  type Frame,
  type PageElement,
  type PortfolioPage,
  type Size,
} from './elements.rules.ts';
import { paginateFigures } from './paginate-figures.rules.ts';
import { createSectionElements } from './section-page.rules.ts';
import { fitText } from './text.rules.ts';
import { getTheme, type Theme } from './themes.rules.ts';

interface LayoutItem {
  id: string;
  caption: string | null;
  width: number | null;
  height: number | null;
  /** Null for an image. */
  pageCount: number | null;
}

interface LayoutSection {
  id: string;
  title: string;
  description: string | null;
}

export interface LayoutContent extends AboutContent {
  title: string;
  programmeInterest: (typeof PROGRAMME_INTERESTS)[number] | null;
  year: number;
  theme: (typeof PORTFOLIO_THEMES)[number];
  orientation: (typeof PORTFOLIO_ORIENTATIONS)[number];
  coverItemId: string | null;
  sections: LayoutSection[];
  items: LayoutItem[];
  itemSettings: ItemSettings[];
}

export interface PortfolioLayout {
  pageSize: Size;
  pages: PortfolioPage[];
}

interface FigureGroup {
  section: LayoutSection | null;
  figures: Figure[];
}

const OVERLINES = {
  fashion: 'FASHION DESIGN',
  interior: 'INTERIOR DESIGN',
  both: 'DESIGN PORTFOLIO',
};
/** For a PDF that the server has not measured yet. */
const DEFAULT_ASPECT_RATIO = PAGE_SIZES.portrait.width / PAGE_SIZES.portrait.height;
const FOOTER_OFFSET = 14;
const PAGE_NUMBER_SIZE = { width: 32, height: 26 };

function listFigures(
  { id, caption, width, height, pageCount }: LayoutItem,
  content: LayoutContent,
): Figure[] {
  const { hasOwnPage, pageNumbers } = getItemSettings(content, id);
  return (pageCount === null ? [null] : pageNumbers).map((pageNumber, index) => ({
    itemId: id,
    pageNumber,
    hasOwnPage,
    aspectRatio: width && height ? width / height : DEFAULT_ASPECT_RATIO,
    caption: (index === 0 && caption) || '',
  }));
}

function listFigureGroups(content: LayoutContent): FigureGroup[] {
  return groupItemsBySection(content)
    .filter(({ items }) => items.length > 0)
    .map(({ section, items }) => ({
      section,
      figures: items.flatMap((item) => listFigures(item, content)),
    }));
}

/** The cover's figure is not repeated on page 2, unless it is all that a section has. */
function splitCoverFigure(
  groups: FigureGroup[],
  coverItemId: string | null,
): { figure: Figure; groups: FigureGroup[] } | undefined {
  const figures = groups.flatMap((group) => group.figures);
  const figure = figures.find(({ itemId }) => itemId === coverItemId) ?? figures[0];
  const [firstGroup, ...otherGroups] = groups;
  if (!figure || !firstGroup) return undefined;
  const isSectionsOnlyFigure = firstGroup.section !== null && firstGroup.figures.length === 1;
  if (figure !== figures[0] || isSectionsOnlyFigure)
    return { figure: { ...figure, caption: '' }, groups };
  return {
    figure,
    groups: [{ ...firstGroup, figures: firstGroup.figures.slice(1) }, ...otherGroups],
  };
}

function createFooter(
  text: string,
  pageNumber: number,
  bounds: Frame,
  { styles }: Theme,
): PageElement[] {
  const y = bounds.y + bounds.height + FOOTER_OFFSET;
  const textWidth = bounds.width - PAGE_NUMBER_SIZE.width;
  const label = fitText(text, styles.footer, { ...PAGE_NUMBER_SIZE, width: textWidth });
  const numberStyle = { ...styles.footer, isAlignedRight: true };
  const number = fitText(String(pageNumber), numberStyle, PAGE_NUMBER_SIZE);
  return [...moveElements(label, bounds.x, y), ...moveElements(number, bounds.x + textWidth, y)];
}

function paginateGroup(
  { section, figures }: FigureGroup,
  sectionNumber: number,
  bounds: Frame,
  theme: Theme,
): PageElement[][] {
  const [firstFigure, ...otherFigures] = figures;
  if (!section || !firstFigure) return paginateFigures(figures, bounds, theme.styles.caption);
  const overline = String(sectionNumber).padStart(2, '0');
  const introduction = { overline, heading: section.title, body: section.description };
  return [
    createSectionElements(introduction, firstFigure, bounds, theme),
    ...paginateFigures(otherFigures, bounds, theme.styles.caption),
  ];
}

/** The pages that the preview, the staff's view and the PDF all draw. No items give no pages. */
export function layOutPortfolio(content: LayoutContent): PortfolioLayout {
  const { title, fullName, programmeInterest, year } = content;
  const pageSize = PAGE_SIZES[content.orientation];
  const bounds = getContentFrame(pageSize);
  const theme = getTheme(content.theme);
  const split = splitCoverFigure(listFigureGroups(content), content.coverItemId);
  if (!split) return { pageSize, pages: [] };

  const { figure, groups } = split;
  const overline = `${OVERLINES[programmeInterest ?? 'both']} · ${year}`;
  const pages = [createCoverPage({ overline, title, fullName, figure }, pageSize, theme)];

  const sectionGroups = groups.filter(({ section }) => section !== null);
  for (const group of groups) {
    const sectionTitle = group.section?.title;
    const footerText = sectionTitle ? `${fullName} · ${sectionTitle}` : fullName;
    const groupPages = paginateGroup(group, sectionGroups.indexOf(group) + 1, bounds, theme);
    for (const [index, elements] of groupPages.entries()) {
      pages.push({
        paperColor: theme.colors.paper,
        bookmark: index === 0 ? (sectionTitle ?? 'Work') : undefined,
        elements: [...elements, ...createFooter(footerText, pages.length + 1, bounds, theme)],
      });
    }
  }
  return { pageSize, pages: [...pages, ...createAboutPages(content, bounds, theme)] };
}
