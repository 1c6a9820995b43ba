/** From iOS 26, a swipe anywhere goes back. A viewer needs it for its gallery, page or slider. */
export const VIEWER_OPTIONS = {
  orientation: 'default',
  fullScreenGestureEnabled: false,
} as const;
