import type { Formatters } from '@/lib/Formatters';
import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useFormatters(): Formatters {
  const { locale, stores } = useServices();
  return useStore(stores.locale, () => locale.formatters);
}
