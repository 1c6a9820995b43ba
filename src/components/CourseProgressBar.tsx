import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from './ui/ProgressBar';
import { Text } from './ui/Text';

export function CourseProgressBar({ percent }: { percent: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <ProgressBar percent={percent} label={t('learning.courseProgress')} className="flex-1" />
      <Text variant="caption" className="min-w-9 text-right font-bold">
        {t('common.percent', { percent })}
      </Text>
    </View>
  );
}
