import { useNavigation } from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/layout/EmptyState';
import { ArtworkFan } from '@/components/ui/ArtworkFan';
import { useIsShortWindow } from '@/hooks/use-window-size';
import { PORTFOLIO_LIMITS } from '@server/features/portfolio/portfolio.rules';
import { useSelectableProjects } from '../hooks/use-selectable-projects';
import { AddProjectButton } from './AddProjectButton';

/** Leads to the picker, or to the projects when they hold nothing to pick. */
export function NoWorkState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const hasWork = Boolean(useSelectableProjects().data?.length);

  const nextStep = hasWork
    ? {
        description: t('portfolio.emptyDescription', { count: PORTFOLIO_LIMITS.itemCount.max }),
        action: {
          icon: Plus,
          label: t('portfolio.pickWork'),
          onPress: () => navigation.navigate('PortfolioPicker', { sectionId: null }),
        },
      }
    : {
        description: t('portfolio.noWorkDescription'),
        action: {
          icon: Palette,
          label: t('portfolio.openProjects'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true }),
        },
      };

  return (
    <>
      <EmptyState
        illustration={!isShortWindow && <ArtworkFan set="welcome" cardWidth={104} />}
        title={t('portfolio.emptyTitle')}
        {...nextStep}
      />
      <AddProjectButton size="small" className="self-center" />
    </>
  );
}
