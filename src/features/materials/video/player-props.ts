import type { MaterialViewProps } from '../material-view';
import type { FullScreen } from './use-full-screen';

/** The props of a player, which fills the stage of `VideoMaterial`. */
export interface PlayerProps extends Omit<MaterialViewProps, 'noteTarget' | 'onNext'> {
  /** False behind another screen, and while the student writes a note. */
  canPlay: boolean;
  playbackRate: number;
  fullScreen: FullScreen;
}
