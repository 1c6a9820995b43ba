import { BufferSource, Input, MP4 } from 'mediabunny';
import { expect, it } from 'vitest';
import { downloadTestFile, uploadTestFile } from '../../test/support/file-factories.ts';
import { readFixture } from '../../test/support/media-fixtures.ts';
import { startTestServer } from '../../test/support/test-server.ts';
import { createTestStaff } from '../../test/support/user-factories.ts';

const server = await startTestServer();

async function uploadVideo(content) {
  const { client } = await createTestStaff(server);
  const { status, body } = await uploadTestFile(client, content, { purpose: 'material' });
  return { status, body, downloadVideo: () => downloadTestFile(client, body.fileKey) };
}

function openMp4(content) {
  return new Input({ formats: [MP4], source: new BufferSource(content) });
}

it('returns the duration and display size of a portrait MOV', async () => {
  const { body } = await uploadVideo(readFixture('portrait-with-location.mov'));

  expect(body).toMatchObject({
    mime: 'video/mp4',
    width: 540,
    height: 960,
    durationSeconds: expect.closeTo(4.33),
  });
});

it('stores a MOV as an MP4 with its rotation', async () => {
  const { downloadVideo } = await uploadVideo(readFixture('portrait-with-location.mov'));

  const track = await openMp4(await downloadVideo()).getPrimaryVideoTrack();

  expect(await track.getRotation()).toBe(270);
});

it('removes the location', async () => {
  const mov = readFixture('portrait-with-location.mov');

  const { downloadVideo } = await uploadVideo(mov);

  expect(mov.includes('+51.4778')).toBe(true);
  expect((await downloadVideo()).includes('+51.4778')).toBe(false);
});

it('keeps the audio track', async () => {
  const { downloadVideo } = await uploadVideo(readFixture('video-with-audio.mp4'));

  const track = await openMp4(await downloadVideo()).getPrimaryAudioTrack();

  expect(await track.getCodec()).toBe('aac');
});

it('returns 415 for a codec that phones cannot play', async () => {
  const response = await uploadVideo(readFixture('prores.mov'));

  expect(response).toMatchObject({ status: 415, body: { code: 'file_type_unsupported' } });
});

it.each([100, 10_000])('returns 415 for a video truncated to %i bytes', async (sizeBytes) => {
  const response = await uploadVideo(readFixture('video-with-audio.mp4').subarray(0, sizeBytes));

  expect(response).toMatchObject({ status: 415, body: { code: 'file_corrupt' } });
});
