import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradeTile } from '@/components/grades/GradeTile';
import { RowThumbnail } from '@/components/projects/RowThumbnail';
import { ReviewBadges } from '@/components/submissions/ReviewBadges';
import { SyncMark } from '@/components/sync/SyncMark';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { RosterEntry } from '@/services/generated/api';
import { GradeSheets, type GradeSheetName } from '../grades/GradeSheets';
import type { AssessmentEntry } from './assessment-entries';

interface AssessmentRowProps {
  entry: RosterEntry;
  assessment: AssessmentEntry;
}

/** The row opens the submission, if there is one, and the tile opens the grade. */
export function AssessmentRow({
  entry: { courseId, student },
  assessment: { title, submission, record, previousGrade },
}: AssessmentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<GradeSheetName | null>(null);

  return (
    <>
      <ListRow
        title={title}
        subtitle={
          record &&
          joinDetails([
            record.recordedByName,
            previousGrade
              ? t('roster.history.previousGrade', { grade: previousGrade })
              : formatDate(record.recordedAt),
          ])
        }
        leading={
          submission ? (
            <RowThumbnail item={submission.cover} />
          ) : (
            <IconTile icon={GraduationCap} tone="neutral" />
          )
        }
        hasChevron={!record}
        control={
          record && (
            <SpringPressable
              aria-label={t('roster.grades.open', { title, grade: record.grade })}
              className="pr-2"
              onPress={() => setOpenSheet('details')}
            >
              <GradeTile grade={record.grade} />
            </SpringPressable>
          )
        }
        onPress={() =>
          submission
            ? navigation.navigate('Review', { submissionId: submission.id })
            : setOpenSheet('details')
        }
      >
        {submission && (
          <ReviewBadges submission={submission} impliedStatus={record && 'returned'} />
        )}
        {record && <SyncMark recordId={record.id} className="mt-1" />}
      </ListRow>
      {record && (
        <GradeSheets
          edit={{ courseId, studentName: student.fullName, record }}
          openSheet={openSheet}
          onChange={setOpenSheet}
        />
      )}
    </>
  );
}
