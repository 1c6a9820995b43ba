export function FakeYouTubeHost(): null {
  return null;
}
