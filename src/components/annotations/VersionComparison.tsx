import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '@/lib/dates';
import { joinDetails } from '@/lib/join-details';
import type { Submission, SubmissionItem } from '@/services/generated/api';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { getWorkLabel } from '../projects/displayed-work';
import { Text } from '../ui/Text';
import { AnnotatedImage } from './AnnotatedImage';
import type { AnnotationProps } from './AnnotationLayer';
import { listAnnotations } from './annotations';

interface VersionComparisonProps extends Omit<AnnotationProps, 'annotations'> {
  /** From left to right. */
  versions: [Submission, Submission];
  onPressItem?(submission: Submission, item: SubmissionItem): void;
}

/** Two versions side by side with their annotations, with one row for each item index. */
export function VersionComparison({
  versions,
  onPressItem,
  ...selectionProps
}: VersionComparisonProps): ReactElement {
  const { t } = useTranslation();
  const rowCount = Math.max(...versions.map(({ items }) => items.length));

  function renderCell(submission: Submission, index: number): ReactElement {
    const { version, items, comments } = submission;
    const item = items[index];
    if (!item) {
      return (
        <View className="flex-1 justify-center rounded-card border border-dashed border-border p-3">
          <Text variant="caption" color="muted-foreground" className="text-center">
            {t('comments.absentItem', { version })}
          </Text>
        </View>
      );
    }
    const versionName = t('comments.version', { version });
    return (
      <AnnotatedImage
        item={item}
        label={joinDetails([versionName, getWorkLabel(item, index)])}
        variant="thumbnail"
        aspectRatio={4 / 5}
        annotations={listAnnotations(comments, item.id)}
        onPress={onPressItem && (() => onPressItem(submission, item))}
        {...selectionProps}
      />
    );
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {versions.map(({ id, version, submittedAt }) => (
          <View key={id} accessible className="flex-1 px-2">
            <Text variant="control" maxFontSizeMultiplier={MAX_FONT_SCALES.cell}>
              {t('comments.version', { version })}
            </Text>
            <Text
              variant="caption"
              color="muted-foreground"
              maxFontSizeMultiplier={MAX_FONT_SCALES.cell}
            >
              {formatDate(submittedAt)}
            </Text>
          </View>
        ))}
      </View>
      {range(rowCount).map((index) => (
        <View key={index} className="flex-row gap-2">
          {versions.map((submission) => (
            <View key={submission.id} className="flex-1">
              {renderCell(submission, index)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
