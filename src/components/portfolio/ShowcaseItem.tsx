import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { isPdfItem, type DisplayedWork } from '../projects/displayed-work';
import { WorkImage } from '../projects/WorkImage';
import { Badge } from '../ui/Badge';
import { Text } from '../ui/Text';
import { calculateFrameRatio } from './showcase-rows';

interface ShowcaseItemProps {
  item: DisplayedWork;
  label: string;
  projectTitle?: string;
  isTemporary?: boolean;
  onPress(): void;
}

/** An uncropped piece with its caption. */
export function ShowcaseItem({
  item,
  label,
  projectTitle,
  isTemporary,
  onPress,
}: ShowcaseItemProps): ReactElement {
  const { t } = useTranslation();
  const aspectRatio = calculateFrameRatio(item);

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="gap-2 active:opacity-80"
      // Widths in proportion to the ratios give a row one height. Factors that sum to less than 1
      // would not fill the row.
      style={{ flex: aspectRatio * 100 }}
    >
      <View
        className="overflow-hidden rounded-thumbnail border border-border"
        style={{ aspectRatio }}
      >
        <WorkImage item={item} variant="original" contentFit="contain" isTemporary={isTemporary} />
        {isPdfItem(item) && (
          <Badge label={t('projects.work.pdf')} className="absolute bottom-2 right-2" />
        )}
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-1">
        {item.caption ? (
          <Text variant="control" numberOfLines={6} className="shrink">
            {item.caption}
          </Text>
        ) : null}
        {projectTitle ? (
          <Text variant="caption" color="muted-foreground" numberOfLines={1} className="shrink">
            {projectTitle}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
