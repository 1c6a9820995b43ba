export function BrowserVideoHost(): null {
  return null;
}
