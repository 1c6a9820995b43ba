import type { ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/lib/class-names';
import { describeNoteAnchor } from '@/domain/note-anchor';
import { useIsLargeText } from '@/theme/font-scaling';
import { buildPassage } from '../passage';
import type { SearchEntry, SearchTarget } from '../search-index';

interface ResultPassageProps {
  entry: SearchEntry;
  terms: string[];
  className?: string;
}

/** A PDF's page or a cue's time. */
function describeLocation(target: SearchTarget): string | null {
  if (target.kind !== 'material') return null;
  const { pageNumber = null, startSeconds = null } = target;
  return describeNoteAnchor({ pageNumber, timeSeconds: startSeconds, textFraction: null });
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
