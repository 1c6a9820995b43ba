import { getBackdropClass } from './image-backdrop';

// The thumbhashes of two 3-pixel circles on a PNG of 1600 × 2000.
it.each([
  ['white lines', 'bg-media-matte', 'PwiCBAAAoD94GMd7CwAAAABwhIh5CXeHBg=='],
  ['white and black lines', 'bg-media-matte-light', 'HwiCBAAAf+54h3V3BwAAAABwhIh5CXeHBg=='],
  ['black lines', 'bg-white', 'AAiCBAAAAAAAAAAAAAAAAABwhIh5CXeHBg=='],
  ['grey lines', 'bg-media-matte-light', 'IQiCBAAAB3eHtIioBQAAAABwhIh5CXeHBg=='],
  ['an opaque image', 'bg-muted', 'PwgCBgC4d3eGdvmHiHjYiYaaAAAAAAA='],
  ['an image that is still uploading', 'bg-media-matte', null],
])('shows %s on %s', (_description, expectedClass, thumbhash) => {
  expect(getBackdropClass(thumbhash)).toBe(expectedClass);
});
