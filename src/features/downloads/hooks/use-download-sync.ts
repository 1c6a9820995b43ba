export function useDownloadSync(): void {
  return undefined;
}
