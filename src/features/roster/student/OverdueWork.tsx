import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTile } from '@/components/milestones/DateTile';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { StudentProps } from './student-props';

export function OverdueWork({ entry, report }: StudentProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { courseId, overdueMilestoneTitles } = entry;
  const milestones = report?.milestones.filter(({ isOverdue }) => isOverdue);
  if (overdueMilestoneTitles.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('roster.student.overdueTitle')} />
      <ListGroup>
        {milestones
          ? milestones.map(({ id: milestoneId, title, dueDate, requiresSubmission }) => (
              <ListRow
                key={milestoneId}
                title={title}
                subtitle={t(
                  requiresSubmission ? 'review.list.notSubmitted' : 'roster.student.notDone',
                )}
                leading={<DateTile date={dueDate} tone="danger" />}
                hasChevron
                onPress={() => navigation.navigate('Milestone', { courseId, milestoneId })}
              />
            ))
          : overdueMilestoneTitles.map((title, index) => (
              <ListRow key={index} title={title} leading={<IconTile icon={Flag} tone="danger" />} />
            ))}
      </ListGroup>
    </>
  );
}
