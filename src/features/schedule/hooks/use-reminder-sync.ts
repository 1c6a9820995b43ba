export function useReminderSync(): void {
  return undefined;
}
