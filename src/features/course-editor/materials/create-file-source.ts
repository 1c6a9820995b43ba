import { t } from 'i18next';
import { enqueuePickedFile } from '@/components/picker/enqueue-picked-file';
import { logFailure } from '@/lib/logger';
import type { Session } from '@/session/session';
import { getFileKind } from '@server/features/files/files.rules';
import type { SourceFields } from '../queries/materials.mutations';

/** The first seconds of a demonstration are often black, or an empty table. */
const POSTER_DURATION_FRACTION = 1 / 3;

async function enqueuePoster(session: Session, videoPath: string): Promise<string> {
  const { fileSystem, videoFrames } = session.device;
  const videoUri = await fileSystem.getUri(videoPath);
  const uri = await videoFrames.extractFrame(videoUri, POSTER_DURATION_FRACTION);
  const result = await enqueuePickedFile(
    session,
    { uri, name: t('video.editor.posterKey.label'), mime: 'image/jpeg', durationSeconds: null },
    { purpose: 'cover', kinds: ['image'] },
  );
  if ('reason' in result) throw new Error(`frame ${uri} was refused: ${result.reason}`);
  return result.fileKey;
}

/** The source for the queued upload `fileKey`. A video gets a poster if the phone can decode it. */
export async function createFileSource(session: Session, fileKey: string): Promise<SourceFields> {
  const upload = session.uploadQueue.store.getState()[fileKey];
  if (!upload || getFileKind(upload.mime) !== 'video') return { fileKey };
  try {
    return { fileKey, posterKey: await enqueuePoster(session, upload.path) };
  } catch (error) {
    logFailure('create a poster', error);
    return { fileKey };
  }
}
