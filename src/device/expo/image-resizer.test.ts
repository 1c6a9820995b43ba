import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { expoImageResizer } from './image-resizer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function mockManipulator(width, height) {
  const output = new File(Paths.cache, 'output');
  output.write('pixels');
  const saveAsync = jest.fn(async () => ({ uri: output.uri }));
  const release = jest.fn();
  const resize = jest.fn().mockReturnThis();
  const rotate = jest.fn().mockReturnThis();
  const crop = jest.fn().mockReturnThis();
  const renderAsync = async () => ({ width, height, saveAsync, release });
  ImageManipulator.manipulate.mockReturnValue({ resize, rotate, crop, renderAsync, release });
  return { resize, rotate, crop, saveAsync, release };
}

function resizeImage(mime = 'image/jpeg') {
  return expoImageResizer.resizeImage('file:///photo', { maxEdgePixels: 2560, mime });
}

it.each([
  [3024, 4032, 1920, 2560],
  [800, 600, 800, 600],
  [9000, 1, 2560, 1],
])('writes %i × %i as %i × %i', async (width, height, expectedWidth, expectedHeight) => {
  const { resize } = mockManipulator(width, height);
  const expectedSize = { width: expectedWidth, height: expectedHeight };

  expect(await resizeImage()).toMatchObject({ ...expectedSize, sizeBytes: 6 });
  expect(resize).toHaveBeenLastCalledWith(expectedSize);
});

it('scales a 48-megapixel photo in two steps', async () => {
  const { resize } = mockManipulator(8064, 6048);

  await resizeImage();

  expect(resize.mock.calls.map(([size]) => size.width)).toEqual([5120, 2560]);
});

it('saves a PNG as a PNG', async () => {
  const { saveAsync } = mockManipulator(4000, 4000);

  await resizeImage('image/png');

  expect(saveAsync.mock.lastCall[0].format).toBe('png');
});

it('releases both bitmaps and the context when saving fails', async () => {
  const { saveAsync, release } = mockManipulator(4000, 3000);
  saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(resizeImage()).rejects.toThrow('ENOSPC');

  expect(release).toHaveBeenCalledTimes(3);
});

it.each([
  [1001, 801, { originX: 501, originY: 401, width: 500, height: 400 }],
  [1, 1, { originX: 0, originY: 0, width: 1, height: 1 }],
])('crops inside a rotated image of %i × %i', async (width, height, expectedRectangle) => {
  const { rotate, crop } = mockManipulator(width, height);
  const region = { left: 0.5, top: 0.5, right: 1, bottom: 1 };

  await expoImageResizer.cropImage('file:///photo', {
    rotationDegrees: 90,
    region,
    mime: 'image/jpeg',
  });

  expect(rotate).toHaveBeenCalledWith(90);
  expect(crop).toHaveBeenCalledWith(expectedRectangle);
});
