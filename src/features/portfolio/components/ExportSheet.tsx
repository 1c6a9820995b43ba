import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Message } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { describeError } from '@/lib/error-messages';
import type { ExportState, PortfolioExport } from '../hooks/use-portfolio-export';

function ExportStatus({ stage, failure }: ExportState): ReactElement {
  const { t } = useTranslation();

  if (!failure) {
    return (
      <Message
        icon={FileDown}
        title={t(`portfolio.export.${stage}.title`)}
        description={t(`portfolio.export.${stage}.description`)}
      >
        <Spinner />
      </Message>
    );
  }
  const { error, unprintableTexts } = failure;
  return (
    <>
      <Message
        icon={FileX}
        tone="danger"
        title={t(`portfolio.export.${stage}.errorTitle`)}
        description={
          unprintableTexts.length > 0
            ? t('portfolio.export.unprintableDescription')
            : describeError(error)
        }
      />
      {unprintableTexts.map(({ field, itemIndex = 0, characters }) => (
        <Notice
          key={`${field}/${itemIndex}`}
          tone="warning"
          message={t(`portfolio.export.unprintable.${field}`, {
            characters,
            position: itemIndex + 1,
          })}
        />
      ))}
    </>
  );
}

/** Shows the progress of an export, or the cause of its failure. */
export function ExportSheet({ state, startExport, cancelExport }: PortfolioExport): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={state !== null}
      onClose={cancelExport}
      title={t('portfolio.export.action')}
      isTitleHidden
    >
      <View aria-live="polite" className="gap-3">
        {state && <ExportStatus {...state} />}
      </View>
      <View className="gap-3">
        {state?.failure?.unprintableTexts.length === 0 && (
          <Button label={t('common.retry')} onPress={startExport} />
        )}
        <Button
          variant="outline"
          label={t(state?.failure ? 'common.close' : 'common.cancel')}
          onPress={cancelExport}
        />
      </View>
    </Sheet>
  );
}
