import type { StoreApi } from 'zustand/vanilla';

export interface ConnectivityState {
  /** The phone has a network link. The server may still be unreachable. */
  isOnline: boolean;
  isWifi: boolean;
}

export type Connectivity = StoreApi<ConnectivityState>;
