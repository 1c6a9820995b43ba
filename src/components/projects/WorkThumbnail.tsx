import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUpload } from '@/queries/files/uploads';
import { Badge } from '../ui/Badge';
import { isPdfItem, type DisplayedWork } from './displayed-work';
import { UploadOverlay } from './UploadOverlay';
import { WorkImage } from './WorkImage';

interface WorkThumbnailProps {
  item: DisplayedWork;
  isTemporary?: boolean;
}

/** A 4:5 tile of its parent's width, with the state of the item's upload. */
export function WorkThumbnail({ item, isTemporary }: WorkThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const upload = useUpload(item.fileKey);

  return (
    <View className="aspect-[4/5] overflow-hidden rounded-thumbnail border border-border">
      <WorkImage item={item} isTemporary={isTemporary} hasPlaceholderIcon={!upload} />
      {upload && <UploadOverlay upload={upload} />}
      {!upload && isPdfItem(item) && (
        <Badge label={t('projects.work.pdf')} className="absolute bottom-1.5 right-1.5" />
      )}
    </View>
  );
}
