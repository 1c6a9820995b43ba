import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { ErrorState } from '@/components/layout/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { PageSkeleton } from '@/components/pdf/PageSkeleton';
import { PdfReader } from '@/components/pdf/PdfReader';
import { getErrorCode } from '@/lib/app-error';
import { useSavedFile } from '@/queries/files/files';
import { useSession } from '@/session/session-context';

type WorkPdfScreenProps = StaticScreenProps<{
  fileKey: string;
  title: string;
  startPageNumber?: number;
  isTemporary?: boolean;
}>;

/** Reads a PDF item from the upload queue's copy, or else from the server's. */
export function WorkPdfScreen({ route }: WorkPdfScreenProps): ReactElement {
  const { title, startPageNumber, ...reference } = route.params;
  const { t } = useTranslation();
  const uploadPath = useStore(
    useSession().uploadQueue.store,
    (uploads) => uploads[reference.fileKey]?.path,
  );
  const savedFile = useSavedFile({ ...reference, variant: 'original' }, !uploadPath);
  const path = uploadPath ?? savedFile.data?.path;
  if (path) return <PdfReader path={path} title={title} startPageNumber={startPageNumber} />;

  return (
    <Screen>
      <ScreenHeader title={title} />
      {savedFile.error && !savedFile.isFetching ? (
        <ScreenScrollView>
          <ErrorState
            title={t('projects.work.pdfErrorTitle')}
            errorCode={getErrorCode(savedFile.error)}
            onRetry={savedFile.refetch}
          />
        </ScreenScrollView>
      ) : (
        <View className="flex-1 bg-muted">
          <PageSkeleton />
        </View>
      )}
    </Screen>
  );
}
