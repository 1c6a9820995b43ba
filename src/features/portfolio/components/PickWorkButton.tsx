import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '@/components/projects/ActionTile';
import { IconButton } from '@/components/ui/IconButton';
import { joinDetails } from '@/lib/join-details';
import type { PortfolioSection } from '@/services/generated/api';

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
    <ActionTile
      icon={Plus}
      label={t('portfolio.pickWork')}
      accessibilityLabel={label}
      onPress={openPicker}
    />
  );
}
