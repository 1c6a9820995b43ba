import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import type { RecordPagesQuery } from '@/queries/core/use-paged-query';
import type { RosterEntry, RosterPage } from '@/services/generated/api';
import { ExistingGradeNotice } from './ExistingGradeNotice';
import { GradeFields } from './GradeFields';
import { RecordedGrades } from './RecordedGrades';
import { StudentDetails } from './StudentDetails';
import { useNewGrade } from './use-new-grade';

interface GradeEntryProps {
  roster: RecordPagesQuery<RosterPage>;
  entry: RosterEntry;
  initialLabel: string;
  /** Absent for the last student. */
  onNextStudent?(label: string): void;
}

export function GradeEntry({
  roster,
  entry,
  initialLabel,
  onNextStudent,
}: GradeEntryProps): ReactElement {
  const { t } = useTranslation();
  const { form, saveGrade } = useNewGrade(entry, initialLabel);

  return (
    <>
      <FormScrollView>
        <SyncBanner hasRefreshError={roster.error !== null} onRetry={roster.refetch} />
        <GradeFields form={form} earlierLabels={roster.firstPage?.gradeLabels}>
          <ExistingGradeNotice control={form.control} grades={entry.grades} />
        </GradeFields>
        {onNextStudent && (
          <TextButton
            className="-my-2"
            label={t('roster.grades.skip')}
            onPress={() => onNextStudent(form.getValues('label'))}
          />
        )}
        <RecordedGrades entry={entry} />
        <StudentDetails entry={entry} />
      </FormScrollView>
      <BottomBar className="flex-row flex-wrap gap-2">
        <Button
          variant={onNextStudent ? 'tinted' : 'primary'}
          className="grow"
          label={t(onNextStudent ? 'common.save' : 'roster.grades.save')}
          accessibilityLabel={t('roster.grades.save')}
          onPress={() => saveGrade()}
        />
        {onNextStudent && (
          <Button
            className="shrink grow"
            label={t('roster.grades.saveAndNext')}
            accessibilityLabel={t('roster.grades.saveAndNextLabel')}
            onPress={() => saveGrade(onNextStudent)}
          />
        )}
      </BottomBar>
    </>
  );
}
