import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { findCurrentModule, getModuleNumber, type ModuleProps } from '../content-selectors';

const SURFACE_CLASSES = {
  completed: 'bg-primary',
  current: 'border-2 border-primary bg-primary-subtle',
  open: 'bg-muted',
};

function getModuleStatus({ content, module }: ModuleProps): keyof typeof SURFACE_CLASSES {
  if (module.completedAt) return 'completed';
  return module === findCurrentModule(content) ? 'current' : 'open';
}

export function ModuleMarker({ content, module }: ModuleProps): ReactElement {
  const { t } = useTranslation();
  const status = getModuleStatus({ content, module });
  const number = getModuleNumber(content, module);
  return (
    <View
      accessible
      role="img"
      aria-label={t(`learning.moduleStatus.${status}`, { number })}
      className={mergeClasses(
        'h-9 w-9 items-center justify-center rounded-full',
        SURFACE_CLASSES[status],
      )}
    >
      {status === 'completed' ? (
        <Icon icon={Check} size={18} color="primary-foreground" />
      ) : (
        <Text
          variant="control"
          color={status === 'current' ? 'primary' : 'muted-foreground'}
          maxFontSizeMultiplier={MAX_FONT_SCALES.bar}
          className="font-bold"
        >
          {number}
        </Text>
      )}
    </View>
  );
}
