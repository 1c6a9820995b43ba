import Search from 'lucide-react-native/icons/search';
import Share2 from 'lucide-react-native/icons/share-2';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PdfHostHandle } from '@/device/pdf-host';
import { useSession } from '@/session/session-context';
import { useTheme } from '@/theme/ThemeProvider';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { FLOATING_BAR_HEIGHT, FloatingBar } from '../ui/FloatingBar';
import { IconButton } from '../ui/IconButton';
import { FindBar } from './FindBar';
import { FindHeader } from './FindHeader';
import { PageScrubber } from './PageScrubber';
import { PageSkeleton } from './PageSkeleton';
import { PdfFailure } from './PdfFailure';
import { usePdfViewer } from './use-pdf-viewer';
import { useSharePdf } from './use-share-pdf';

interface PdfReaderHandle {
  seekTo(pageNumber: number): void;
}

interface PdfReaderProps {
  ref?: Ref<PdfReaderHandle>;
  /** A PDF in the app's storage. */
  path: string;
  /** Also names the copy that another app receives. */
  title: string;
  subtitle?: string;
  startPageNumber?: number;
  /** Opens find with this text, which search has found on the start page. */
  startQuery?: string;
  onPageChange?(pageNumber: number): void;
  /** Precedes the `onPageChange` with which find shows a match. */
  onMatch?(pageNumber: number): void;
  /** Shown between the header and the pages. */
  notice?: ReactNode;
  /** Icon buttons at the end of the page scrubber. */
  barControls?: ReactNode;
}

/** A whole screen that reads a local PDF. */
export function PdfReader({
  ref,
  path,
  title,
  subtitle,
  startPageNumber = 1,
  startQuery,
  onPageChange,
  onMatch,
  notice,
  barControls,
}: PdfReaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // In landscape a floating bar would cover a third of the page, so its controls join the header.
  const isLandscape = width > height;
  const { PdfHost } = useSession().device;
  const hostRef = useRef<PdfHostHandle>(null);
  // Null while find is closed.
  const [findText, setFindText] = useState(startQuery || null);
  const [isStartQuery, setIsStartQuery] = useState(Boolean(startQuery));
  const shareAction = useSharePdf(path, title);
  const viewer = usePdfViewer(hostRef, {
    path,
    startPageNumber,
    query: findText?.trim() ?? '',
    staysOnPage: isStartQuery,
    backgroundColor: colors.muted,
    bottomInset: insets.bottom + (isLandscape ? 0 : FLOATING_BAR_HEIGHT + 24),
    onPageChange,
    onMatch,
  });
  const { document, pageNumber } = viewer;
  const isFinding = findText !== null && document.status !== 'failed';
  useImperativeHandle(ref, () => ({ seekTo: viewer.goToPage }));

  function changeFindText(text: string | null): void {
    setFindText(text);
    setIsStartQuery(false);
  }

  const pageControls =
    document.status === 'open' && (document.pageCount > 1 || barControls) ? (
      <>
        <PageScrubber
          pageNumber={pageNumber}
          pageCount={document.pageCount}
          onGoToPage={viewer.goToPage}
        />
        {barControls}
      </>
    ) : null;

  const headerActions = (
    <>
      <IconButton
        icon={Search}
        label={t('pdf.find.title')}
        isDisabled={document.status === 'failed'}
        onPress={() => changeFindText('')}
      />
      <IconButton
        icon={Share2}
        label={t('pdf.openInAnotherApp')}
        isLoading={shareAction.isPending}
        onPress={shareAction.run}
      />
      {isLandscape && pageControls && (
        <View className="flex-row items-center gap-2" style={{ width: width * 0.42 }}>
          {pageControls}
        </View>
      )}
    </>
  );

  return (
    <Screen>
      {isFinding ? (
        <FindHeader
          text={findText}
          onChangeText={changeFindText}
          onClose={() => changeFindText(null)}
        />
      ) : (
        <ScreenHeader title={title} subtitle={subtitle} actions={headerActions} />
      )}
      {notice ? <View className="px-5 pb-3">{notice}</View> : null}
      {document.status === 'failed' ? (
        <PdfFailure
          reason={document.reason}
          onRetry={viewer.retryOpening}
          onShare={shareAction.run}
        />
      ) : (
        <View className="flex-1 bg-muted">
          <PdfHost key={path} ref={hostRef} onEvent={viewer.handleEvent} />
          {document.status === 'loading' && <PageSkeleton />}
        </View>
      )}
      {document.status === 'open' && isFinding && (
        <FindBar state={viewer.findState} onGoToMatch={viewer.goToMatch} />
      )}
      {!isLandscape && !isFinding && pageControls && (
        <FloatingBar>
          <View className="flex-row items-center gap-2 pl-5 pr-3">{pageControls}</View>
        </FloatingBar>
      )}
    </Screen>
  );
}
