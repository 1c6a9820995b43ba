import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createLayoutContent, listImages } from '../../../../test/support/layout-factories.ts';
import { PORTFOLIO_ORIENTATIONS, PORTFOLIO_THEMES } from '../portfolio.rules.ts';
import { layOutPortfolio } from './layout.rules.ts';

const SECTION_IDS = [null, 'first', 'second', 'third'];
/** In points. */
const TOLERANCE = 0.01;

const textUnit = fc.constantFrom('linen ', 'Herringbone', 'W', ' ', '\n', '亚麻', 'a');

function generateText(maxLength) {
  return fc
    .string({ unit: textUnit, maxLength: maxLength / 4, size: 'max' })
    .map((text) => `A${text}`.slice(0, maxLength).trim());
}

const generateLine = (maxLength) =>
  generateText(maxLength).map((text) => text.replaceAll('\n', ' '));
const edgePixels = fc.oneof(fc.integer({ min: 1, max: 2560 }), fc.constantFrom(1440, 1920, 2560));

const item = fc.record({
  width: edgePixels,
  height: edgePixels,
  caption: fc.option(generateText(300), { freq: 2 }),
  sectionId: fc.constantFrom(...SECTION_IDS),
  hasOwnPage: fc.nat(5).map((value) => value === 0),
  pageNumbers: fc.oneof(fc.constant([null]), fc.subarray([1, 2, 3], { minLength: 1 })),
});
const section = fc.record({ title: generateLine(80), description: fc.option(generateText(600)) });

const portfolio = fc
  .record({
    title: generateLine(80),
    fullName: generateLine(120),
    bio: fc.option(generateText(1000)),
    contactEmail: fc.option(generateLine(252)),
    contactPhone: fc.option(fc.constant('+44 20 7946 0000')),
    contactUrl: fc.option(generateLine(200)),
    theme: fc.constantFrom(...PORTFOLIO_THEMES),
    orientation: fc.constantFrom(...PORTFOLIO_ORIENTATIONS),
    coverItemId: fc.nat(40).map(String),
    sections: fc.tuple(section, section, section),
    items: fc.array(item, { minLength: 1, maxLength: 40, size: 'max' }),
  })
  .map((values) => {
    const sections = values.sections.map((fields, index) => ({
      ...fields,
      id: SECTION_IDS[index + 1],
    }));
    const items = values.items.map((fields, index) => ({
      ...fields,
      id: String(index),
      pageCount: fields.pageNumbers[0] && 3,
    }));
    return createLayoutContent({ ...values, sections, items, itemSettings: items });
  });

const samples = fc
  .sample(portfolio, {
    seed: Number(process.env.PROPERTY_SEED ?? 2027),
    numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 150),
  })
  .map((content) => ({ content, ...layOutPortfolio(content) }));

function hasOverlap(first, second) {
  const getOverlap = (start, length) =>
    Math.min(first[start] + first[length], second[start] + second[length]) -
    Math.max(first[start], second[start]);
  return getOverlap('x', 'width') > TOLERANCE && getOverlap('y', 'height') > TOLERANCE;
}

it("shows every image and chosen page, by section and in the student's order", () => {
  for (const { content, pages } of samples) {
    const expectedNames = SECTION_IDS.flatMap((id) =>
      content.items.filter(({ sectionId }) => sectionId === id),
    ).flatMap(({ id, pageNumbers }) => pageNumbers.map((pageNumber) => `${id}/${pageNumber}`));
    const names = pages
      .flatMap(listImages)
      .map(({ itemId, pageNumber }) => `${itemId}/${pageNumber}`);

    // The cover either repeats a later image or is the first one.
    expect([names, names.slice(1)]).toContainEqual(expectedNames);
  }
});

it('keeps every element on its page', () => {
  const outsideElements = samples.flatMap(({ pageSize, pages }) =>
    pages
      .flatMap(({ elements }) => elements)
      .filter(({ frame: { x, y, width, height } }) => {
        const distances = [
          x,
          y,
          width,
          height,
          pageSize.width - x - width,
          pageSize.height - y - height,
        ];
        return !distances.every((distance) => distance >= -TOLERANCE);
      }),
  );

  expect(outsideElements).toEqual([]);
});

it('overlaps no two elements', () => {
  const overlappingElements = samples
    .flatMap(({ pages }) => pages)
    .flatMap(({ elements }) =>
      elements.filter((first) =>
        elements.some((second) => second !== first && hasOverlap(first.frame, second.frame)),
      ),
    );

  expect(overlappingElements).toEqual([]);
});

it("keeps every image's proportions", () => {
  const stretchedImages = samples.flatMap(({ content, pages }) =>
    pages.flatMap(listImages).filter(({ itemId, frame }) => {
      const { width, height } = content.items[itemId];
      return Math.abs(frame.width - (frame.height * width) / height) > TOLERANCE;
    }),
  );

  expect(stretchedImages).toEqual([]);
});

it('puts at most four images on a page', () => {
  const imageCounts = samples.flatMap(({ pages }) => pages.map((page) => listImages(page).length));

  expect(new Set(imageCounts)).toEqual(new Set([0, 1, 2, 3, 4]));
});
