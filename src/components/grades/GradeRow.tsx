import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { AcademicRecord } from '@/services/generated/api';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { GradeTile } from './GradeTile';

interface GradeRowProps {
  record: AcademicRecord;
  courseTitle?: string;
  isNew?: boolean;
  /** Opens the full remarks. A row that has it shortens them. */
  onPress?(): void;
}

export function GradeRow({ record, courseTitle, isNew, onPress }: GradeRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      title={record.label}
      subtitle={joinDetails([courseTitle, formatDate(record.recordedAt)])}
      leading={<GradeTile grade={record.grade} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    >
      {record.remarks ? (
        <Text
          variant="control"
          numberOfLines={onPress ? 3 : undefined}
          className="mt-1 font-normal"
        >
          {record.remarks}
        </Text>
      ) : null}
      {isNew && (
        <Badge
          tone="primary"
          icon={Sparkles}
          label={t('dashboard.unseen.grade')}
          className="mt-1.5"
        />
      )}
    </ListRow>
  );
}
