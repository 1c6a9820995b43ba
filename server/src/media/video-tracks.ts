import type { Input, InputAudioTrack, InputTrack, InputVideoTrack } from 'mediabunny';
import { ApiError } from '../http/api-error.ts';

/** RFC 6381 codec strings: H.264 Baseline, Main and High (8-bit 4:2:0); HEVC Main and Main 10. */
const PLAYABLE_VIDEO_CODEC = /^(avc[13]\.(42|4d|64)|(hev1|hvc1)\.[12]\.)/i;
const PLAYABLE_AUDIO_CODECS = ['aac', 'mp3'];
/** An iPhone records spatial audio as a second track, beside the same sound in stereo AAC. */
const SPATIAL_AUDIO_CODEC_ID = 'apac';

async function assertPlayableVideo(track: InputVideoTrack): Promise<void> {
  const codec = (await track.getCodecParameterString()) ?? 'unknown';
  if (!PLAYABLE_VIDEO_CODEC.test(codec)) {
    throw new ApiError(
      'video_codec_unsupported',
      `video codec is ${codec}, expected 8-bit 4:2:0 H.264, or HEVC Main or Main 10`,
    );
  }
}

async function assertPlayableAudio(track: InputAudioTrack): Promise<void> {
  const codec = (await track.getCodec()) ?? 'unknown';
  if (!PLAYABLE_AUDIO_CODECS.includes(codec)) {
    throw new ApiError(
      'video_codec_unsupported',
      `audio codec is ${codec}, expected ${PLAYABLE_AUDIO_CODECS.join(' or ')}`,
    );
  }
}

/** Tracks cannot be mixed without decoding, and any one of several may be the silent one. */
async function selectAudioTrack(input: Input): Promise<InputAudioTrack | undefined> {
  const allTracks = await input.getAudioTracks();
  const codecIds = await Promise.all(allTracks.map((track) => track.getInternalCodecId()));
  const tracks = allTracks.filter((_, index) => codecIds[index] !== SPATIAL_AUDIO_CODEC_ID);
  if (tracks.length > 1) {
    const trackIds = tracks.map(({ id }) => id).join(', ');
    throw new ApiError(
      'video_multiple_audio_tracks',
      `video has ${tracks.length} audio tracks (ids ${trackIds}), expected at most 1`,
    );
  }
  return tracks[0] ?? allTracks[0];
}

/** Returns the tracks to store. They are not re-encoded, so both iOS and Android must play them. */
export async function selectPlayableTracks(
  input: Input,
  videoTrack: InputVideoTrack,
): Promise<InputTrack[]> {
  await assertPlayableVideo(videoTrack);
  const audioTrack = await selectAudioTrack(input);
  if (!audioTrack) return [videoTrack];
  await assertPlayableAudio(audioTrack);
  return [videoTrack, audioTrack];
}
