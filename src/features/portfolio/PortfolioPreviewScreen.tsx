import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { PortfolioShowcase } from '@/components/portfolio/PortfolioShowcase';
import { IconButton } from '@/components/ui/IconButton';
import { usePortfolio } from '@/queries/portfolio/portfolio';
import { useProfile } from '@/queries/profile/profile';
import { useProjects } from '@/queries/projects/projects';
import type { Portfolio } from '@/services/generated/api';
import { ExportSheet } from './components/ExportSheet';
import { usePortfolioExport } from './hooks/use-portfolio-export';

function ExportButton({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { t } = useTranslation();
  const pdfExport = usePortfolioExport(portfolio);

  return (
    <>
      <IconButton
        icon={FileDown}
        label={t('portfolio.export.action')}
        onPress={pdfExport.startExport}
      />
      <ExportSheet {...pdfExport} />
    </>
  );
}

export function PortfolioPreviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePortfolio();
  const owner = useProfile().data;
  const projects = useProjects().data;

  return (
    <Screen>
      <ScreenHeader actions={query.data && <ExportButton portfolio={query.data} />} />
      <PortfolioShowcase
        query={query}
        owner={owner}
        errorTitle={t('portfolio.errorTitle')}
        getProjectTitle={({ projectId }) => projects?.find(({ id }) => id === projectId)?.title}
        onPressItem={({ id }) => navigation.navigate('PortfolioItem', { itemId: id })}
      />
    </Screen>
  );
}
