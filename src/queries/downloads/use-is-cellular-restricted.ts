import { useStore } from 'zustand';
import { usePreference } from '@/hooks/use-preference';
import { isCellularRestricted, wifiOnlyPreference } from '@/offline/downloads/download';
import { useSession } from '@/session/session-context';

export function useIsCellularRestricted(): boolean {
  const [isWifiOnly] = usePreference(wifiOnlyPreference);
  return useStore(useSession().device.connectivity, (network) =>
    isCellularRestricted(network, isWifiOnly),
  );
}
