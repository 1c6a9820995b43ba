import { expect, it } from 'vitest';
import {
  createLayoutContent,
  createLayoutItems,
  listImages,
} from '../../../../test/support/layout-factories.ts';
import { DEFAULT_ITEM_SETTINGS } from '../portfolio.rules.ts';
import { layOutPortfolio } from './layout.rules.ts';

const SECTION = { id: 'linen', title: 'Linen capsule', description: 'Cut from one cloth.' };

const layOutPages = (values) => layOutPortfolio(createLayoutContent(values)).pages;
const listItemIds = (pages) => pages.map((page) => listImages(page).map(({ itemId }) => itemId));
const listTexts = ({ elements }) => elements.flatMap(({ text }) => text ?? []);
const createSettings = (id, values) => ({ ...DEFAULT_ITEM_SETTINGS, id, ...values });

it('has no pages without items', () => {
  expect(layOutPages({ items: [] })).toEqual([]);
});

it('does not repeat the cover on page 2', () => {
  expect(listItemIds(layOutPages({ items: createLayoutItems(3) }))).toEqual([['1'], ['2', '3']]);
});

it('keeps a cover from further down at its own position too', () => {
  const pages = layOutPages({ items: createLayoutItems(2), coverItemId: '2' });

  expect(listItemIds(pages)).toEqual([['2'], ['1', '2']]);
});

it('uses the first item when the chosen cover has left the portfolio', () => {
  expect(listItemIds(layOutPages({ coverItemId: 'removed' }))[0]).toEqual(['1']);
});

it('gives an item with hasOwnPage a page to itself', () => {
  const itemSettings = [createSettings('3', { hasOwnPage: true })];

  const pages = layOutPages({ items: createLayoutItems(5), itemSettings });

  expect(listItemIds(pages)).toEqual([['1'], ['2'], ['3'], ['4', '5']]);
});

it('shows only the chosen pages of a PDF', () => {
  const items = createLayoutItems(1, { pageCount: 16 });

  const pages = layOutPages({
    items,
    itemSettings: [createSettings('1', { pageNumbers: [2, 9] })],
  });

  expect(pages.flatMap(listImages).map(({ pageNumber }) => pageNumber)).toEqual([2, 9]);
});

it('opens a section with its number, title and description', () => {
  const itemSettings = [createSettings('2', { sectionId: SECTION.id })];

  const [, page] = layOutPages({ items: createLayoutItems(2), sections: [SECTION], itemSettings });

  expect(listTexts(page)).toEqual([
    '01',
    'Linen capsule',
    'Cut from one cloth.',
    'Asha Verma · Linen capsule',
    '2',
  ]);
});

it('omits a section without items', () => {
  expect(layOutPages({ sections: [SECTION] }).flatMap(listTexts)).not.toContain('Linen capsule');
});

it('has no About page without a bio or contact details', () => {
  expect(layOutPages({}).map(({ bookmark }) => bookmark)).toEqual(['Cloth and Climate']);
});

it('links each contact detail', () => {
  const pages = layOutPages({
    contactEmail: 'asha?@example.com',
    contactPhone: '+44 (0)20 7946-0000',
    contactUrl: 'https://example.com/asha',
  });

  expect(pages.at(-1).elements.flatMap(({ url }) => url ?? [])).toEqual([
    'mailto:asha%3F@example.com',
    'tel:+442079460000',
    'https://example.com/asha',
  ]);
});
