import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/join-details';
import type { PortfolioSection } from '@/services/generated/api';
import { MAX_FONT_SCALES } from '@/theme/font-scaling';

interface PickWorkButtonProps {
  /** The section that receives the selected items. */
  section: PortfolioSection | null;
  variant: 'tile' | 'icon';
}

export function PickWorkButton({ section, variant }: PickWorkButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = joinDetails([t('portfolio.pickWork'), section?.title]);
  const openPicker = (): void =>
    navigation.navigate('PortfolioPicker', { sectionId: section?.id ?? null });

  if (variant === 'icon')
    return <IconButton variant="tinted" icon={Plus} label={label} onPress={openPicker} />;
  return (
    <SpringPressable
      aria-label={label}
      onPress={openPicker}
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
