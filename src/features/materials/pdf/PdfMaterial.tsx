import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MaterialDownloadProgress } from '@/components/downloads/MaterialDownloadProgress';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { PdfReader } from '@/components/pdf/PdfReader';
import { QuestionsSheet } from '@/components/questions/QuestionsSheet';
import { useMaterialFile } from '@/queries/downloads/downloads';
import { NextBar } from '../components/NextBar';
import { OutdatedCopyNotice } from '../components/OutdatedCopyNotice';
import { findNextMaterial, type MaterialViewProps } from '../material-view';
import { NotesButton } from '../notes/NotesButton';
import { PassageSheets } from '../passages/PassageSheets';
import { usePassageActions } from '../passages/use-passage-actions';
import { SelectionBar } from './SelectionBar';
import { usePdfHighlights } from './use-pdf-highlights';

export function PdfMaterial({
  ref,
  module,
  material,
  startPosition,
  startQuery,
  noteTarget,
  onPositionChange,
  onLookup,
  onJump,
  onNext,
}: MaterialViewProps): ReactElement {
  const { t } = useTranslation();
  const file = useMaterialFile(module.courseId, material);
  const { path, fileKey, startDownload } = file;
  const passageActions = usePassageActions(noteTarget);
  const highlightProps = usePdfHighlights(material.id, fileKey, (note) =>
    passageActions.setNoteMenu({ note, mode: 'actions' }),
  );
  const [isQuestionListOpen, setIsQuestionListOpen] = useState(false);
  const nextMaterial = findNextMaterial(module, material);
  useEffect(startDownload, [startDownload]);

  if (!path || !fileKey) {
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
    <>
      <PdfReader
        ref={ref}
        path={path}
        title={material.title}
        subtitle={t('pdf.savedOnPhone')}
        startPageNumber={startPosition}
        startQuery={startQuery}
        onPageChange={onPositionChange}
        onLookup={onLookup}
        onJump={onJump}
        {...highlightProps}
        notice={file.isOutdated && <OutdatedCopyNotice file={file} />}
        barControls={noteTarget && <NotesButton target={noteTarget} />}
        menuActions={[
          {
            label: t('questions.title'),
            icon: MessageCircle,
            onPress: () => setIsQuestionListOpen(true),
          },
        ]}
        exitAction={{
          label: nextMaterial
            ? t('pdf.nextMaterial', { title: nextMaterial.title })
            : t('materials.backToModule'),
          icon: LogOut,
          onPress: onNext,
        }}
        renderSelectionBar={(selection, clearSelection) =>
          noteTarget && (
            <SelectionBar
              selection={selection}
              fileKey={fileKey}
              actions={passageActions}
              onClearSelection={clearSelection}
            />
          )
        }
      />
      <QuestionsSheet
        source={{ courseId: module.courseId, material }}
        getPosition={() => noteTarget?.positionStore.getState().position ?? 1}
        isOpen={isQuestionListOpen}
        onClose={() => setIsQuestionListOpen(false)}
      />
      {noteTarget && <PassageSheets target={noteTarget} actions={passageActions} />}
    </>
  );
}
