export const PORTFOLIO_VISIBILITIES = ['private', 'institute'] as const;
export const PORTFOLIO_THEMES = ['editorial', 'gallery', 'studio'] as const;
export const PORTFOLIO_ORIENTATIONS = ['landscape', 'portrait'] as const;
export const EXPORT_QUALITIES = ['print', 'email'] as const;

export type ExportQuality = (typeof EXPORT_QUALITIES)[number];

export const DEFAULT_PORTFOLIO_TITLE = 'My portfolio';

/** How many items of each portfolio the staff list returns. */
export const PREVIEW_ITEM_COUNT = 3;

export const PORTFOLIO_LIMITS = {
  title: { min: 1, max: 80 },
  bio: { max: 1000 },
  contactUrl: { max: 200 },
  itemCount: { max: 40 },
  sectionCount: { max: 40 },
  sectionTitle: { min: 1, max: 80 },
  sectionDescription: { max: 600 },
  /** The chosen pages of one PDF. */
  pageNumberCount: { min: 1, max: 20 },
  /** The images and the chosen pages of all PDFs. */
  exportImageCount: { max: 200 },
} as const;

export interface ItemSettings {
  /** The work item's id. */
  id: string;
  sectionId: string | null;
  hasOwnPage: boolean;
  /** The chosen pages of a PDF, ascending from 1. */
  pageNumbers: number[];
}

export const DEFAULT_ITEM_SETTINGS = { sectionId: null, hasOwnPage: false, pageNumbers: [1] };

export function getItemSettings(
  { itemSettings }: { itemSettings: ItemSettings[] },
  itemId: string,
): ItemSettings {
  return itemSettings.find(({ id }) => id === itemId) ?? { ...DEFAULT_ITEM_SETTINGS, id: itemId };
}

/** The items without a section come first, and then those of each section, which can be none. */
export function groupItemsBySection<
  Section extends { id: string },
  Item extends { id: string },
>(portfolio: {
  sections: Section[];
  items: Item[];
  itemSettings: ItemSettings[];
}): { section: Section | null; items: Item[] }[] {
  const findSection = (item: Item): Section | null => {
    const { sectionId } = getItemSettings(portfolio, item.id);
    return portfolio.sections.find(({ id }) => id === sectionId) ?? null;
  };
  return [null, ...portfolio.sections].map((section) => ({
    section,
    items: portfolio.items.filter((item) => findSection(item) === section),
  }));
}

/** The `items` that `itemIds` names, in that order. Repeated and unknown ids are ignored. */
export function selectItems<Item extends { id: string }>(
  items: readonly Item[],
  itemIds: readonly string[],
): Item[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return [...new Set(itemIds)].flatMap((id) => itemsById.get(id) ?? []);
}
