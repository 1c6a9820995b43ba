import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GradeRow } from '@/components/grades/GradeRow';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useEnqueueMutation } from '@/queries/core/use-mutation-queue';
import { deleteGrade, type GradeEdit } from '../queries/grades.mutations';
import { CorrectionForm } from './CorrectionForm';
import { GradeHistory } from './GradeHistory';

export type GradeSheetName = 'details' | 'correct' | 'delete';

interface GradeSheetsProps {
  edit: GradeEdit;
  openSheet: GradeSheetName | null;
  onChange(sheet: GradeSheetName | null): void;
  /** More buttons for the details sheet. */
  children?: ReactNode;
}

/** Shows a grade with its history, corrects it or deletes it. */
export function GradeSheets({
  edit,
  openSheet,
  onChange,
  children,
}: GradeSheetsProps): ReactElement {
  const { t } = useTranslation();
  const enqueueMutation = useEnqueueMutation();
  const closeSheet = (): void => onChange(null);
  const { label, grade, remarks } = edit.record;

  return (
    <>
      <Sheet isOpen={openSheet === 'details'} onClose={closeSheet} title={edit.studentName}>
        <ListGroup>
          <GradeRow record={edit.record} />
        </ListGroup>
        <GradeHistory record={edit.record} />
        {children}
        <Button
          variant="tinted"
          icon={Pencil}
          label={t('roster.grades.correctTitle')}
          onPress={() => onChange('correct')}
        />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'correct'}
        onClose={closeSheet}
        title={t('roster.grades.correctTitle')}
      >
        <CorrectionForm edit={edit} onSaved={closeSheet} />
        <Button
          variant="danger"
          label={t('roster.grades.delete')}
          onPress={() => onChange('delete')}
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
