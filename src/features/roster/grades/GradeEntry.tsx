import { partition } from 'es-toolkit/array/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { BottomBar } from '@/components/layout/BottomBar';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import type { SavedQuery } from '@/queries/core/use-saved-query';
import { useCourseContent } from '@/queries/courses/course-content';
import type { RosterEntry } from '@/services/generated/api';
import { ExistingGradeNotice } from './ExistingGradeNotice';
import { GradeFields } from './GradeFields';
import { RecordedGrades } from './RecordedGrades';
import { useNewGrade } from './use-new-grade';

interface GradeEntryProps {
  query: SavedQuery<unknown>;
  entry: RosterEntry;
  gradeLabels: string[];
  initialLabel: string;
  /** Is chosen over other milestones with the same title. */
  milestoneId?: string;
  /** Absent for the last student. */
  onNextStudent?(label: string): void;
}

export function GradeEntry({
  query,
  entry,
  gradeLabels,
  initialLabel,
  milestoneId,
  onNextStudent,
}: GradeEntryProps): ReactElement {
  const { t } = useTranslation();
  const courseMilestones = useCourseContent(entry.courseId).data?.milestones ?? [];
  const milestones = partition(courseMilestones, ({ id }) => id === milestoneId).flat();
  const suggestedLabels = [...gradeLabels, ...courseMilestones.map(({ title }) => title)];
  const { form, restoredDraft, saveGrade } = useNewGrade(entry, initialLabel, milestones);

  /** Moves the typed label to the next student, so that it does not stay in this one's draft. */
  function skipStudent(): void {
    const label = form.getValues('label');
    form.setValue('label', initialLabel);
    onNextStudent?.(label);
  }

  return (
    <>
      <FormScrollView>
        <SyncBanner hasRefreshError={query.error !== null} onRetry={query.refetch} />
        <DraftNotice draft={restoredDraft} />
        <GradeFields form={form} suggestedLabels={suggestedLabels}>
          <ExistingGradeNotice
            control={form.control}
            grades={entry.grades}
            milestones={milestones}
          />
        </GradeFields>
        {onNextStudent && (
          <TextButton className="-my-2" label={t('roster.grades.skip')} onPress={skipStudent} />
        )}
        <RecordedGrades entry={entry} />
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
