import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MaterialIcon } from '@/components/MaterialIcon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatBytes } from '@/lib/format-bytes';
import { joinDetails } from '@/lib/join-details';
import { hasCurrentCopy, type Download } from '@/offline/downloads/download';

interface SavedFileRowProps {
  download: Download;
  onRemove(): void;
}

export function SavedFileRow({ download, onRemove }: SavedFileRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: materialId, courseId, title, type, savedFile } = download;

  return (
    <ListRow
      title={title}
      subtitle={joinDetails([
        type !== 'submission' && t(`learning.materialKind.${type}`),
        formatBytes(savedFile?.sizeBytes ?? 0),
      ])}
      leading={<MaterialIcon type={type} />}
      control={
        <IconButton
          variant="plain"
          icon={Trash}
          label={t('downloads.label.remove', { title })}
          onPress={onRemove}
        />
      }
      onPress={() => navigation.navigate('Material', { courseId, materialId })}
    >
      {!hasCurrentCopy(download, download) && (
        <Text variant="caption" color="warning" className="font-semibold">
          {t('downloads.state.outdated')}
        </Text>
      )}
    </ListRow>
  );
}
