import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ErrorState } from '@/components/layout/ErrorState';
import { PageSkeleton } from '@/components/pdf/PageSkeleton';
import { getWorkLabel } from '@/components/projects/displayed-work';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { getErrorCode } from '@/lib/app-error';
import { useSavedFile } from '@/queries/files/files';
import { CanvasFrame, type CanvasProps } from './CanvasFrame';
import { PdfPages } from './PdfPages';

/** Give each item its own `key`. */
export function PdfCanvas({ submission, state }: CanvasProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { item, itemIndex, selectedId, draft } = state;
  const { id: itemId, fileKey, pageCount } = item;
  const title = getWorkLabel(item, itemIndex);
  const file = useSavedFile({ fileKey, variant: 'original' });
  const [pageNumber, setPageNumber] = useState(1);

  function renderDocument(): ReactElement {
    if (file.data) {
      return (
        <PdfPages
          path={file.data.path}
          title={title}
          selectedComment={submission.comments.find(({ id }) => id === selectedId)}
          onPageChange={setPageNumber}
        />
      );
    }
    if (!file.error || file.isFetching) return <PageSkeleton />;
    return (
      <ScrollView contentContainerClassName="p-5">
        <ErrorState
          title={t('projects.work.pdfErrorTitle')}
          errorCode={getErrorCode(file.error)}
          onRetry={file.refetch}
        />
      </ScrollView>
    );
  }

  const tools = (
    <>
      <IconButton
        variant="primary"
        icon={MessageCirclePlus}
        label={t('review.comments.addOnPage', { pageNumber })}
        isDisabled={draft.isOpen}
        // The server accepts no page number for a PDF whose pages it could not count.
        onPress={() => draft.updateAnchor({ itemId, pageNumber: pageCount ? pageNumber : null })}
      />
      <Text variant="badge" allowFontScaling={false} className="w-11 py-1.5 text-center">
        {pageCount ? t('pdf.shortPagePosition', { pageNumber, pageCount }) : pageNumber}
      </Text>
      <IconButton
        variant="plain"
        icon={Maximize2}
        label={t('projects.work.openPdf')}
        onPress={() => navigation.navigate('WorkPdf', { fileKey, title })}
      />
    </>
  );

  return (
    <CanvasFrame submission={submission} state={state} tools={tools}>
      {renderDocument()}
    </CanvasFrame>
  );
}
