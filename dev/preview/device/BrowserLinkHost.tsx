export function BrowserLinkHost(): null {
  return null;
}
