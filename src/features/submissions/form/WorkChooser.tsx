import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FilePicker } from '@/components/picker/use-file-picker';
import { ActionTile } from '@/components/projects/ActionTile';
import { getWorkLabel } from '@/components/projects/displayed-work';
import { PickerTile } from '@/components/projects/PickerTile';
import { PreparingTile } from '@/components/projects/PreparingTile';
import { Text } from '@/components/ui/Text';
import type { WorkItem } from '@/services/generated/api';

interface WorkChooserProps {
  items: WorkItem[];
  selectedItems: WorkItem[];
  picker: FilePicker;
  onToggle(itemId: string): void;
}

/** A grid of one project's items from last to first, so that an added item is beside the Add tile. */
export function WorkChooser({
  items,
  selectedItems,
  picker,
  onToggle,
}: WorkChooserProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="-m-1 flex-row flex-wrap">
      <ActionTile
        icon={Camera}
        label={t('projects.work.add')}
        onPress={picker.openPicker}
        className="w-1/3 p-1"
      />
      {picker.preparingFiles.map((file) => (
        <View key={file.uri} className="w-1/3 p-1">
          <PreparingTile file={file} />
        </View>
      ))}
      {items
        .map((item, index) => (
          <PickerTile
            key={item.id}
            item={item}
            label={getWorkLabel(item, index)}
            selectionIndex={selectedItems.indexOf(item)}
            onToggle={() => onToggle(item.id)}
          />
        ))
        .reverse()}
      {items.length + picker.preparingCount === 0 && (
        <Text color="muted-foreground" className="w-2/3 self-center px-3">
          {t('submissions.form.emptyHint')}
        </Text>
      )}
    </View>
  );
}
