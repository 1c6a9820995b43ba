import type { MaterialViewProps } from '../material-view';
import type { FullScreen } from './use-full-screen';

/** The props of a player, which fills the stage of `VideoMaterial`. */
export interface PlayerProps extends Omit<MaterialViewProps, 'onNext'> {
  playbackRate: number;
  fullScreen: FullScreen;
}
