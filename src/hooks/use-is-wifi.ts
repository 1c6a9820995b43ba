import { useStore } from 'zustand';
import { useSession } from '@/session/session-context';

export function useIsWifi(): boolean {
  return useStore(useSession().device.connectivity, (state) => state.isWifi);
}
