import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { PageSkeleton } from '@/components/pdf/PageSkeleton';
import { PdfFailure } from '@/components/pdf/PdfFailure';
import { usePdfViewer } from '@/components/pdf/use-pdf-viewer';
import { useSharePdf } from '@/components/pdf/use-share-pdf';
import type { PdfHostHandle } from '@/device/pdf-host';
import type { Comment } from '@/services/generated/api';
import { useSession } from '@/session/session-context';
import { useTheme } from '@/theme/ThemeProvider';

interface PdfPagesProps {
  path: string;
  title: string;
  /** Selecting a comment scrolls to its page. */
  selectedComment?: Comment;
  onPageChange(pageNumber: number): void;
}

export function PdfPages({
  path,
  title,
  selectedComment,
  onPageChange,
}: PdfPagesProps): ReactElement {
  const { colors } = useTheme();
  const { PdfHost } = useSession().device;
  const hostRef = useRef<PdfHostHandle>(null);
  const shareAction = useSharePdf(path, title);
  const { document, goToPage, retryOpening, handleEvent } = usePdfViewer(hostRef, {
    path,
    startPageNumber: 1,
    query: '',
    staysOnPage: false,
    backgroundColor: colors.muted,
    bottomInset: 0,
    onPageChange,
  });

  const onSelectComment = useEffectEvent(() => {
    if (!selectedComment?.pageNumber) return;
    goToPage(selectedComment.pageNumber);
    onPageChange(selectedComment.pageNumber);
  });
  useEffect(() => onSelectComment(), [selectedComment?.id]);

  if (document.status === 'failed')
    return <PdfFailure reason={document.reason} onRetry={retryOpening} onShare={shareAction.run} />;
  return (
    <View className="flex-1">
      <PdfHost ref={hostRef} onEvent={handleEvent} />
      {document.status === 'loading' && <PageSkeleton />}
    </View>
  );
}
