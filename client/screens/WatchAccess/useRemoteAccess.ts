import { useServices } from '@/hooks/useServices';
import { useStore } from 'zustand';

export function useRemoteAccess(): 'unsupported' | 'notSetUp' | 'setUp' {
  return useStore(useServices().stores.config, ({ config }) => {
    if (config?.adapter?.capabilities.hasRemoteAccess === false) {
      return 'unsupported';
    }
    return config?.systemName ? 'setUp' : 'notSetUp';
  });
}
