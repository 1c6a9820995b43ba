import {
  centerElements,
  getBottomEdge,
  moveElements,
  stackElements,
  type Frame,
  type PageElement,
  type PortfolioPage,
} from './elements.rules.ts';
import { createIntroduction } from './section-page.rules.ts';
import { fitText } from './text.rules.ts';
import type { Theme } from './themes.rules.ts';

export interface AboutContent {
  fullName: string;
  bio: string | null;
  contactEmail: string | null;
  contactPhone: string | null;
  contactUrl: string | null;
}

const COLUMN_GAP = 32;
const CONTACT_GAP = 12;
const CONTACT_COLUMN_WIDTH = 230;
const MAX_CONTACT_HEIGHT = 40;
/** The height that a portrait page reserves for the contact details. */
const CONTACT_ROW_HEIGHT = 240;

function createContactLinks(
  { contactEmail, contactPhone, contactUrl }: AboutContent,
  width: number,
  { styles }: Theme,
): PageElement[] {
  const bounds = { width, height: MAX_CONTACT_HEIGHT };
  const createLink = (text: string, url: string): PageElement[] =>
    fitText(text, styles.body, bounds).map((element) => ({ ...element, url }));
  const links = [
    contactEmail
      ? createLink(contactEmail, `mailto:${encodeURIComponent(contactEmail).replace('%40', '@')}`)
      : [],
    contactPhone
      ? createLink(contactPhone, `tel:${contactPhone.replace(/\(0\)|[^\d+]/g, '')}`)
      : [],
    contactUrl ? createLink(contactUrl.replace(/^https?:\/\/|\/$/g, ''), contactUrl) : [],
  ];
  if (links.flat().length === 0) return [];
  return stackElements([fitText('CONTACT', styles.overline, bounds), ...links], CONTACT_GAP);
}

/** The bio and the contact details. Returns no page if the student has added neither. */
export function createAboutPages(
  content: AboutContent,
  bounds: Frame,
  theme: Theme,
): PortfolioPage[] {
  const isLandscape = bounds.width > bounds.height;
  const links = createContactLinks(
    content,
    isLandscape ? CONTACT_COLUMN_WIDTH : bounds.width,
    theme,
  );
  if (!content.bio && links.length === 0) return [];

  const introduction = { overline: 'ABOUT', heading: content.fullName, body: content.bio };
  const createRule = (frame: Frame): PageElement[] =>
    links.length === 0 ? [] : [{ type: 'panel', frame, color: theme.colors.rule }];

  let elements: PageElement[];
  if (isLandscape) {
    const linksX = bounds.width - CONTACT_COLUMN_WIDTH;
    const text = createIntroduction(
      introduction,
      { ...bounds, width: linksX - 2 * COLUMN_GAP },
      theme,
    );
    const height = getBottomEdge([...text, ...links]);
    const rule = createRule({ x: linksX - COLUMN_GAP, y: 0, width: 1, height });
    elements = [...text, ...rule, ...moveElements(links, linksX, 0)];
  } else {
    const textSize = { ...bounds, height: bounds.height - CONTACT_ROW_HEIGHT };
    const rule = createRule({ x: 0, y: 0, width: bounds.width, height: 1 });
    elements = stackElements(
      [createIntroduction(introduction, textSize, theme), rule, links],
      COLUMN_GAP,
    );
  }
  return [
    {
      paperColor: theme.colors.cover,
      bookmark: 'About',
      elements: centerElements(elements, bounds),
    },
  ];
}
