import { useNavigation } from '@react-navigation/native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { PortfolioPages } from '@/components/portfolio/PortfolioPages';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { joinDetails } from '@/lib/join-details';
import { usePortfolio } from '@/queries/portfolio/portfolio';
import type { Portfolio } from '@/services/generated/api';
import { useIsLargeText } from '@/theme/font-scaling';
import { PORTFOLIO_THEMES } from '@server/features/portfolio/portfolio.rules';
import { DesignButton } from './components/DesignButton';
import { ExportButton } from './components/ExportButton';
import { PortfolioLoader } from './components/PortfolioLoader';
import { describeExportSize } from './export-size';
import { useOwnLayout } from './hooks/use-own-layout';
import { usePortfolioEdits } from './hooks/use-portfolio-edits';

function PagesPreview({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePortfolio();
  const layout = useOwnLayout(portfolio);
  const { updateDesign } = usePortfolioEdits(portfolio);
  const [hasTranscripts, setHasTranscripts] = useState(useIsLargeText());

  return (
    <Screen>
      <ScreenHeader
        title={t('portfolio.pages.title')}
        subtitle={joinDetails([
          t('portfolio.pages.count', { count: layout.pages.length }),
          describeExportSize(layout, 'email'),
        ])}
        actions={
          <>
            <IconButton
              icon={hasTranscripts ? LayoutGrid : ALargeSmall}
              label={t(
                hasTranscripts ? 'portfolio.pages.showOverview' : 'portfolio.pages.showText',
              )}
              onPress={() => setHasTranscripts(!hasTranscripts)}
            />
            <DesignButton portfolio={portfolio} />
          </>
        }
      />
      <PortfolioPages
        query={query}
        layout={layout}
        errorTitle={t('portfolio.errorTitle')}
        hasTranscripts={hasTranscripts}
        header={
          <ChipGroup
            label={t('portfolio.design.theme')}
            options={PORTFOLIO_THEMES.map((value) => ({
              value,
              label: t(`portfolio.themes.${value}`),
            }))}
            value={portfolio.theme}
            onChange={(theme) => updateDesign({ theme })}
          />
        }
        onPressImage={(itemId) => navigation.navigate('PortfolioItem', { itemId })}
      />
      <BottomBar>
        <ExportButton portfolio={portfolio} variant="primary" />
      </BottomBar>
    </Screen>
  );
}

export function PortfolioPreviewScreen(): ReactElement {
  return <PortfolioLoader>{(portfolio) => <PagesPreview portfolio={portfolio} />}</PortfolioLoader>;
}
