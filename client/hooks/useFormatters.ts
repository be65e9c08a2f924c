import type { Formatters } from '@/lib/Formatters';
import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useFormatters(): Formatters {
  return useStore(useServices().locale.store, ({ formatters }) => formatters);
}
