import { expect, it } from 'vitest';
import { getBackdropColor } from './backdrop.rules.ts';

// The thumbhashes of two 3-pixel circles on a PNG of 1600 × 2000.
it.each([
  ['white lines', '#8E8E93', 'PwiCBAAAoD94GMd7CwAAAABwhIh5CXeHBg=='],
  ['white and black lines', '#BFBFC4', 'HwiCBAAAf+54h3V3BwAAAABwhIh5CXeHBg=='],
  ['black lines', '#FFFFFF', 'AAiCBAAAAAAAAAAAAAAAAABwhIh5CXeHBg=='],
  ['grey lines', '#BFBFC4', 'IQiCBAAAB3eHtIioBQAAAABwhIh5CXeHBg=='],
  ['an opaque image', undefined, 'PwgCBgC4d3eGdvmHiHjYiYaaAAAAAAA='],
  ['an image that is still uploading', '#8E8E93', null],
])('shows %s on %s', (_description, expectedColor, thumbhash) => {
  expect(getBackdropColor(thumbhash)).toBe(expectedColor);
});
