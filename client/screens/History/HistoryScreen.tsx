import { ListSkeleton } from '@/components/ListSkeleton';
import { Screen } from '@/components/Screen';
import type { ReactElement } from 'react';

export function HistoryScreen(): ReactElement {
  return (
    <Screen>
      <ListSkeleton rowCount={4} />
    </Screen>
  );
}
