import { expect, it } from 'vitest';
import {
  createLayoutContent,
  createLayoutItems,
  listImages,
} from '../../../../test/support/layout-factories.ts';
import { layOutPortfolio } from '../layout/layout.rules.ts';
import { getImageLimits, sumImageAreas } from './export-size.rules.ts';

it.each([
  ['email', 9_000_001],
  ['print', 23_000_001],
])('limits the images of 40 photos in %s quality', (quality, expectedMaxBytes) => {
  const layout = layOutPortfolio(createLayoutContent({ items: createLayoutItems(40) }));

  const limits = layout.pages
    .flatMap(listImages)
    .map(({ frame }) => getImageLimits(sumImageAreas(layout), quality, frame));

  expect(limits.reduce((sum, { maxBytes }) => sum + maxBytes, 0)).toBeLessThan(expectedMaxBytes);
});
