import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { DraftNotice } from '@/components/forms/DraftNotice';
import { FormTextField } from '@/components/forms/FormTextField';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { FormScrollView } from '@/components/layout/FormScrollView';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { insertChapterLine, parseChapterText } from '@/domain/chapter-text';
import { mergeClasses } from '@/lib/class-names';
import { formatPlaybackTime } from '@/lib/format-playback-time';
import type { Chapter } from '@/services/generated/api';
import type { MaterialViewProps } from '../material-view';
import { useFullScreen } from '../video/use-full-screen';
import { getAspectRatio, VideoPlayer } from '../video/VideoPlayer';
import { NewChapterSheet } from './NewChapterSheet';
import { useChapterForm, validateChapterText } from './use-chapter-form';

export function ChapterEditor({
  module,
  material,
}: Pick<MaterialViewProps, 'module' | 'material'>): ReactElement {
  const { t } = useTranslation();
  const { form, restoredDraft, submission } = useChapterForm(module.courseId, material);
  const text = useWatch({ control: form.control, name: 'text' });
  const fullScreen = useFullScreen(getAspectRatio(material) < 1);
  const isFocused = useIsFocused();
  const [currentSeconds, setCurrentSeconds] = useState(0);
  const [markedSeconds, setMarkedSeconds] = useState<number | null>(null);
  const [isEditingText, setIsEditingText] = useState(false);
  // The player and the keyboard together would leave the field no space.
  const isPlayerHidden = useKeyboardState(({ isVisible }) => isVisible) && isEditingText;

  function addChapter(chapter: Chapter): void {
    setMarkedSeconds(null);
    form.setValue('text', insertChapterLine(text, chapter), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Screen>
      {!fullScreen.isActive && (
        <ScreenHeader title={t('video.chapters.title')} subtitle={material.title} />
      )}
      <View
        aria-hidden={isPlayerHidden}
        // With `display: none`, iOS would destroy the player's native view and reload YouTube.
        className={mergeClasses(
          'overflow-hidden',
          fullScreen.isActive && 'absolute inset-0',
          isPlayerHidden && 'h-0',
        )}
      >
        <VideoPlayer
          module={module}
          material={material}
          startPosition={0}
          chapters={parseChapterText(text).chapters}
          canPlay={isFocused && !isPlayerHidden && markedSeconds === null}
          fullScreen={fullScreen}
          onPositionChange={(seconds) => setCurrentSeconds(Math.floor(seconds))}
        />
      </View>
      {!fullScreen.isActive && (
        <>
          <FormScrollView>
            <Button
              variant="tinted"
              icon={Plus}
              label={t('video.editor.markAt', { time: formatPlaybackTime(currentSeconds) })}
              onPress={() => setMarkedSeconds(currentSeconds)}
              className="mt-3"
            />
            <DraftNotice draft={restoredDraft} />
            <FormTextField
              control={form.control}
              name="text"
              rules={{ validate: (value) => validateChapterText(value, material) }}
              label={t('video.editor.lines')}
              placeholder={t('video.editor.linesPlaceholder')}
              hint={t('video.editor.linesHint')}
              multiline
              onFocus={() => setIsEditingText(true)}
              onEndEditing={() => setIsEditingText(false)}
              className="min-h-44"
            />
          </FormScrollView>
          <SubmitBar label={t('video.editor.save')} submission={submission} />
        </>
      )}
      <NewChapterSheet
        startSeconds={markedSeconds}
        onAdd={addChapter}
        onClose={() => setMarkedSeconds(null)}
      />
    </Screen>
  );
}
