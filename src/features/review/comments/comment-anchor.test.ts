import { range } from 'es-toolkit/math/range';
import { appendStroke, OVERALL_ANCHOR, removeLastAnnotation } from './comment-anchor';

const LONG_STROKE = range(1001).map((index) => ({ x: index / 1000, y: 0.5 }));

it('downsamples a long stroke to 100 points with the same ends', () => {
  const [stroke] = appendStroke(OVERALL_ANCHOR, LONG_STROKE).strokes;

  expect([stroke.length, stroke[0].x, stroke.at(-1).x]).toEqual([100, 0, 1]);
});

it('keeps the marker when its only stroke is removed', () => {
  const anchor = { ...OVERALL_ANCHOR, xFraction: 0, yFraction: 0 };

  expect(removeLastAnnotation(appendStroke(anchor, LONG_STROKE))).toEqual(anchor);
});
