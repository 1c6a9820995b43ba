import type { ReactElement } from 'react';
import { UploadProgress } from '@/components/sync/UploadProgress';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import { useUpload } from '@/queries/files/uploads';

/** The progress of an upload, what it waits for, or why it failed. */
export function UploadCaption({ fileKey }: { fileKey: string | null }): ReactElement | null {
  const upload = useUpload(fileKey);
  if (!fileKey || !upload) return null;
  if (upload.status === 'uploading') return <UploadProgress fileKey={fileKey} />;
  return (
    <Text
      variant="caption"
      color={upload.errorMessage ? 'danger' : 'warning'}
      className="font-semibold"
    >
      {joinDetails([upload.label, upload.errorMessage])}
    </Text>
  );
}
