import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday } from '@/lib/dates';

function subscribeToDate(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkDate(): void {
    clearTimeout(timer);
    timer = setTimeout(checkDate, startOfTomorrow().getTime() - Date.now());
    listener();
  }

  checkDate();
  // Timers are suspended in the background.
  const appStateSubscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timer);
    appStateSubscription.remove();
  };
}

/** The phone's date as YYYY-MM-DD. Renders the caller and its children again when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDate, getToday);
}
