import { useServices } from '@/hooks/useServices';
import { useStore } from 'zustand';

export function useRemoteAccess(): 'noController' | 'unsupported' | 'notSetUp' | 'setUp' {
  return useStore(useServices().stores.config, ({ config }) => {
    if (!config) {
      return 'noController';
    }
    if (config.adapter?.capabilities.hasRemoteAccess === false) {
      return 'unsupported';
    }
    return config.systemName ? 'setUp' : 'notSetUp';
  });
}
