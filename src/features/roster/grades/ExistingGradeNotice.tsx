import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import type { AcademicRecord } from '@/services/generated/api';
import { normalizeLine } from '@server/http/validation.rules';
import type { GradeValues } from './GradeFields';

interface ExistingGradeNoticeProps {
  control: Control<GradeValues>;
  grades: AcademicRecord[];
}

/** Warns that `grades` already has a record with the form's `label`. A resit can still be saved. */
export function ExistingGradeNotice({
  control,
  grades,
}: ExistingGradeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const typedLabel = normalizeLine(useWatch({ control, name: 'label' })).toLowerCase();
  const record = grades.find(({ label }) => label.toLowerCase() === typedLabel);
  if (!record) return null;
  return (
    <Notice tone="warning" message={t('roster.grades.alreadyGraded', { grade: record.grade })} />
  );
}
