import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseCover } from '@/components/CourseCover';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import type { CourseContent } from '@/services/generated/api';

/** What a duplicate of the course will contain. */
export function CopySummary({
  content: { course, modules, milestones },
}: {
  content: CourseContent;
}): ReactElement {
  const { t } = useTranslation();
  const materialCount = modules.flatMap(({ materials }) => materials).length;

  return (
    <Card className="flex-row items-center gap-3 p-3">
      <CourseCover
        course={course}
        className="aspect-square w-1/4 max-w-20 self-start rounded-thumbnail"
      />
      <View accessible className="flex-1 gap-0.5">
        <Text variant="subheading">{t('staff.duplicate.summary')}</Text>
        <Text variant="caption" color="muted-foreground">
          {joinDetails([
            t('staff.console.moduleCount', { count: modules.length }),
            materialCount > 0 && t('learning.materialCount', { count: materialCount }),
            milestones.length > 0 &&
              t('staff.duplicate.milestoneCount', { count: milestones.length }),
          ])}
        </Text>
      </View>
    </Card>
  );
}
