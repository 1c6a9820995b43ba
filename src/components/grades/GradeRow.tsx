import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { AcademicRecord } from '@/services/generated/api';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { GradeTile } from './GradeTile';

interface GradeRowProps {
  record: Pick<AcademicRecord, 'label' | 'grade' | 'remarks' | 'recordedAt' | 'recordedByName'>;
  courseTitle?: string;
  isNew?: boolean;
  /** Opens the full remarks. A row that has it shortens them. */
  onPress?(): void;
}

export function GradeRow({ record, courseTitle, isNew, onPress }: GradeRowProps): ReactElement {
  const { t } = useTranslation();
  const maxLineCount = onPress ? 2 : undefined;

  const content = (
    <>
      <View className="flex-row items-center gap-3">
        <GradeTile grade={record.grade} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="label" numberOfLines={maxLineCount} className="shrink">
              {record.label}
            </Text>
            {isNew && <Badge tone="primary" icon={Sparkles} label={t('dashboard.unseen.grade')} />}
          </View>
          <Text variant="caption" color="muted-foreground" numberOfLines={maxLineCount}>
            {joinDetails([formatDate(record.recordedAt), record.recordedByName, courseTitle])}
          </Text>
        </View>
        {onPress && <Icon icon={ChevronRight} size={18} color="muted-foreground" />}
      </View>
      {record.remarks ? (
        <View className="rounded-tile bg-muted px-3.5 py-3">
          <Text variant="control" numberOfLines={maxLineCount} className="font-normal">
            {record.remarks}
          </Text>
        </View>
      ) : null}
    </>
  );

  return onPress ? (
    <Pressable role="button" onPress={() => onPress()} className="gap-3 p-4 active:opacity-60">
      {content}
    </Pressable>
  ) : (
    <View className="gap-3 p-4">{content}</View>
  );
}
