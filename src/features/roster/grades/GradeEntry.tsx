import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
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
  const { form, restoredDraft, saveGrade } = useNewGrade(entry, initialLabel);

  /** Moves the typed label to the next student, so that it does not stay in this one's draft. */
  function skipStudent(): void {
    const label = form.getValues('label');
    form.setValue('label', initialLabel);
    onNextStudent?.(label);
  }

  return (
    <>
      <FormScrollView>
        <SyncBanner hasRefreshError={roster.error !== null} onRetry={roster.refetch} />
        <DraftNotice draft={restoredDraft} />
        <GradeFields form={form} earlierLabels={roster.firstPage?.gradeLabels}>
          <ExistingGradeNotice control={form.control} grades={entry.grades} />
        </GradeFields>
        {onNextStudent && (
          <TextButton className="-my-2" label={t('roster.grades.skip')} onPress={skipStudent} />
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
