import { create } from 'zustand';

export const useConnectionStore = create(() => ({ isOffline: false, isInForeground: true }));

export function useIsOffline() {
  return useConnectionStore((state) => state.isOffline);
}
