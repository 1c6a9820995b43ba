import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import type { PortfolioSection } from '@/services/generated/api';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';

/** Opens the picker, which adds work to `section`. */
export function PickWorkTile({ section }: { section: PortfolioSection | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <SpringPressable
      aria-label={joinDetails([t('portfolio.pickWork'), section?.title])}
      onPress={() => navigation.navigate('PortfolioPicker', { sectionId: section?.id ?? null })}
      surfaceClassName="aspect-[4/5] items-center justify-center gap-1.5 rounded-thumbnail bg-primary-subtle p-1"
    >
      <Icon icon={Plus} size={24} color="primary" />
      <Text
        variant="control"
        color="primary"
        maxFontSizeMultiplier={MAX_FONT_SCALES.tight}
        className="text-center"
      >
        {t('portfolio.pickWork')}
      </Text>
    </SpringPressable>
  );
}
