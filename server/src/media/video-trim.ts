import type { InputTrack } from 'mediabunny';
import { ApiError } from '../http/api-error.ts';
import { readEditLists, type Edit } from './edit-lists.ts';

export const DURATION_TOLERANCE_SECONDS = 1;

/** Copying packets can reproduce one range of the media at its normal rate, and nothing else. */
function calculateEditEnd({ type }: InputTrack, edits: Edit[]): number {
  const mediaEdits = edits.filter(({ isEmpty }) => !isEmpty);
  const [mediaEdit] = mediaEdits;
  if (!mediaEdit) return Infinity;
  if (mediaEdits.length > 1 || mediaEdit.rate !== 1) {
    throw new ApiError(
      'video_edits_unsupported',
      `${type} track has ${mediaEdits.length} edits from rate ${mediaEdit.rate}, expected 1 edit at rate 1`,
    );
  }
  return edits
    .slice(0, edits.indexOf(mediaEdit) + 1)
    .reduce((endSeconds, edit) => endSeconds + edit.durationSeconds, 0);
}

/** Includes the declared duration, so that a truncated file is not mistaken for a trimmed one. */
async function getMediaEnd(track: InputTrack): Promise<number> {
  return Math.max(await track.computeDuration(), (await track.getDurationFromMetadata()) ?? 0);
}

/** Returns the second at which playback ends. A trimmed file still holds the footage after it. */
export async function calculateTrimEnd(path: string, tracks: InputTrack[]): Promise<number> {
  const editsByTrackId = await readEditLists(path);
  const trackEnds = await Promise.all(
    tracks.map(async (track) => ({
      type: track.type,
      editEnd: calculateEditEnd(track, editsByTrackId.get(track.id) ?? []),
      mediaEnd: await getMediaEnd(track),
    })),
  );
  const trimEnd = Math.max(
    ...trackEnds.map(({ editEnd, mediaEnd }) => Math.min(editEnd, mediaEnd)),
  );

  // All tracks are cut at `trimEnd`, which would restore the footage of one that was cut earlier.
  for (const { type, editEnd, mediaEnd } of trackEnds) {
    if (Math.min(mediaEnd, trimEnd) > editEnd + DURATION_TOLERANCE_SECONDS) {
      throw new ApiError(
        'video_edits_unsupported',
        `${type} track is trimmed to ${editEnd} seconds, expected ${trimEnd}`,
      );
    }
  }
  return trimEnd;
}
