import { useServices } from '@/hooks/useServices';
import type { ApiSchemas } from '@/services/watchAccess/ServerApi';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

const REFETCH_INTERVAL_MS = 30_000;

export type ServerLinkQuery = UseQueryResult<ApiSchemas['Link'] | null>;

/** Reads the account's link from the server, and again whenever the phone's own link changes. */
export function useServerLink(): ServerLinkQuery {
  const { watchAccess, stores } = useServices();
  const { link, pendingRevocationLinkId } = useStore(stores.watchAccess);
  return useQuery({
    queryKey: ['watchLink', link?.linkId, pendingRevocationLinkId],
    queryFn: () => watchAccess.fetchLink(),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
