import { listAssets } from './asset';

it('lists the captions and the poster of a video', () => {
  const video = { type: 'video', images: [], captionsKey: 'captions', posterKey: 'poster' };

  expect(listAssets('course', video)).toMatchObject([
    { fileKey: 'captions', variant: 'text' },
    { fileKey: 'poster', variant: 'thumbnail' },
  ]);
});
