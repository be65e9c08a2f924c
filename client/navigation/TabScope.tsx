import { ServicesContext } from '@/context/ServicesContext';
import { TabSelectionContext } from '@/context/TabSelectionContext';
import { useServices } from '@/hooks/useServices';
import { subscribeWhile } from '@/lib/subscribeWhile';
import type { Stores } from '@/stores/createStores';
import { useNavigationState } from '@react-navigation/native';
import { useLayoutEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface TabScopeProps {
  routeKey: string;
  children: ReactNode;
}

/**
 * Detaches a tab from the stores and the time while another is selected, so that it does no work. The navigator's
 * `freezeOnBlur` is no substitute: React renders a suspended tab without end once a store changes beneath it.
 */
export function TabScope({ routeKey, children }: TabScopeProps): ReactElement {
  const services = useServices();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const [selection] = useState(() => createStore(() => isSelected));
  useLayoutEffect(() => selection.setState(isSelected), [selection, isSelected]);
  const tabServices = useMemo(
    () => ({ ...services, stores: scopeStores(services.stores, selection) }),
    [services, selection],
  );
  return (
    <TabSelectionContext value={selection}>
      <ServicesContext value={tabServices}>{children}</ServicesContext>
    </TabSelectionContext>
  );
}

function scopeStores(stores: Stores, selection: StoreApi<boolean>): Stores {
  const entries = Object.entries(stores).map(([name, store]) => [
    name,
    { ...store, subscribe: (listener: () => void) => subscribeWhile(selection, store.subscribe, listener) },
  ]);
  return Object.fromEntries(entries) as Stores;
}
