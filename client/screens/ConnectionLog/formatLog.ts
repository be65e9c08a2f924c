import type { ConnectionLogEntry } from '@/stores/connectionLogStore';

/** Returns one line for each entry, with UTC times and untranslated result codes, for a bug report. */
export function formatLog(entries: ConnectionLogEntry[]): string {
  return entries
    .map(({ startedAt, path, durationMs, result }) =>
      [new Date(startedAt).toISOString(), path, `${durationMs} ms`, result].join('  '),
    )
    .join('\n');
}
