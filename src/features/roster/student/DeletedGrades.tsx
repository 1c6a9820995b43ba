import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { GradeRevision } from '@/services/generated/api';
import { RevisionList } from '../grades/RevisionList';

/** The whole history of each deleted grade, which has no row to open it from. */
export function DeletedGrades({ revisions }: { revisions: GradeRevision[] }): ReactElement | null {
  const { t } = useTranslation();
  const deletedIds = revisions.filter(({ isDeletion }) => isDeletion).map(({ gradeId }) => gradeId);
  if (deletedIds.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('roster.history.deletedTitle')} />
      <RevisionList revisions={revisions.filter(({ gradeId }) => deletedIds.includes(gradeId))} />
    </>
  );
}
