import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Message } from '@/components/ui/Message';
import { Notice } from '@/components/ui/Notice';
import { describeError } from '@/lib/error-messages';
import { useUpload } from '@/queries/files/uploads';
import type { Portfolio, WorkItem } from '@/services/generated/api';
import type { ExportState } from '../hooks/use-portfolio-export';

interface ExportFailureProps extends Required<Pick<ExportState, 'stage' | 'failure'>> {
  portfolio: Portfolio;
}

function FailedUploadNotice({
  item,
  index,
}: {
  item: WorkItem;
  index: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const upload = useUpload(item.fileKey);
  if (upload?.status !== 'failed') return null;
  const message = t('portfolio.export.uploadFailed', {
    position: index + 1,
    name: item.caption ?? upload.name,
  });
  return <Notice tone="warning" message={message} />;
}

export function ExportFailure({
  portfolio: { items, itemIds },
  stage,
  failure: { error, unprintableTexts },
}: ExportFailureProps): ReactElement {
  const { t } = useTranslation();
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
      {items.map((item, index) => (
        <FailedUploadNotice key={item.id} item={item} index={index} />
      ))}
      {unprintableTexts.map(({ field, itemIndex = 0, characters }) => (
        <Notice
          key={`${field}/${itemIndex}`}
          tone="warning"
          message={t(`portfolio.export.unprintable.${field}`, {
            characters,
            position: items.findIndex(({ id }) => id === itemIds[itemIndex]) + 1,
          })}
        />
      ))}
    </>
  );
}
