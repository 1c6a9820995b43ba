export function BrowserPdfHost(): null {
  return null;
}
