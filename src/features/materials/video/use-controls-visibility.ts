import { useEffect, useState } from 'react';

const HIDE_DELAY_MS = 3500;

interface ControlsVisibility {
  isVisible: boolean;
  /** Shows the controls, and restarts the delay after which they hide. */
  showControls(): void;
  hideControls(): void;
}

/**
 * The controls hide by themselves while the video plays, and return when it stops. A tap also hides
 * them from a paused frame, so that the student can study it undimmed.
 */
export function useControlsVisibility(isPlaying: boolean): ControlsVisibility {
  // Each request is a new object, which restarts the timer.
  const [request, setRequest] = useState({ isVisible: true, isPlaying });
  if (request.isPlaying !== isPlaying) setRequest({ isVisible: true, isPlaying });

  useEffect(() => {
    if (!request.isVisible || !request.isPlaying) return undefined;
    const timer = setTimeout(() => setRequest({ ...request, isVisible: false }), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [request]);

  return {
    isVisible: request.isVisible,
    showControls: () => setRequest({ isVisible: true, isPlaying }),
    hideControls: () => setRequest({ isVisible: false, isPlaying }),
  };
}
