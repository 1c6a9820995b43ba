export function BrowserYouTubeHost(): null {
  return null;
}
