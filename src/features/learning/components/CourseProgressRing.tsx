import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';

export function CourseProgressRing({
  percent,
  size,
}: {
  percent: number;
  size: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ProgressRing percent={percent} label={t('learning.courseProgress')} size={size}>
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ fontSize: size * 0.225, lineHeight: size * 0.34 }}
      >
        {t('common.percent', { percent })}
      </Text>
    </ProgressRing>
  );
}
