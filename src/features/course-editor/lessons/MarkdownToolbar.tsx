import Bold from 'lucide-react-native/icons/bold';
import Heading from 'lucide-react-native/icons/heading';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FilePicker } from '@/components/picker/use-file-picker';
import { IconButton } from '@/components/ui/IconButton';
import type { MarkdownFormat } from './markdown-editing';

const FORMAT_BUTTONS = [
  { format: 'heading', icon: Heading },
  { format: 'bold', icon: Bold },
  { format: 'italic', icon: Italic },
  { format: 'bulletList', icon: List },
  { format: 'numberedList', icon: ListOrdered },
  { format: 'link', icon: Link },
] as const;

interface MarkdownToolbarProps {
  imagePicker: FilePicker;
  onFormat(format: MarkdownFormat): void;
}

export function MarkdownToolbar({ imagePicker, onFormat }: MarkdownToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="toolbar" className="-mx-3.5 -mb-2 -mt-2.5 flex-row justify-around">
      {FORMAT_BUTTONS.map(({ format, icon }) => (
        <IconButton
          key={format}
          variant="plain"
          icon={icon}
          label={t(`staff.lesson.formats.${format}`)}
          onPress={() => onFormat(format)}
        />
      ))}
      <IconButton
        variant="plain"
        icon={ImagePlus}
        label={t('staff.lesson.insertImage')}
        isLoading={imagePicker.preparingCount > 0}
        onPress={imagePicker.openPicker}
      />
    </View>
  );
}
