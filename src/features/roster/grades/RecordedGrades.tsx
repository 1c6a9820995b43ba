import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { RosterEntry } from '@/services/generated/api';
import { RecordedGradeRow } from './RecordedGradeRow';

export function RecordedGrades({
  entry: { courseId, student, grades },
}: {
  entry: RosterEntry;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('roster.grades.recorded')} />
      {grades.length === 0 ? (
        <Text color="muted-foreground">
          {t('roster.grades.noGrades', { name: student.fullName })}
        </Text>
      ) : (
        <ListGroup>
          {grades.map((record) => (
            <RecordedGradeRow
              key={record.id}
              edit={{ courseId, studentName: student.fullName, record }}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
