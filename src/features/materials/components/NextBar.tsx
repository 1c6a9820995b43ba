import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { findNextMaterial, type MaterialViewProps } from '../material-view';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALES.bar };

interface NextBarProps extends Pick<MaterialViewProps, 'module' | 'material' | 'onNext'> {
  /** Secondary actions, which replace the next material's title. */
  children?: ReactNode;
}

export function NextBar({ module, material, onNext, children }: NextBarProps): ReactElement {
  const { t } = useTranslation();
  const nextMaterial = findNextMaterial(module, material);
  return (
    <BottomBar className="flex-row flex-wrap items-center">
      {children ? (
        <View className="max-w-full grow-[100]">{children}</View>
      ) : (
        <View accessible className="grow-[100] basis-0">
          <Text {...LINE_PROPS} variant="overline" color="muted-foreground">
            {t(nextMaterial ? 'materials.upNext' : 'materials.lastMaterial')}
          </Text>
          <Text {...LINE_PROPS} variant="label">
            {nextMaterial?.title ?? t('materials.backToModule')}
          </Text>
        </View>
      )}
      <Button
        label={t(nextMaterial ? 'common.next' : 'common.done')}
        onPress={onNext}
        className="grow"
      />
    </BottomBar>
  );
}
