import {
  enqueuePickedFile,
  type FileRefusal,
  type QueuedFile,
} from '@/components/picker/enqueue-picked-file';
import type { ImageCrop } from '@/device/image-resizer';
import { getSavedFileOptions } from '@/queries/files/files';
import type { WorkItem } from '@/services/generated/api';
import type { Session } from '@/session/session';

/** The upload queue's copy, or else the server's, which is downloaded unless it is saved. */
async function getOriginalUri(session: Session, fileKey: string): Promise<string> {
  const upload = session.uploadQueue.store.getState()[fileKey];
  if (upload) return session.device.fileSystem.getUri(upload.path);
  const options = getSavedFileOptions(session, { fileKey, variant: 'original' });
  return (await session.cache.queryClient.fetchQuery(options)).uri;
}

/** Queues the upload of a new file. The file of `item` is unchanged, as submissions share it. */
export async function enqueueCroppedPhoto(
  session: Session,
  item: WorkItem,
  crop: ImageCrop,
): Promise<QueuedFile | FileRefusal> {
  const mime = item.mime === 'image/png' ? 'image/png' : 'image/jpeg';
  const originalUri = await getOriginalUri(session, item.fileKey);
  const { uri } = await session.device.imageResizer.cropImage(originalUri, { ...crop, mime });
  const file = { uri, mime, name: null, durationSeconds: null };
  return enqueuePickedFile(session, file, { purpose: 'work', kinds: ['image'] });
}
