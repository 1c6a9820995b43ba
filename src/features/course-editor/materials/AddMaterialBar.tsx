import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SquarePlay from 'lucide-react-native/icons/square-play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FilePickerSheets } from '@/components/picker/FilePickerSheets';
import { PreparingVideoStatus } from '@/components/picker/PreparingVideoStatus';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import type { MaterialType } from '@/services/generated/api';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { MATERIAL_TYPES } from '@server/features/materials/materials.rules';
import type { MaterialParents } from '../queries/materials.mutations';
import { useMaterialPicker } from './use-material-picker';

export function AddMaterialBar(parents: MaterialParents): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pdfPicker = useMaterialPicker(parents, 'pdf');
  const videoPicker = useMaterialPicker(parents, 'video');
  const pickers = { pdf: pdfPicker, video: videoPicker, link: null, text: null };
  const openEditor = (type: MaterialType): void =>
    navigation.navigate('MaterialEditor', { ...parents, type });

  return (
    <View className="flex-row flex-wrap gap-1.5 border-t border-border p-3">
      {MATERIAL_TYPES.map((type) => (
        <SpringPressable
          key={type}
          aria-label={t(`staff.material.add.${type}`)}
          onPress={pickers[type]?.openPicker ?? (() => openEditor(type))}
          className="grow"
          surfaceClassName="min-h-11 flex-row items-center justify-center gap-0.5 rounded-full bg-muted px-1"
        >
          {pickers[type]?.preparingCount ? <Spinner /> : <Icon icon={Plus} size={15} />}
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
            className="pr-0.5 font-semibold"
          >
            {t(`staff.material.types.${type}`)}
          </Text>
        </SpringPressable>
      ))}
      <PreparingVideoStatus picker={videoPicker} />
      <FilePickerSheets picker={pdfPicker} title={t('staff.material.add.pdf')} />
      <FilePickerSheets
        picker={videoPicker}
        title={t('staff.material.add.video')}
        extraActions={[
          {
            label: t('staff.material.useYouTube'),
            icon: SquarePlay,
            onPress: () => openEditor('video'),
          },
        ]}
      />
    </View>
  );
}
