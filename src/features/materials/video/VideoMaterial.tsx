import { useIsFocused } from '@react-navigation/native';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { KeepAwake } from '@/components/KeepAwake';
import { Screen } from '@/components/layout/Screen';
import { NewNoteSheet } from '@/components/notes/NewNoteSheet';
import { AskSheet, type QuestionTarget } from '@/components/questions/AskSheet';
import { CaptionOverlay } from '../captions/CaptionOverlay';
import { CaptionStrip } from '../captions/CaptionStrip';
import { ChapterBar } from '../chapters/ChapterBar';
import { ChapterPrompt } from '../chapters/ChapterPrompt';
import { useChapterPlayback } from '../chapters/use-chapter-playback';
import { NextBar } from '../components/NextBar';
import type { MaterialViewHandle, MaterialViewProps } from '../material-view';
import { AddNoteButton } from '../notes/AddNoteButton';
import { useFullScreen } from './use-full-screen';
import { VideoDetails } from './VideoDetails';
import { VideoHeader } from './VideoHeader';
import { getAspectRatio, VideoPlayer } from './VideoPlayer';

export function VideoMaterial({
  ref,
  module,
  material,
  startPosition,
  noteTarget,
  onPositionChange,
  onEnd,
  onNext,
}: MaterialViewProps): ReactElement {
  const { courseId } = module;
  const { url, captionsKey, durationSeconds } = material;
  const playerRef = useRef<MaterialViewHandle>(null);
  const fullScreen = useFullScreen(getAspectRatio(material) < 1);
  const playback = useChapterPlayback({
    material,
    startSeconds: startPosition ?? 0,
    seekPlayer: (seconds) => playerRef.current?.seekTo(seconds),
  });
  const { timeStore, isWaiting } = playback;
  const isFocused = useIsFocused();
  const [isMirrored, setIsMirrored] = useState(false);
  const [isWritingNote, setIsWritingNote] = useState(false);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const [questionTarget, setQuestionTarget] = useState<QuestionTarget | null>(null);
  const isWriting = isWritingNote || isEditingNote || questionTarget !== null;
  useImperativeHandle(ref, () => ({ seekTo: playback.seekTo }));

  function reportPosition(seconds: number): void {
    onPositionChange(seconds);
    playback.reportTime(seconds);
  }

  function reportEnd(): void {
    // An uploaded video is finished by its position.
    if (url) onEnd();
    playback.reportEnd();
  }

  function renderCaptions(isAboveSeekBar: boolean): ReactElement | null {
    if (!captionsKey) return null;
    if (url) return <CaptionStrip captionsKey={captionsKey} timeStore={timeStore} />;
    return (
      <CaptionOverlay
        captionsKey={captionsKey}
        timeStore={timeStore}
        isFullScreen={fullScreen.isActive}
        isAboveSeekBar={isAboveSeekBar}
      />
    );
  }

  return (
    <Screen>
      {isFocused && playback.endAction !== 'continue' && <KeepAwake />}
      {!fullScreen.isActive && (
        <VideoHeader module={module} material={material} playback={playback} />
      )}
      <VideoPlayer
        ref={playerRef}
        module={module}
        material={material}
        startPosition={startPosition}
        chapters={playback.chapters}
        canPlay={isFocused && !isWriting && !isWaiting}
        isMirrored={isMirrored}
        fullScreen={fullScreen}
        prompt={
          isWaiting ? (
            <ChapterPrompt playback={playback} isStrip={url !== null} duration={durationSeconds} />
          ) : undefined
        }
        renderCaptions={renderCaptions}
        onPlay={playback.reportPlay}
        onPositionChange={reportPosition}
        onEnd={reportEnd}
      />
      {!fullScreen.isActive && (
        <>
          <VideoDetails
            courseId={courseId}
            material={material}
            playback={playback}
            mirror={url ? null : { isOn: isMirrored, onChange: setIsMirrored }}
            noteTarget={noteTarget}
            onNoteEditingChange={setIsEditingNote}
            onAsk={() => setQuestionTarget({ courseId, material, position: timeStore.getState() })}
          />
          {isWaiting ? (
            <ChapterBar playback={playback} />
          ) : (
            <NextBar module={module} material={material} onNext={onNext}>
              {noteTarget && (
                <AddNoteButton target={noteTarget} onPress={() => setIsWritingNote(true)} />
              )}
            </NextBar>
          )}
        </>
      )}
      <NewNoteSheet
        target={isWritingNote ? noteTarget : null}
        onClose={() => setIsWritingNote(false)}
      />
      <AskSheet target={questionTarget} onClose={() => setQuestionTarget(null)} />
    </Screen>
  );
}
