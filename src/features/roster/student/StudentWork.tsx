import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowThumbnail } from '@/components/projects/RowThumbnail';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { AssessmentRow } from './AssessmentRow';
import { listAssessmentEntries } from './assessment-entries';
import type { StudentProps } from './student-props';

export function StudentWork({ entry, report }: StudentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assessments = listAssessmentEntries(entry.grades, report);
  const portfolio = report?.portfolio;

  return (
    <>
      <SectionHeader title={t('roster.student.workTitle')} />
      {assessments.length === 0 && (
        <Text color="muted-foreground">
          {t('roster.grades.noGrades', { name: entry.student.fullName })}
        </Text>
      )}
      <ListGroup>
        {assessments.map((assessment) => (
          <AssessmentRow key={assessment.id} entry={entry} assessment={assessment} />
        ))}
        {entry.hasSharedPortfolio && (
          <ListRow
            title={t('roster.student.portfolio')}
            subtitle={portfolio ? t('review.list.itemCount', { count: portfolio.itemCount }) : ''}
            leading={
              portfolio?.cover ? (
                <RowThumbnail item={portfolio.cover} />
              ) : (
                <IconTile icon={BookOpen} />
              )
            }
            hasChevron
            onPress={() => navigation.navigate('SharedPortfolio', { ownerId: entry.student.id })}
          />
        )}
      </ListGroup>
    </>
  );
}
