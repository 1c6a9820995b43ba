import type { ImageContentFit } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getBackdropColor } from '@server/features/files/backdrop.rules';
import { StoredImage } from '../StoredImage';
import { Icon } from '../ui/Icon';
import { isPdfItem, type DisplayedWork } from './displayed-work';

interface WorkImageProps {
  item: DisplayedWork;
  variant?: 'thumbnail' | 'original';
  contentFit?: ImageContentFit;
  isTemporary?: boolean;
  isZoomable?: boolean;
  /** False under an overlay that has an icon of its own. */
  hasPlaceholderIcon?: boolean;
}

/** Fills its parent with a photo, or with the first page of a PDF. */
export function WorkImage({
  item,
  variant = 'thumbnail',
  hasPlaceholderIcon = true,
  ...imageProps
}: WorkImageProps): ReactElement {
  const isPdf = isPdfItem(item);
  const canBeTransparent = item.mime === 'image/png';
  const backgroundColor = canBeTransparent && getBackdropColor(item.thumbhash);

  return (
    <View
      className="pointer-events-none absolute inset-0 items-center justify-center bg-muted"
      style={backgroundColor ? { backgroundColor } : undefined}
    >
      {hasPlaceholderIcon && !canBeTransparent && (
        <Icon icon={isPdf ? FileText : ImageIcon} size={28} color="muted-foreground" />
      )}
      <StoredImage
        fileKey={item.fileKey}
        thumbhash={item.thumbhash}
        variant={isPdf ? 'thumbnail' : variant}
        isProgressive
        {...imageProps}
      />
    </View>
  );
}
