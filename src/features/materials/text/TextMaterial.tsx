import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View, type NativeScrollEvent } from 'react-native';
import { clamp } from 'es-toolkit/math/clamp';
import { Screen } from '@/components/layout/Screen';
import type { Block } from '@/components/markdown/markdown-blocks';
import { parseLesson } from '@/components/markdown/parse-lesson';
import { findBlockIndex } from '@/components/markdown/parse-markdown';
import { NewNoteSheet } from '@/components/notes/NewNoteSheet';
import { QuestionsButton } from '@/components/questions/QuestionsButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { estimateReadingMinutes } from '@/domain/reading-time';
import { usePreference } from '@/hooks/use-preference';
import { isLongTitle } from '@/components/layout/is-long-title';
import { MaterialHeader } from '../components/MaterialHeader';
import { NextBar } from '../components/NextBar';
import type { MaterialViewProps } from '../material-view';
import { AddNoteButton } from '../notes/AddNoteButton';
import { NotesButton } from '../notes/NotesButton';
import { LessonBody } from './LessonBody';
import { textScalePreference } from './text-size';
import { TextSizeButton } from './TextSizeButton';

/** About the padding below the last block, which the reader need not scroll through. */
const END_MARGIN = 64;

function calculateScrollPercent({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): number {
  const scrollRange = contentSize.height - layoutMeasurement.height - END_MARGIN;
  return scrollRange > 0 ? clamp(Math.floor((contentOffset.y * 100) / scrollRange), 0, 100) : 100;
}

/** The block above the target can remain in view, and the last blocks cannot scroll to the top. */
function isShowingTarget(targetIndex: number, topIndex: number, scrollPercent: number): boolean {
  if (scrollPercent === 100) return topIndex < targetIndex;
  return targetIndex > 0 && (topIndex === targetIndex || topIndex === targetIndex - 1);
}

export function TextMaterial({
  ref,
  module,
  material,
  startPosition = 0,
  noteTarget,
  onPositionChange,
  onNext,
}: MaterialViewProps): ReactElement {
  const { t } = useTranslation();
  const body = material.body ?? '';
  const blocks = useMemo(() => parseLesson(material.title, body), [material.title, body]);
  const minutes = useMemo(() => estimateReadingMinutes(body), [body]);
  const [textScale] = usePreference(textScalePreference);
  const [startIndex] = useState(() => findBlockIndex(blocks, startPosition));
  const [percent, setPercent] = useState(startPosition * 100);
  const [isWritingNote, setIsWritingNote] = useState(false);
  const listRef = useRef<FlashListRef<Block>>(null);
  const topIndexRef = useRef(0);
  // The block that the list was sent to, or 0 once the student has scrolled away from it.
  const targetIndexRef = useRef(startIndex);

  useImperativeHandle(ref, () => ({
    seekTo(position) {
      targetIndexRef.current = findBlockIndex(blocks, position);
      void listRef.current?.scrollToIndex({ index: targetIndexRef.current });
    },
  }));

  // A new text size changes the height of every block above the one that the student is reading.
  useEffect(() => {
    if (topIndexRef.current > 0)
      void listRef.current?.scrollToIndex({ index: topIndexRef.current });
  }, [textScale]);

  function reportProgress(scrollPercent: number): void {
    topIndexRef.current = listRef.current?.getFirstVisibleIndex() ?? 0;
    // A block's position, unlike a scroll offset, is the same at any text size and on any phone.
    const topBlock = blocks[topIndexRef.current];
    setPercent(scrollPercent);
    if (isShowingTarget(targetIndexRef.current, topIndexRef.current, scrollPercent)) return;
    targetIndexRef.current = 0;
    onPositionChange(scrollPercent === 100 ? 1 : (topBlock?.position ?? 0));
  }

  const questionsButton = (
    <QuestionsButton
      source={{ courseId: module.courseId, material }}
      getPosition={() => noteTarget?.positionStore.getState().position ?? 0}
    />
  );

  return (
    <Screen>
      <MaterialHeader
        module={module}
        material={material}
        actions={
          <>
            {noteTarget ? <NotesButton target={noteTarget} /> : questionsButton}
            <TextSizeButton />
          </>
        }
      />
      <ProgressBar
        percent={percent}
        label={t('materials.text.readingProgress')}
        className="h-[3px] rounded-none"
      />
      <LessonBody
        ref={listRef}
        blocks={blocks}
        module={module}
        material={material}
        noteTarget={noteTarget}
        textScale={textScale}
        initialScrollIndex={startIndex || undefined}
        onScroll={({ nativeEvent }) => reportProgress(calculateScrollPercent(nativeEvent))}
        // A lesson that fits the screen sends no scroll event.
        onEndReached={() => reportProgress(100)}
        onEndReachedThreshold={0}
        ListHeaderComponent={
          <View className="gap-1.5 pt-3">
            <Text variant="overline" color="primary">
              {t('materials.text.readingTime', { minutes })}
            </Text>
            <Text role="heading" variant={isLongTitle(material.title) ? 'heading' : 'title'}>
              {material.title}
            </Text>
          </View>
        }
      />
      <NextBar module={module} material={material} onNext={onNext}>
        {noteTarget && (
          <View className="flex-row items-center gap-3">
            {questionsButton}
            <View className="shrink grow">
              <AddNoteButton target={noteTarget} onPress={() => setIsWritingNote(true)} />
            </View>
          </View>
        )}
      </NextBar>
      <NewNoteSheet
        target={isWritingNote ? noteTarget : null}
        onClose={() => setIsWritingNote(false)}
      />
    </Screen>
  );
}
