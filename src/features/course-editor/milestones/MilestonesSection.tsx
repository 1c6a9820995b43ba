import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BottomBar } from '@/components/layout/BottomBar';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { DateTile } from '@/components/milestones/DateTile';
import { SyncMark } from '@/components/sync/SyncMark';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getToday } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { SectionProps } from '../editor-sections';
import { SubmissionCountsRow } from './SubmissionCountsRow';

interface MilestonesSectionProps extends SectionProps {
  onRefresh(): Promise<unknown>;
}

export function MilestonesSection({
  content: { course, modules, milestones },
  header,
  onRefresh,
}: MilestonesSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEditor = (milestoneId?: string): void =>
    navigation.navigate('MilestoneEditor', { courseId: course.id, milestoneId });

  return (
    <>
      <ScreenScrollView onRefresh={onRefresh}>
        {header}
        {milestones.length === 0 ? (
          <EmptyState
            icon={Flag}
            title={t('staff.milestone.emptyTitle')}
            description={t('staff.milestone.emptyDescription')}
          />
        ) : (
          <ListGroup>
            {milestones.map(({ id, title, dueWeek, dueDate, moduleId, requiresSubmission }) => (
              <View key={id}>
                <ListRow
                  title={title}
                  subtitle={joinDetails([
                    t('learning.milestone.week', { week: dueWeek }),
                    modules.find((module) => module.id === moduleId)?.title,
                  ])}
                  leading={
                    <DateTile date={dueDate} tone={dueDate < getToday() ? 'neutral' : 'primary'} />
                  }
                  hasChevron
                  onPress={() => openEditor(id)}
                >
                  <SyncMark recordId={id} />
                </ListRow>
                {requiresSubmission && (
                  <SubmissionCountsRow courseId={course.id} milestoneId={id} title={title} />
                )}
              </View>
            ))}
          </ListGroup>
        )}
      </ScreenScrollView>
      <BottomBar>
        <Button icon={Plus} label={t('staff.milestone.add')} onPress={() => openEditor()} />
      </BottomBar>
    </>
  );
}
