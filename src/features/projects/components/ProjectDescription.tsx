import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

const COLLAPSED_LINE_COUNT = 4;
/** More characters than `COLLAPSED_LINE_COUNT` lines hold on a large phone. */
const MAX_SHORT_LENGTH = 240;

/** Only a text that has the button is truncated, so all of it is reachable at any text size. */
export function ProjectDescription({ description }: { description: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    description.length > MAX_SHORT_LENGTH || description.split('\n').length > COLLAPSED_LINE_COUNT;

  return (
    <View>
      <Text
        color="muted-foreground"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {description}
      </Text>
      {isLong && (
        <TextButton
          label={t(isExpanded ? 'projects.showLess' : 'projects.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          className="self-start"
        />
      )}
    </View>
  );
}
