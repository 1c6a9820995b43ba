import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MaterialDownloadProgress } from '@/components/downloads/MaterialDownloadProgress';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { PdfReader } from '@/components/pdf/PdfReader';
import { IconButton } from '@/components/ui/IconButton';
import { useMaterialFile } from '@/queries/downloads/downloads';
import { NextBar } from '../components/NextBar';
import type { MaterialViewProps } from '../material-view';
import { NotesButton } from '../notes/NotesButton';
import { OutdatedCopyNotice } from './OutdatedCopyNotice';

export function PdfMaterial({
  ref,
  module,
  material,
  startPosition,
  startQuery,
  noteTarget,
  onPositionChange,
  onLookup,
  onNext,
}: MaterialViewProps): ReactElement {
  const { t } = useTranslation();
  const file = useMaterialFile(module.courseId, material);
  const { path, startDownload } = file;
  useEffect(startDownload, [startDownload]);

  if (!path) {
    return (
      <Screen>
        <ScreenHeader title={material.title} subtitle={module.title} />
        <ScrollView contentContainerClassName="grow px-5">
          <MaterialDownloadProgress courseId={module.courseId} material={material} />
        </ScrollView>
        <NextBar module={module} material={material} onNext={onNext} />
      </Screen>
    );
  }

  return (
    <PdfReader
      ref={ref}
      path={path}
      title={material.title}
      subtitle={t('pdf.savedOnPhone')}
      startPageNumber={startPosition}
      startQuery={startQuery}
      onPageChange={onPositionChange}
      onMatch={onLookup}
      notice={file.isOutdated && <OutdatedCopyNotice file={file} />}
      barControls={
        <>
          {noteTarget && <NotesButton target={noteTarget} />}
          <IconButton
            variant="primary"
            icon={ChevronRight}
            label={t('common.next')}
            onPress={onNext}
          />
        </>
      }
    />
  );
}
