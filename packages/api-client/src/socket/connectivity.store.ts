import { create } from 'zustand';

interface ConnectivityState {
  hasNetwork: boolean;
  /** True from a failed connection attempt until the next successful one. */
  isSocketDown: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({
  hasNetwork: true,
  isSocketDown: false,
}));

export function useIsOffline(): boolean {
  return useConnectivityStore(({ hasNetwork, isSocketDown }) => !hasNetwork || isSocketDown);
}
