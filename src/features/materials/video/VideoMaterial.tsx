import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { NewNoteSheet } from '@/components/notes/NewNoteSheet';
import { usePreference } from '@/hooks/use-preference';
import { parseYouTubeUrl } from '@server/features/materials/links.rules';
import { MaterialHeader } from '../components/MaterialHeader';
import { ModuleMaterialsButton } from '../components/ModuleMaterialsButton';
import { NextBar } from '../components/NextBar';
import type { MaterialViewProps } from '../material-view';
import { AddNoteButton } from '../notes/AddNoteButton';
import { FilePlayer } from './FilePlayer';
import { playbackRatePreference } from './playback-rate';
import { useFullScreen } from './use-full-screen';
import { VideoDetails } from './VideoDetails';
import { VideoStage, WIDESCREEN_ASPECT_RATIO } from './VideoStage';
import { YouTubePlayer } from './YouTubePlayer';

export function VideoMaterial({
  noteTarget,
  onNext,
  ...viewProps
}: MaterialViewProps): ReactElement {
  const { module, material } = viewProps;
  const { url, width, height } = material;
  const youTubeVideo = url ? parseYouTubeUrl(url) : null;
  const aspectRatio = width && height ? width / height : WIDESCREEN_ASPECT_RATIO;
  const fullScreen = useFullScreen(aspectRatio < 1);
  const [playbackRate] = usePreference(playbackRatePreference);
  const [isWritingNote, setIsWritingNote] = useState(false);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const canPlay = useIsFocused() && !isWritingNote && !isEditingNote;
  const playerProps = { ...viewProps, playbackRate, fullScreen, canPlay };

  return (
    <Screen>
      {!fullScreen.isActive && (
        <MaterialHeader
          module={module}
          material={material}
          actions={<ModuleMaterialsButton module={module} material={material} />}
        />
      )}
      <VideoStage aspectRatio={aspectRatio} isFullScreen={fullScreen.isActive}>
        {youTubeVideo ? (
          <YouTubePlayer {...playerProps} video={youTubeVideo} />
        ) : (
          <FilePlayer {...playerProps} />
        )}
      </VideoStage>
      {!fullScreen.isActive && (
        <>
          <VideoDetails
            courseId={module.courseId}
            material={material}
            noteTarget={noteTarget}
            onNoteEditingChange={setIsEditingNote}
          />
          <NextBar module={module} material={material} onNext={onNext}>
            {noteTarget && (
              <AddNoteButton target={noteTarget} onPress={() => setIsWritingNote(true)} />
            )}
          </NextBar>
        </>
      )}
      <NewNoteSheet
        target={isWritingNote ? noteTarget : null}
        onClose={() => setIsWritingNote(false)}
      />
    </Screen>
  );
}
