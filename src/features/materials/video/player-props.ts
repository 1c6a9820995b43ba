import type { ReactElement, ReactNode } from 'react';
import type { Chapter } from '@/services/generated/api';
import type { MaterialViewProps } from '../material-view';
import type { FullScreen } from './use-full-screen';

/** The props of a player, which fills the stage of `VideoPlayer`. */
export interface PlayerProps extends Pick<
  MaterialViewProps,
  'ref' | 'module' | 'material' | 'startPosition' | 'onPositionChange'
> {
  /** False behind another screen, while the user writes, and at a chapter's end. */
  canPlay: boolean;
  playbackRate: number;
  fullScreen: FullScreen;
  chapters: Chapter[];
  isMirrored?: boolean;
  /** Replaces the captions, and the controls of an uploaded video. */
  prompt?: ReactElement;
  renderCaptions?(isAboveSeekBar: boolean): ReactNode;
  /** The student has started YouTube's player, which `canPlay` cannot prevent. */
  onPlay?(): void;
  onEnd?(): void;
}
