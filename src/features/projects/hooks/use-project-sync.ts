export function useProjectSync(): void {
  return undefined;
}
