import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MaterialIcon } from '@/components/MaterialIcon';
import { StoredImage } from '@/components/StoredImage';
import { Icon } from '@/components/ui/Icon';
import type { Material } from '@/services/generated/api';

/** A video's poster, or the icon of the material's type. */
export function MaterialThumbnail({ material }: { material: Material }): ReactElement {
  if (!material.posterKey) return <MaterialIcon type={material.type} />;
  return (
    <View className="h-11 w-11 items-center justify-center overflow-hidden rounded-tile bg-interior-subtle">
      <StoredImage fileKey={material.posterKey} variant="thumbnail" />
      <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-scrim">
        <Icon icon={Play} size={11} color="on-media" isFilled />
      </View>
    </View>
  );
}
