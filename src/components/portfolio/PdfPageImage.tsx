import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FileReference } from '@/offline/files/saved-files';
import { StoredImage } from '../StoredImage';

interface PdfPageImageProps {
  fileKey: string;
  pageNumber: number;
  isTemporary?: boolean;
}

/** Page 1 is the file's ordinary thumbnail, which the phone already has. */
export function getPageReference(fileKey: string, pageNumber: number): FileReference {
  return { fileKey, variant: 'thumbnail', ...(pageNumber > 1 && { pageNumber }) };
}

/** Fills its parent with one page of a work item's PDF. */
export function PdfPageImage({
  fileKey,
  pageNumber,
  isTemporary,
}: PdfPageImageProps): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0 border border-border bg-muted">
      <StoredImage
        key={pageNumber}
        {...getPageReference(fileKey, pageNumber)}
        contentFit="contain"
        isTemporary={isTemporary}
      />
    </View>
  );
}
