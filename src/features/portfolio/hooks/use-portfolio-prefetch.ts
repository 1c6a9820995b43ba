export function usePortfolioPrefetch(): void {
  return undefined;
}
