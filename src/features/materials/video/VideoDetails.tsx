import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { compact } from 'es-toolkit/array/compact';
import type { MaterialDownloadProps } from '@/components/downloads/download-props';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { MaterialQuestionList } from '@/components/questions/MaterialQuestionList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useMaterialFile } from '@/queries/downloads/downloads';
import { useFontScale } from '@/theme/font-scaling';
import { Transcript } from '../captions/Transcript';
import { ChapterList } from '../chapters/ChapterList';
import type { ChapterPlayback } from '../chapters/use-chapter-playback';
import { OutdatedCopyNotice } from '../components/OutdatedCopyNotice';
import type { NoteTarget } from '../material-view';
import { MaterialNoteList } from '../notes/MaterialNoteList';
import { PlaybackModes, type Toggle } from './PlaybackModes';
import { SpeedControl } from './SpeedControl';
import { hasTimedContent } from './video-layout';
import { VideoTitle } from './VideoTitle';

const SECTION_LABEL_KEYS = {
  chapters: 'video.chapters.title',
  transcript: 'video.captions.transcript',
  notes: 'video.notes',
  questions: 'questions.title',
} as const;

/** In a shorter window, or at larger text, the modes would leave the transcript about two lines. */
const MIN_HEIGHT_FOR_FIXED_MODES = 640;

type VideoSection = keyof typeof SECTION_LABEL_KEYS;

interface VideoDetailsProps extends MaterialDownloadProps {
  playback: ChapterPlayback;
  mirror: Toggle | null;
  noteTarget: NoteTarget | null;
  onNoteEditingChange(isEditing: boolean): void;
  onAsk(): void;
}

export function VideoDetails({
  courseId,
  material,
  playback,
  mirror,
  noteTarget,
  onNoteEditingChange,
  onAsk,
}: VideoDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  const file = useMaterialFile(courseId, material);
  const { captionsKey } = material;
  const sections = compact<VideoSection | false>([
    playback.chapters.length > 0 && 'chapters',
    Boolean(captionsKey) && 'transcript',
    noteTarget !== null && 'notes',
    'questions',
  ]);
  const [selection, setSelection] = useState<VideoSection>();
  const section = sections.find((value) => value === selection) ?? sections[0] ?? 'questions';

  const notice = file.isOutdated && <OutdatedCopyNotice file={file} />;
  const modes = <PlaybackModes playback={playback} mirror={mirror} />;
  const tabs = (
    <SegmentedControl
      role="tab"
      label={t('video.sections')}
      options={sections.map((value) => ({ value, label: t(SECTION_LABEL_KEYS[value]) }))}
      value={section}
      onChange={setSelection}
    />
  );

  if (section === 'transcript' && captionsKey) {
    return (
      <>
        <View className="gap-4 px-5 pb-2 pt-4">
          {notice}
          {height / fontScale >= MIN_HEIGHT_FOR_FIXED_MODES && modes}
          {tabs}
        </View>
        <Transcript
          captionsKey={captionsKey}
          timeStore={playback.timeStore}
          onSeek={playback.seekTo}
        />
      </>
    );
  }
  return (
    <ScreenScrollView contentContainerStyle={{ paddingTop: 16 }}>
      {notice}
      {!hasTimedContent(material) && (
        <>
          <VideoTitle courseId={courseId} material={material} />
          <SpeedControl />
        </>
      )}
      {modes}
      {sections.length > 1 ? tabs : <SectionHeader title={t(SECTION_LABEL_KEYS[section])} />}
      {section === 'chapters' && <ChapterList playback={playback} />}
      {section === 'notes' && noteTarget && (
        <MaterialNoteList
          material={material}
          onSeek={noteTarget.seekTo}
          onEditingChange={onNoteEditingChange}
        />
      )}
      {section === 'questions' && (
        <MaterialQuestionList material={material} onAsk={noteTarget ? onAsk : undefined} />
      )}
    </ScreenScrollView>
  );
}
