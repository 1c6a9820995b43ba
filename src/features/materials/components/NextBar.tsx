import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/layout/BottomBar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { findNextMaterial, type MaterialViewProps } from '../material-view';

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
          <Text variant="overline" color="muted-foreground" numberOfLines={1}>
            {t(nextMaterial ? 'materials.upNext' : 'materials.lastMaterial')}
          </Text>
          <Text variant="label" numberOfLines={1}>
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
