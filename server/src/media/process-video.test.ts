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

it.each([
  ['at its end', 'trim-end.mov', 4],
  ['at its start', 'trim-start.mp4', 4.7],
])('keeps a video trimmed %s', async (_position, fileName, expectedSeconds) => {
  const { body, downloadVideo } = await uploadVideo(readFixture(fileName));

  const storedSeconds = await openMp4(await downloadVideo()).computeDuration();

  expect(storedSeconds).toBeCloseTo(expectedSeconds, 1);
  expect(body.durationSeconds).toBeCloseTo(expectedSeconds, 1);
});

it('keeps the whole of a fragmented recording', async () => {
  const { body } = await uploadVideo(readFixture('fragmented.mp4'));

  expect(body.durationSeconds).toBeCloseTo(6, 1);
});

it('returns 415 for an edit list that skips footage in the middle', async () => {
  const response = await uploadVideo(readFixture('cut-middle.mp4'));

  expect(response).toMatchObject({ status: 415, body: { code: 'video_edits_unsupported' } });
});

it('returns 415 when the tracks are trimmed to different lengths', async () => {
  const mov = readFixture('trim-end.mov');
  const audioEditDurationOffset = mov.lastIndexOf('elst') + 12;
  mov.writeUInt32BE(10_000, audioEditDurationOffset);

  const response = await uploadVideo(mov);

  expect(response).toMatchObject({ status: 415, body: { code: 'video_edits_unsupported' } });
});

it('returns 415 for two audio tracks', async () => {
  const { status, body } = await uploadVideo(readFixture('two-audio-tracks.mov'));

  expect(status).toBe(415);
  expect(body).toEqual({
    code: 'video_multiple_audio_tracks',
    message: 'video has 2 audio tracks (ids 2, 3), expected at most 1',
  });
});

it('keeps the stereo track of a recording with spatial audio', async () => {
  const mov = readFixture('two-audio-tracks.mov');
  mov.write('apac', mov.indexOf('mp4a', mov.lastIndexOf('stsd')));
  const { downloadVideo } = await uploadVideo(mov);

  const tracks = await openMp4(await downloadVideo()).getAudioTracks();

  expect(await Promise.all(tracks.map((track) => track.getCodec()))).toEqual(['aac']);
});

it.each(['h264-baseline.mp4', 'hevc-main-10.mp4', 'mp3.mp4'])('accepts %s', async (fileName) => {
  const { status } = await uploadVideo(readFixture(`codecs/${fileName}`));

  expect(status).toBe(201);
});

it.each([
  'prores.mov',
  'vp9.mp4',
  'av1.mp4',
  'h264-422.mp4',
  'h264-10-bit.mp4',
  'hevc-422.mp4',
  'opus.mp4',
  'ac3.mp4',
  'pcm.mov',
])('returns 415 for %s, which some phones cannot play', async (fileName) => {
  const response = await uploadVideo(readFixture(`codecs/${fileName}`));

  expect(response).toMatchObject({ status: 415, body: { code: 'video_codec_unsupported' } });
});

it.each([100, 10_000])('returns 415 for a video truncated to %i bytes', async (sizeBytes) => {
  const response = await uploadVideo(readFixture('video-with-audio.mp4').subarray(0, sizeBytes));

  expect(response).toMatchObject({ status: 415, body: { code: 'file_corrupt' } });
});
