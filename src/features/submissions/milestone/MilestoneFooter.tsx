import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CourseCover } from '@/components/CourseCover';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import type { MilestoneProps } from '../MilestoneLoader';

/** The milestone's module, after the course's cover where there are no `instructions`. */
export function MilestoneFooter({
  content: { course, modules },
  milestone,
}: MilestoneProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const module = modules.find(({ id }) => id === milestone.moduleId);
  return (
    <View className="gap-4 pt-5">
      {!milestone.instructions && (
        <CourseCover course={course} className="aspect-[2/1] rounded-card" />
      )}
      {!milestone.instructions && milestone.requiresSubmission && (
        <Text color="muted-foreground">{t('submissions.milestone.noInstructions')}</Text>
      )}
      {module && (
        <ListGroup>
          <ListRow
            title={module.title}
            subtitle={joinDetails([
              t('dashboard.moduleNumber', { number: modules.indexOf(module) + 1 }),
              t('submissions.milestone.materialCount', { count: module.materials.length }),
            ])}
            leading={<IconTile icon={BookOpen} />}
            hasChevron
            onPress={() =>
              navigation.navigate(
                'Module',
                { courseId: course.id, moduleId: module.id },
                { pop: true },
              )
            }
          />
        </ListGroup>
      )}
      {module && !milestone.requiresSubmission && (
        <Text variant="caption" color="muted-foreground" className="px-1.5">
          {t('submissions.milestone.completedByModule')}
        </Text>
      )}
    </View>
  );
}
