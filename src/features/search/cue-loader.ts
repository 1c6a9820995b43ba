import { memoize } from 'es-toolkit/function/memoize';
import { foldText } from '@/domain/text-folding';
import { readSavedCues } from '@/queries/files/captions';
import type { Session } from '@/session/session';
import type { IndexedCue } from './search-index';
import { visitInSlices } from './visit-in-slices';

async function loadCues(session: Session, fileKey: string): Promise<IndexedCue[]> {
  const cues = await readSavedCues(session, fileKey);
  const indexedCues: IndexedCue[] = [];
  await visitInSlices([...cues.entries()], ([index, cue]) => {
    // A phrase often continues in the next cue.
    const text = `${cue.text} ${cues[index + 1]?.text ?? ''}`.trimEnd();
    indexedCues.push({
      text,
      foldedText: foldText(text),
      overlapOffset: foldText(cue.text).length,
      startSeconds: cue.startSeconds,
    });
  });
  return indexedCues;
}

/** Returns a loader that reads each saved caption file once. */
export function createCueLoader(session: Session): (fileKey: string) => Promise<IndexedCue[]> {
  return memoize((fileKey: string) => loadCues(session, fileKey));
}
