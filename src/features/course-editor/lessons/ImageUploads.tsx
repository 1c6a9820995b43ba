import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { StoredImage } from '@/components/StoredImage';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useUnsentEdits } from '@/queries/core/use-mutation-queue';
import { useUpload } from '@/queries/files/uploads';
import { useSession } from '@/session/session-context';
import { extractImageKeys, removeImage } from '@server/features/materials/markdown.rules';
import { UploadButtons } from '../components/UploadButtons';
import { UploadCaption } from '../components/UploadCaption';
import type { MarkdownValues } from './use-markdown-editor';

interface ImageUploadRowProps {
  fileKey: string;
  onCancel(fileKey: string): void;
}

function ImageUploadRow({ fileKey, onCancel }: ImageUploadRowProps): ReactElement | null {
  const upload = useUpload(fileKey);
  const isInQueuedEdit = useUnsentEdits().some(({ fileKeys }) => fileKeys.includes(fileKey));
  if (!upload) return null;

  const cancelUpload = async (): Promise<void> => {
    onCancel(fileKey);
    // Discarding a queued edit would lose the lesson's text. The next save releases its upload.
    if (!isInQueuedEdit) await upload.cancelUpload();
  };

  return (
    <ListRow
      title={upload.name}
      leading={
        <View className="h-11 w-11 overflow-hidden rounded-xl bg-muted">
          <StoredImage fileKey={fileKey} variant="thumbnail" />
        </View>
      }
      control={<UploadButtons upload={{ ...upload, cancelUpload }} />}
    >
      <UploadCaption fileKey={fileKey} />
    </ListRow>
  );
}

/** The images in the form's `body` that the server does not have yet. */
export function ImageUploads({
  form,
}: {
  form: UseFormReturn<MarkdownValues>;
}): ReactElement | null {
  const uploads = useStore(useSession().uploadQueue.store);
  const body = useWatch({ control: form.control, name: 'body' });
  const fileKeys = extractImageKeys(body).filter(
    (fileKey) => uploads[fileKey] && uploads[fileKey].status !== 'uploaded',
  );
  if (fileKeys.length === 0) return null;

  function removeFromBody(fileKey: string): void {
    const shouldValidate = form.getFieldState('body').invalid;
    form.setValue('body', removeImage(body, fileKey), { shouldValidate });
  }

  return (
    <ListGroup>
      {fileKeys.map((fileKey) => (
        <ImageUploadRow key={fileKey} fileKey={fileKey} onCancel={removeFromBody} />
      ))}
    </ListGroup>
  );
}
