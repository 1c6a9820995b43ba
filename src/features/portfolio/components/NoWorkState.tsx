import { useNavigation } from '@react-navigation/native';
import Palette from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ArtworkFan } from '@/components/ui/ArtworkFan';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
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

  return (
    <Message
      illustration={!isShortWindow && <ArtworkFan set="welcome" cardWidth={104} />}
      title={t('portfolio.emptyTitle')}
      description={
        hasWork
          ? t('portfolio.emptyDescription', { count: PORTFOLIO_LIMITS.itemCount.max })
          : t('portfolio.noWorkDescription')
      }
      className="grow justify-center px-3 py-4"
    >
      {hasWork ? (
        <View className="min-w-48 gap-3">
          <Button
            icon={Plus}
            label={t('portfolio.pickWork')}
            onPress={() => navigation.navigate('PortfolioPicker', { sectionId: null })}
          />
          <AddProjectButton />
        </View>
      ) : (
        <Button
          icon={Palette}
          label={t('portfolio.openProjects')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true })}
        />
      )}
    </Message>
  );
}
