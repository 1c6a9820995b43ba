import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MaterialIcon } from '@/components/MaterialIcon';
import { StoredImage } from '@/components/StoredImage';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { describeMaterial } from '@/domain/describe-material';
import { formatBytes } from '@/lib/format-bytes';
import type { Material } from '@/services/generated/api';

export interface FileProps {
  courseId: string;
  material: Material;
}

function FileArtwork({
  material: { type, fileKey, posterKey },
}: {
  material: Material;
}): ReactElement {
  if (type === 'video') {
    return (
      <View className="aspect-video items-center justify-center overflow-hidden rounded-thumbnail bg-media-shade">
        {posterKey && <StoredImage fileKey={posterKey} variant="thumbnail" />}
        <View className="h-16 w-16 items-center justify-center rounded-full bg-on-media pl-0.5">
          <Icon icon={Play} size={26} color="media-shade" />
        </View>
      </View>
    );
  }
  return (
    <View className="aspect-[5/4] rounded-thumbnail bg-fashion-subtle p-4">
      <View className="flex-1 items-center justify-center">
        {/* The icon shows until the first page has loaded over it. */}
        <MaterialIcon type={type} />
        {fileKey && <StoredImage fileKey={fileKey} variant="thumbnail" contentFit="contain" />}
      </View>
    </View>
  );
}

/** A stored PDF or video, which opens in the student's viewer. */
export function FilePreview({ courseId, material }: FileProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card
      className="gap-3 p-3"
      onPress={() => navigation.navigate('Material', { courseId, materialId: material.id })}
    >
      <FileArtwork material={material} />
      <View className="flex-row items-center gap-2 px-1.5 pb-1">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="label">{describeMaterial(material)}</Text>
          {material.sizeBytes !== null && (
            <Text variant="caption" color="muted-foreground">
              {formatBytes(material.sizeBytes)}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} size={18} color="muted-foreground" />
      </View>
    </Card>
  );
}
