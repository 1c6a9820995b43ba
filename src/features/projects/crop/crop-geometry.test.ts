import { CORNERS, moveCorner, moveRegion, rotateCrop } from './crop-geometry';

const [TOP_LEFT, TOP_RIGHT] = CORNERS;
const REGION = { left: 0.25, top: 0.125, right: 0.5, bottom: 0.75 };

it('stops a corner at the edges of the image', () => {
  expect(moveCorner(REGION, TOP_RIGHT, { x: 2, y: -2 })).toEqual({ ...REGION, top: 0, right: 1 });
});

it('stops a corner before the opposite corner', () => {
  expect(moveCorner(REGION, TOP_LEFT, { x: 2, y: 2 })).toEqual({ ...REGION, left: 0.35, top: 0.6 });
});

it('keeps the size of a region that is moved past the edges', () => {
  expect(moveRegion(REGION, { x: 2, y: -2 })).toEqual({
    left: 0.75,
    top: 0,
    right: 1,
    bottom: 0.625,
  });
});

it('rotates the region with the image', () => {
  expect(rotateCrop({ rotationDegrees: 270, region: REGION })).toEqual({
    rotationDegrees: 0,
    region: { left: 0.25, top: 0.25, right: 0.875, bottom: 0.5 },
  });
});
