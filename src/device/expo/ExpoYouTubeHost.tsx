export function ExpoYouTubeHost(): null {
  return null;
}
