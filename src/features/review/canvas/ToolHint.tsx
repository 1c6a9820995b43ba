import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';
import { useRecentComments } from '../comments/use-recent-comments';
import type { Tool } from '../use-review-state';

/** Explains `tool` over the image, until the user has written a comment on this phone. */
export function ToolHint({ tool }: { tool: Tool }): ReactElement | null {
  const { t } = useTranslation();
  if (useRecentComments().bodies.length > 0) return null;
  return (
    <View className="pointer-events-none absolute bottom-4 self-center rounded-tile bg-foreground px-3 py-1.5">
      <Text
        variant="badge"
        color="background"
        maxFontSizeMultiplier={MAX_FONT_SCALES.tight}
        className="text-center"
      >
        {t(`review.tools.hints.${tool}`)}
      </Text>
    </View>
  );
}
