import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getSavedPath, saveFile } from '@/offline/files/saved-files';
import type { CaptionTrack, Cue } from '@/services/generated/api';
import type { Session } from '@/session/session';
import { useSession } from '@/session/session-context';
import { IMMUTABLE_OPTIONS } from './files';

/** Resolves to no cues when the captions are not saved on this phone. */
export async function readSavedCues(session: Session, fileKey: string): Promise<Cue[]> {
  const path = getSavedPath(session, { fileKey, variant: 'text' });
  const json = await session.device.fileSystem.readText(path);
  return json ? (JSON.parse(json) as CaptionTrack).cues : [];
}

async function loadCues(session: Session, fileKey: string): Promise<Cue[]> {
  await saveFile(session, { fileKey, variant: 'text' });
  return readSavedCues(session, fileKey);
}

export function useCues(captionsKey: string | null | undefined): UseQueryResult<Cue[]> {
  const session = useSession();
  return useQuery({
    ...IMMUTABLE_OPTIONS,
    queryKey: ['cues', captionsKey],
    queryFn: captionsKey ? () => loadCues(session, captionsKey) : skipToken,
    gcTime: 0,
  });
}
