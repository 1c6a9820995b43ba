import { FlashList, type FlashListRef } from '@shopify/flash-list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { ListCell } from '@/components/layout/ListCell';
import { ScreenScrollView } from '@/components/layout/ScreenScrollView';
import { DRAW_DISTANCE, useScrollProps } from '@/components/layout/use-scroll-props';
import { Button } from '@/components/ui/Button';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useIsNarrowWindow } from '@/hooks/use-window-size';
import { useCues } from '@/queries/files/captions';
import type { Cue } from '@/services/generated/api';
import { findIndexAtTime, type TimeStore } from '../video/timeline';
import { CueRow } from './CueRow';

interface TranscriptProps {
  timeStore: TimeStore;
  onSeek(seconds: number): void;
}

function CueList({ cues, timeStore, onSeek }: TranscriptProps & { cues: Cue[] }): ReactElement {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<Cue>>(null);
  const currentIndex = useStore(timeStore, (seconds) => findIndexAtTime(cues, seconds));
  // A sentence often starts in the previous cue, but a narrow window has space for one cue only.
  const previousCueCount = useIsNarrowWindow() ? 0 : 1;
  const topIndex = Math.max(currentIndex - previousCueCount, 0);
  const [initialIndex] = useState(topIndex);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isFollowing, setIsFollowing] = useState(true);
  const seekAndFollow = useLatestCallback((seconds: number) => {
    setIsFollowing(true);
    onSeek(seconds);
  });

  useEffect(() => {
    if (isLoaded && isFollowing)
      void listRef.current?.scrollToIndex({ index: topIndex, animated: !isMotionReduced });
  }, [isLoaded, isFollowing, topIndex, isMotionReduced]);

  return (
    <View className="flex-1">
      <FlashList
        {...scrollProps}
        ref={listRef}
        testID="transcript"
        data={cues}
        initialScrollIndex={initialIndex}
        drawDistance={DRAW_DISTANCE}
        CellRendererComponent={ListCell}
        onLoad={() => setIsLoaded(true)}
        onScrollBeginDrag={() => setIsFollowing(false)}
        renderItem={({ item, index }) => (
          <CueRow cue={item} isCurrent={index === currentIndex} onSeek={seekAndFollow} />
        )}
      />
      {!isFollowing && (
        <View className="absolute bottom-3 self-center">
          <Button
            variant="outline"
            size="small"
            icon={LocateFixed}
            label={t('video.captions.follow')}
            onPress={() => setIsFollowing(true)}
          />
        </View>
      )}
    </View>
  );
}

/** Follows playback until the student scrolls it. */
export function Transcript({
  captionsKey,
  ...props
}: TranscriptProps & { captionsKey: string }): ReactElement {
  const { data: cues, error, refetch } = useCues(captionsKey);
  if (cues) return <CueList key={captionsKey} cues={cues} {...props} />;
  return (
    <ScreenScrollView>
      {error ? <ErrorNotice error={error} onRetry={refetch} /> : <SkeletonRows rowCount={3} />}
    </ScreenScrollView>
  );
}
