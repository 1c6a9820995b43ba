import { clamp } from 'es-toolkit/math/clamp';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Message } from '@/components/ui/Message';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';
import type { Portfolio } from '@/services/generated/api';
import { estimateExportBytes } from '@server/features/portfolio/export/export-size.rules';
import { useOwnLayout } from '../hooks/use-own-layout';
import type { ExportState } from '../hooks/use-portfolio-export';

const MIN_PERCENT = 3;
/** The response has no Content-Length, and the PDF can be larger than its estimate. */
const MAX_PERCENT = 95;

interface ExportProgressProps {
  portfolio: Portfolio;
  state: ExportState;
}

export function ExportProgress({
  portfolio,
  state: { stage, quality, receivedBytes },
}: ExportProgressProps): ReactElement {
  const { t } = useTranslation();
  const estimatedBytes = Math.max(1, estimateExportBytes(useOwnLayout(portfolio), quality));
  const percent = clamp(
    Math.ceil((receivedBytes * 100) / estimatedBytes),
    MIN_PERCENT,
    MAX_PERCENT,
  );
  const title = t(`portfolio.export.${stage}.title`);

  return (
    <Message icon={FileDown} title={title} description={t(`portfolio.export.${stage}.description`)}>
      {stage === 'syncing' ? (
        <Spinner />
      ) : (
        <ProgressBar label={title} percent={percent} className="my-2 self-stretch" />
      )}
    </Message>
  );
}
