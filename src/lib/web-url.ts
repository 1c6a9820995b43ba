export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}
