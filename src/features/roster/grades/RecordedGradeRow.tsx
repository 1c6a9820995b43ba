import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradeTile } from '@/components/grades/GradeTile';
import { SyncMark } from '@/components/sync/SyncMark';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { GradeEdit } from '../queries/grades.mutations';
import { GradeSheets, type GradeSheetName } from './GradeSheets';

export function RecordedGradeRow({ edit }: { edit: GradeEdit }): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<GradeSheetName | null>(null);
  const { id, label, grade, remarks, recordedAt, recordedByName } = edit.record;

  return (
    <>
      <ListRow
        title={label}
        subtitle={joinDetails([formatDate(recordedAt), recordedByName, remarks])}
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
      <GradeSheets edit={edit} openSheet={openSheet} onChange={setOpenSheet} />
    </>
  );
}
