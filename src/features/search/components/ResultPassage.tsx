import { t } from 'i18next';
import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import { formatPlaybackTime } from '@/lib/format-playback-time';
import { useIsLargeText } from '@/theme/font-scaling';
import { buildPassage } from '../passage';
import type { SearchEntry, SearchTarget } from '../search-index';

interface ResultPassageProps {
  entry: SearchEntry;
  terms: string[];
  className?: string;
}

/** A PDF's page or a cue's time. */
function describeLocation(target: SearchTarget): string | undefined {
  if (target.kind !== 'material') return undefined;
  const { pageNumber, startSeconds } = target;
  if (pageNumber) return t('pdf.pageName', { pageNumber });
  return startSeconds === undefined ? undefined : formatPlaybackTime(startSeconds);
}

export function ResultPassage({ entry, terms, className }: ResultPassageProps): ReactElement {
  const isLargeText = useIsLargeText();
  const location = describeLocation(entry.target);
  return (
    <View
      className={mergeClasses('gap-x-3 gap-y-1.5 px-4 pb-4', !isLargeText && 'flex-row', className)}
    >
      {location ? <Badge label={location} tone="primary" /> : null}
      <Text
        variant="caption"
        color="muted-foreground"
        className={isLargeText ? undefined : 'flex-1'}
      >
        {buildPassage(entry, terms).map(({ text, isMatch }, index) =>
          isMatch ? (
            <NativeText key={index} className="bg-warning-subtle font-bold text-foreground">
              {text}
            </NativeText>
          ) : (
            text
          ),
        )}
      </Text>
    </View>
  );
}
