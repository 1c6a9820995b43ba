export function useApplicationCount(): number {
  return 0;
}
