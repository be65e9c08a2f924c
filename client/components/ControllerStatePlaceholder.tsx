import { useIsConnecting } from '@/hooks/useConnection';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import { ListSkeleton } from './ListSkeleton';

interface ControllerStatePlaceholderProps {
  rowCount: number;
  title: string;
  message: string;
}

/** Replaces a list before the first state: a skeleton during the first attempt, and `title` and `message` after it. */
export function ControllerStatePlaceholder({
  rowCount,
  title,
  message,
}: ControllerStatePlaceholderProps): ReactElement {
  const isConnecting = useIsConnecting();
  return isConnecting ? (
    <ListSkeleton rowCount={rowCount} />
  ) : (
    <EmptyState icon="clock" tone="neutral" title={title} message={message} />
  );
}
