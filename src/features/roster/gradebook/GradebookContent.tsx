import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Button } from '@/components/ui/Button';
import type { Course, GradebookRow } from '@/services/generated/api';
import type { Assessment } from '@server/features/grades/assessments.rules';
import { GradeSheets, type GradeSheetName } from '../grades/GradeSheets';
import { getCell } from './gradebook-cells';
import { Legend } from './Legend';
import { Table } from './Table';
import type { Gradebook } from './use-gradebook';

interface GradeSelection {
  enrollmentId: string;
  gradeId: string;
  submissionId: string | undefined;
}

interface GradebookContentProps {
  course: Course;
  gradebook: Gradebook;
}

export function GradebookContent({ course, gradebook }: GradebookContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selection, setSelection] = useState<GradeSelection>();
  const [openSheet, setOpenSheet] = useState<GradeSheetName | null>(null);
  const { data: rows = [], nextPageError, fetchNextPage } = gradebook.rows;
  const courseParams = { courseId: course.id, courseTitle: course.title };
  const selectedRow = rows.find(({ id }) => id === selection?.enrollmentId);
  const record = selectedRow?.grades.find(({ id }) => id === selection?.gradeId);
  const submissionId = selection?.submissionId;

  const openStudent = useLatestCallback(({ id: enrollmentId }: GradebookRow) =>
    navigation.navigate('Student', { ...courseParams, enrollmentId }),
  );

  const openCell = useLatestCallback((row: GradebookRow, { key, title, milestone }: Assessment) => {
    const cell = getCell(row, key, gradebook.resolveKey);
    if (cell.status === 'graded') {
      setSelection({
        enrollmentId: row.id,
        gradeId: cell.record.id,
        submissionId: cell.submissionId,
      });
      setOpenSheet('details');
    } else if ('submissionId' in cell) {
      navigation.navigate('Review', { submissionId: cell.submissionId });
    } else {
      // Save and next moves down the column, to each cell that has no grade and no submission.
      const sequence = rows
        .filter((otherRow) => !('submissionId' in getCell(otherRow, key, gradebook.resolveKey)))
        .map(({ id }) => id);
      const params = {
        enrollmentId: row.id,
        initialLabel: title,
        milestoneId: milestone?.id,
        sequence,
      };
      navigation.navigate('GradeEntry', { ...courseParams, ...params });
    }
  });

  return (
    <>
      <Table gradebook={gradebook} onOpenStudent={openStudent} onOpenCell={openCell} />
      <ErrorNotice error={nextPageError} onRetry={fetchNextPage} />
      <Legend assessments={gradebook.assessments} />
      {selectedRow && record && (
        <GradeSheets
          edit={{ courseId: course.id, studentName: selectedRow.studentName, record }}
          openSheet={openSheet}
          onChange={setOpenSheet}
        >
          {submissionId !== undefined && (
            <Button
              icon={Images}
              label={t('roster.gradebook.openSubmission')}
              onPress={() => navigation.navigate('Review', { submissionId })}
            />
          )}
        </GradeSheets>
      )}
    </>
  );
}
