import type { ApiSchemas } from '@/services/watchAccess/ServerApi';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from './useServices';

const REFETCH_INTERVAL_MS = 30_000;

export type ServerLinkQuery = UseQueryResult<ApiSchemas['Link'] | null>;

/** Reads the account's link from the server while the screen has focus, and again when the phone's own changes. */
export function useServerLink(): ServerLinkQuery {
  const { stores, watchAccess } = useServices();
  const { account, link, pendingRevocations } = useStore(stores.watchAccess);
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['watchLink', account, link?.linkId, pendingRevocations],
    queryFn: () => watchAccess.fetchLink(),
    enabled: isFocused && account !== null,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
