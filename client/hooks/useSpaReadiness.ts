import type { SpaReadiness } from '@shared/domain/spa/spaReadiness';
import { useStore } from 'zustand';
import { useCanControl } from './useConnection';
import { useServices } from './useServices';

/** Returns null without a live state, since the warm-up may have ended since the last one. */
export function useSpaReadiness(): SpaReadiness | null {
  const isLive = useCanControl();
  return useStore(useServices().stores.spaReadiness, ({ readiness }) => (isLive ? readiness : null));
}
