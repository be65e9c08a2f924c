import { ListGroupItem } from '@/components/ListGroupItem';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import type { ConnectionLogEntry } from '@/stores/connectionLogStore';
import type { ReactElement } from 'react';

interface LogEntryRowProps {
  entry: ConnectionLogEntry;
  index: number;
  rowCount: number;
}

export function LogEntryRow({ entry, index, rowCount }: LogEntryRowProps): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const { startedAt } = entry;
  const timestamp = t('dateAndTime', {
    date: formatters.formatDate(startedAt, 'monthDay'),
    time: formatters.formatTimeWithSeconds(startedAt),
  });
  if (entry.result === 'storedValueRejected') {
    return (
      <ListGroupItem index={index} count={rowCount}>
        <ListRow
          icon="database"
          tone="heat"
          title={t('settings:log.storedValueRejected')}
          subtitle={`${entry.storeName} · ${timestamp}`}
        />
      </ListGroupItem>
    );
  }
  const { path, durationMs, result } = entry;
  const duration = t('settings:log.duration', {
    seconds: formatters.formatNumber(Math.round(durationMs / 10) / 100),
  });
  const isConnected = result === 'connected';
  return (
    <ListGroupItem index={index} count={rowCount}>
      <ListRow
        icon={isConnected ? 'check' : 'x'}
        tone={isConnected ? 'success' : 'danger'}
        title={isConnected ? t('settings:log.connected') : t(`errors:${result}`)}
        subtitle={`${t(`connection.${path}`)} · ${duration} · ${timestamp}`}
      />
    </ListGroupItem>
  );
}
