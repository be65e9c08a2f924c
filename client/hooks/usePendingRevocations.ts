import type { PendingRevocation } from '@/stores/watchAccessStore';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Asks the server again whenever the screen gains focus, because another phone can complete a revocation. */
export function usePendingRevocations(): PendingRevocation[] {
  const { stores, watchAccess } = useServices();
  useFocusEffect(useCallback(() => void watchAccess.checkRevocations(), [watchAccess]));
  return useStore(stores.watchAccess, ({ pendingRevocations }) => pendingRevocations);
}
