import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from 'es-toolkit/math/clamp';
import type { Chapter } from '@/services/generated/api';

interface ChapterTrackProps {
  chapters: Chapter[];
  position: number;
  duration: number;
}

/** A seek bar's track, with a gap at the start of each chapter. */
export function ChapterTrack({ chapters, position, duration }: ChapterTrackProps): ReactElement {
  const boundaries = chapters
    .map(({ startSeconds }) => startSeconds)
    .filter((seconds) => seconds > 0 && seconds < duration);
  return (
    <View className="-mr-[3px] h-[5px] flex-row">
      {[0, ...boundaries].map((start, index) => {
        const length = (boundaries[index] ?? duration) - start;
        const playedPercent = clamp((position - start) / length, 0, 1) * 100;
        return (
          <View key={start} style={{ width: `${(length / duration) * 100}%` }}>
            <View className="absolute inset-y-0 left-0 right-[3px] overflow-hidden rounded-full">
              <View className="absolute inset-0 bg-on-media opacity-40" />
              <View className="h-full bg-progress" style={{ width: `${playedPercent}%` }} />
            </View>
          </View>
        );
      })}
    </View>
  );
}
