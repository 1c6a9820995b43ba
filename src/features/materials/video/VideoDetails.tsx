import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaterialDownloadProps } from '@/components/downloads/download-props';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePreference } from '@/hooks/use-preference';
import { useMaterialFile } from '@/queries/downloads/downloads';
import type { NoteTarget } from '../material-view';
import { MaterialNoteList } from '../notes/MaterialNoteList';
import { OutdatedCopyNotice } from '../pdf/OutdatedCopyNotice';
import { PLAYBACK_RATES, playbackRatePreference } from './playback-rate';
import { VideoTitle } from './VideoTitle';

interface VideoDetailsProps extends MaterialDownloadProps {
  noteTarget: NoteTarget | null;
  onNoteEditingChange(isEditing: boolean): void;
}

export function VideoDetails({
  courseId,
  material,
  noteTarget,
  onNoteEditingChange,
}: VideoDetailsProps): ReactElement {
  const { t } = useTranslation();
  const [playbackRate, savePlaybackRate] = usePreference(playbackRatePreference);
  const file = useMaterialFile(courseId, material);
  return (
    <ScreenScrollView contentContainerStyle={{ paddingTop: 16 }}>
      {file.isOutdated && <OutdatedCopyNotice file={file} />}
      <VideoTitle courseId={courseId} material={material} />
      <SegmentedControl
        label={t('materials.video.speed')}
        options={PLAYBACK_RATES.map((rate) => ({
          value: rate,
          label: t('materials.video.rate', { rate }),
        }))}
        value={playbackRate}
        onChange={savePlaybackRate}
      />
      {noteTarget && (
        <>
          <SectionHeader title={t('notes.title')} />
          <MaterialNoteList
            material={material}
            onSeek={noteTarget.seekTo}
            onEditingChange={onNoteEditingChange}
          />
        </>
      )}
    </ScreenScrollView>
  );
}
