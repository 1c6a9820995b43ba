import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradeTile } from '@/components/grades/GradeTile';
import { SyncMark } from '@/components/sync/SyncMark';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { deleteGrade, type GradeEdit } from '../queries/grades.mutations';
import { CorrectionForm } from './CorrectionForm';

export function RecordedGradeRow({ edit }: { edit: GradeEdit }): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const [openSheet, setOpenSheet] = useState<'correct' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id, label, grade, remarks, recordedAt } = edit.record;

  return (
    <>
      <ListRow
        title={label}
        subtitle={joinDetails([formatDate(recordedAt), remarks])}
        leading={<GradeTile grade={grade} />}
        control={
          <IconButton
            variant="plain"
            icon={Pencil}
            label={t('roster.grades.correctLabel', { label })}
            onPress={() => setOpenSheet('correct')}
          />
        }
      >
        <SyncMark recordId={id} className="mt-1" />
      </ListRow>
      <Sheet
        isOpen={openSheet === 'correct'}
        onClose={closeSheet}
        title={t('roster.grades.correctTitle')}
      >
        <CorrectionForm edit={edit} onSaved={closeSheet} />
        <Button
          variant="danger"
          label={t('roster.grades.delete')}
          onPress={() => setOpenSheet('delete')}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('roster.grades.deleteTitle')}
        description={t('roster.grades.deleteDescription', { name: edit.studentName, label })}
        confirmLabel={t('common.delete')}
        onConfirm={() => {
          closeSheet();
          void enqueueMutation(deleteGrade, { ...edit, expectedValues: { label, grade, remarks } });
        }}
      />
    </>
  );
}
