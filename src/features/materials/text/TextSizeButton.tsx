import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { usePreference } from '@/hooks/use-preference';
import { TEXT_SIZES, textScalePreference } from './text-size';

export function TextSizeButton(): ReactElement {
  const { t } = useTranslation();
  const [textScale, saveTextScale] = usePreference(textScalePreference);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('materials.text.textSize');
  const options = TEXT_SIZES.map(({ name, scale }) => ({
    value: scale,
    label: t(`materials.text.sizes.${name}`),
  }));

  return (
    <>
      <IconButton icon={ALargeSmall} label={title} onPress={() => setIsOpen(true)} />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <SegmentedControl
          label={title}
          options={options}
          value={textScale}
          onChange={saveTextScale}
        />
      </Sheet>
    </>
  );
}
