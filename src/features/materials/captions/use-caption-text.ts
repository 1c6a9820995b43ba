import { useStore } from 'zustand';
import { usePreference } from '@/hooks/use-preference';
import { useCues } from '@/queries/files/captions';
import type { Cue } from '@/services/generated/api';
import type { TimeStore } from '../video/timeline';
import { captionsPreference } from './captions-preference';

/** Cues overlap when two people speak. */
function getCaptionText(cues: Cue[], seconds: number): string {
  return cues
    .filter(({ startSeconds, endSeconds }) => startSeconds <= seconds && seconds < endSeconds)
    .map(({ text }) => text)
    .join('\n');
}

/** Empty between cues, and null while captions are switched off or not loaded. */
export function useCaptionText(captionsKey: string, timeStore: TimeStore): string | null {
  const [isShown] = usePreference(captionsPreference);
  const cues = useCues(captionsKey).data;
  return useStore(timeStore, (seconds) => (isShown && cues ? getCaptionText(cues, seconds) : null));
}
