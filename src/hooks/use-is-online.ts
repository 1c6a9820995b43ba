import { useStore } from 'zustand';
import { useSession } from '@/session/session-context';

export function useIsOnline(): boolean {
  return useStore(useSession().device.connectivity, (state) => state.isOnline);
}
