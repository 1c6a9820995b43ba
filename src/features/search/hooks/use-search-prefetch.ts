export function useSearchPrefetch(): void {
  return undefined;
}
