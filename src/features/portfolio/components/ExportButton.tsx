import FileDown from 'lucide-react-native/icons/file-down';
import Mail from 'lucide-react-native/icons/mail';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { joinDetails } from '@/lib/join-details';
import type { Portfolio } from '@/services/generated/api';
import type { ExportQuality } from '@server/features/portfolio/portfolio.rules';
import { describeExportSize } from '../export-size';
import { useOwnLayout } from '../hooks/use-own-layout';
import { usePortfolioExport } from '../hooks/use-portfolio-export';
import { ExportFailure } from './ExportFailure';
import { ExportProgress } from './ExportProgress';

const QUALITY_OPTIONS = [
  { quality: 'email', icon: Mail },
  { quality: 'print', icon: Printer },
] as const;

interface QualityListProps {
  portfolio: Portfolio;
  onSelect(quality: ExportQuality): void;
}

function QualityList({ portfolio, onSelect }: QualityListProps): ReactElement {
  const { t } = useTranslation();
  const layout = useOwnLayout(portfolio);
  return (
    <ListGroup>
      {QUALITY_OPTIONS.map(({ quality, icon }) => (
        <ListRow
          key={quality}
          title={t(`portfolio.export.${quality}.title`)}
          subtitle={joinDetails([
            t(`portfolio.export.${quality}.description`),
            describeExportSize(layout, quality),
          ])}
          leading={<IconTile icon={icon} tone="primary" />}
          onPress={() => onSelect(quality)}
        />
      ))}
    </ListGroup>
  );
}

/** Opens a sheet that asks for the quality, and then shows the export's progress or failure. */
export function ExportButton({
  portfolio,
  variant,
}: { portfolio: Portfolio } & Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { state, startExport, cancelExport } = usePortfolioExport(portfolio, () =>
    setIsOpen(false),
  );

  function closeSheet(): void {
    cancelExport();
    setIsOpen(false);
  }

  return (
    <>
      <Button
        variant={variant}
        icon={FileDown}
        label={t('portfolio.export.action')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen || state !== null}
        onClose={closeSheet}
        title={t('portfolio.export.action')}
        isTitleHidden={state !== null}
      >
        {state ? (
          <>
            <View aria-live="polite" className="gap-3">
              {state.failure ? (
                <ExportFailure portfolio={portfolio} stage={state.stage} failure={state.failure} />
              ) : (
                <ExportProgress portfolio={portfolio} state={state} />
              )}
            </View>
            <View className="gap-3">
              {state.failure?.unprintableTexts.length === 0 && (
                <Button label={t('common.retry')} onPress={() => startExport(state.quality)} />
              )}
              <Button
                variant="outline"
                label={t(state.failure ? 'common.close' : 'common.cancel')}
                onPress={closeSheet}
              />
            </View>
          </>
        ) : (
          <QualityList portfolio={portfolio} onSelect={startExport} />
        )}
      </Sheet>
    </>
  );
}
