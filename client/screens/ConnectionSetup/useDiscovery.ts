import { useServices } from '@/hooks/useServices';
import type { DiscoveredAdapter } from '@shared/domain/adapter';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

interface DiscoveryState {
  /** 'denied': nothing answered, and the local network permission is denied. */
  phase: 'idle' | 'searching' | 'finished' | 'denied';
  adapters: DiscoveredAdapter[];
}

export interface Discovery extends DiscoveryState {
  search(): Promise<void>;
  /** Cancels a running search and clears its results. */
  reset(): void;
}

const IDLE_STATE: DiscoveryState = { phase: 'idle', adapters: [] };

export function useDiscovery(searchesOnMount: boolean): Discovery {
  const { setup } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const runningSearch = useRef<AbortController | null>(null);

  const search = async (): Promise<void> => {
    runningSearch.current?.abort();
    runningSearch.current = new AbortController();
    const { signal } = runningSearch.current;
    let adapters: DiscoveredAdapter[] = [];
    const setPhase = (phase: DiscoveryState['phase']): void => {
      if (!signal.aborted) {
        setState({ phase, adapters });
      }
    };
    const addAdapter = (adapter: DiscoveredAdapter): void => {
      adapters = [...adapters, adapter];
      setPhase('searching');
    };
    setPhase('searching');
    const permission = await setup.searchNetwork(addAdapter, signal);
    setPhase(adapters.length === 0 && permission === 'denied' ? 'denied' : 'finished');
  };
  const reset = (): void => {
    runningSearch.current?.abort();
    setState(IDLE_STATE);
  };
  const handleMount = useEffectEvent(() => searchesOnMount && void search());
  useEffect(() => {
    handleMount();
    return () => runningSearch.current?.abort();
  }, []);
  return { ...state, search, reset };
}
