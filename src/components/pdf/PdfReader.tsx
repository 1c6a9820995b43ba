import Ellipsis from 'lucide-react-native/icons/ellipsis';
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
import type { PdfSelection } from '@/device/pdf-protocol';
import { useSession } from '@/session/session-context';
import { useTheme } from '@/theme/ThemeProvider';
import { Screen } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { FLOATING_BAR_HEIGHT, FloatingBar } from '../ui/FloatingBar';
import { IconButton } from '../ui/IconButton';
import { ContentsButton } from './ContentsButton';
import { FindBar } from './FindBar';
import { FindHeader } from './FindHeader';
import { PageScrubber } from './PageScrubber';
import { PAGE_SHORTCUT_HEIGHT, PageShortcut } from './PageShortcut';
import { PageSkeleton } from './PageSkeleton';
import { PdfFailure } from './PdfFailure';
import { usePdfViewer, type PdfDocumentOptions } from './use-pdf-viewer';
import { useSharePdf } from './use-share-pdf';

interface PdfReaderHandle {
  seekTo(pageNumber: number): void;
}

interface PdfReaderProps extends PdfDocumentOptions {
  ref?: Ref<PdfReaderHandle>;
  /** Also names the copy that another app receives. */
  title: string;
  /** Shown outside the PDF's bookmarked sections. */
  subtitle?: string;
  /** Opens find with this text, which search has found on the start page. */
  startQuery?: string;
  /** Shown between the header and the pages. */
  notice?: ReactNode;
  /** Icon buttons at the end of the page scrubber. */
  barControls?: ReactNode;
  menuActions?: SheetAction[];
  /** Leaves the PDF. It is in the menu, and on the last page. */
  exitAction?: SheetAction;
  /** Precedes the `onPageChange` of the slider or of Go to page. */
  onJump?(pageNumber: number): void;
  /** Replaces the bottom controls while text is selected. */
  renderSelectionBar?(selection: PdfSelection, clearSelection: () => void): ReactNode;
}

/** A whole screen that reads a local PDF. */
export function PdfReader({
  ref,
  title,
  subtitle,
  startQuery,
  notice,
  barControls,
  menuActions = [],
  exitAction,
  onJump,
  renderSelectionBar,
  ...documentOptions
}: PdfReaderProps): ReactElement {
  const { path } = documentOptions;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // In landscape a floating bar would cover a third of the page, so its controls join the header.
  const isLandscape = width > height;
  const shortcutBottom = Math.max(insets.bottom, 18) + (isLandscape ? 0 : FLOATING_BAR_HEIGHT + 6);
  const { PdfHost } = useSession().device;
  const hostRef = useRef<PdfHostHandle>(null);
  // Null while find is closed.
  const [findText, setFindText] = useState(startQuery || null);
  const [isStartQuery, setIsStartQuery] = useState(Boolean(startQuery));
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const shareAction = useSharePdf(path, title);
  const viewer = usePdfViewer(hostRef, {
    ...documentOptions,
    query: findText?.trim() ?? '',
    staysOnPage: isStartQuery,
    backgroundColor: colors.muted,
    bottomInset: shortcutBottom + PAGE_SHORTCUT_HEIGHT,
  });
  const { document, outline, selection } = viewer;
  const isFinding = findText !== null && document.status !== 'failed';
  const selectionBar = selection && renderSelectionBar?.(selection, viewer.clearSelection);
  const hasFloatingControls = !isFinding && !selectionBar;
  useImperativeHandle(ref, () => ({ seekTo: viewer.goToPage }));

  function changeFindText(text: string | null): void {
    setFindText(text);
    setIsStartQuery(false);
  }

  function jumpToPage(pageNumber: number): void {
    onJump?.(pageNumber);
    viewer.goToPage(pageNumber);
  }

  const pageControls =
    document.status === 'open' && (document.pageCount > 1 || barControls) ? (
      <>
        <PageScrubber
          pageNumber={viewer.pageNumber}
          pageCount={document.pageCount}
          pageLabels={outline.pageLabels}
          onGoToPage={jumpToPage}
        />
        {document.pageCount > 1 && (
          <ContentsButton viewer={viewer} pageCount={document.pageCount} />
        )}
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
        icon={Ellipsis}
        label={t('common.moreOptions')}
        isLoading={shareAction.isPending}
        onPress={() => setIsMenuOpen(true)}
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
        <ScreenHeader
          title={title}
          subtitle={outline.sections[viewer.sectionIndex]?.title || subtitle}
          actions={headerActions}
        />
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
      {hasFloatingControls && (
        <PageShortcut viewer={viewer} exitAction={exitAction} bottom={shortcutBottom} />
      )}
      {hasFloatingControls && !isLandscape && pageControls && (
        <FloatingBar>
          <View className="flex-row items-center gap-2 pl-5 pr-3">{pageControls}</View>
        </FloatingBar>
      )}
      {/* Covers the pages, because resizing them would move the text under the finger. */}
      {selectionBar ? (
        <View className="absolute bottom-0" style={{ left: insets.left, right: insets.right }}>
          {selectionBar}
        </View>
      ) : null}
      <ActionSheet
        title={t('common.moreOptions')}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          ...menuActions,
          { label: t('pdf.openInAnotherApp'), icon: Share2, onPress: shareAction.run },
          ...(exitAction ? [exitAction] : []),
        ]}
      />
    </Screen>
  );
}
