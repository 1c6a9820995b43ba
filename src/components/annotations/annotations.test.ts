import '@/i18n/i18n';
import { buildComment } from '@/queries/submissions/build-comment';
import { calculateRevealTransform, convertToFractions } from './annotation-geometry';
import { describeAnnotation, listAnnotations } from './annotations';

const createComment = (fields) =>
  buildComment({ id: 'tutor', role: 'staff' }, { id: 'comment', body: 'Ease this.', ...fields });

it('numbers annotations across items, and skips overall comments', () => {
  const comments = [
    createComment({ itemId: 'front', xFraction: 0, yFraction: 0 }),
    createComment({}),
    createComment({ itemId: 'back', xFraction: 0, yFraction: 1 }),
  ];

  expect(listAnnotations(comments, 'back')).toMatchObject([{ number: 2, point: { x: 0, y: 1 } }]);
});

it.each([
  [{ xFraction: 1, yFraction: 0 }, 'Pin 1, top right. Ease this.'],
  [
    { body: '', strokes: [[0.5, 0.9].map((y) => ({ x: 0.1, y }))] },
    'Line 1, from the left to the bottom left.',
  ],
])('describes %j for screen readers', (fields, expectedText) => {
  const [annotation] = listAnnotations([createComment({ itemId: 'front', ...fields })], 'front');

  expect(describeAnnotation(annotation)).toBe(expectedText);
});

it('clamps a position outside the image to its edge', () => {
  const imageSize = { width: 300, height: 400 };

  expect(convertToFractions({ x: -20, y: 450 }, imageSize)).toEqual({ x: 0, y: 1 });
});

describe('calculateRevealTransform', () => {
  const size = { width: 200, height: 200 };
  const transform = { scale: 3, translateX: 0, translateY: 0 };
  const zoomState = { ...transform, childSize: size, containerSize: size };

  it('keeps the transform for a visible marker', () => {
    expect(calculateRevealTransform({ x: 0.55, y: 0.45 }, zoomState)).toEqual(transform);
  });

  it('pans a hidden marker to 44 points inside the edge', () => {
    expect(calculateRevealTransform({ x: 0.5, y: 0.75 }, zoomState).translateY).toBe(-94);
  });
});
