import { useIsWideLayout } from '@/hooks/useLayout';

export function usePlotHeight(): number {
  return useIsWideLayout() ? 440 : 190;
}
