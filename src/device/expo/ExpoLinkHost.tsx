export function ExpoLinkHost(): null {
  return null;
}
