import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { AcademicRecord } from '@/services/generated/api';
import {
  createKeyResolver,
  type AssessedMilestone,
} from '@server/features/grades/assessments.rules';
import type { GradeValues } from './GradeFields';

interface ExistingGradeNoticeProps {
  control: Control<GradeValues>;
  grades: AcademicRecord[];
  milestones: AssessedMilestone[];
}

/** Warns that `grades` already has a record of the form's assessment. A resit can still be saved. */
export function ExistingGradeNotice({
  control,
  grades,
  milestones,
}: ExistingGradeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const label = useWatch({ control, name: 'label' });
  const resolveKey = createKeyResolver(milestones);
  const record = grades.find((grade) => resolveKey(grade) === resolveKey({ label }));
  if (!record) return null;
  return (
    <Notice tone="warning" message={t('roster.grades.alreadyGraded', { grade: record.grade })} />
  );
}
