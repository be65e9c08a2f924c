import type { ConnectionLogEntry } from '@/stores/connectionLogStore';

/** Returns one line for each entry, with UTC times and untranslated result codes, for a bug report. */
export function formatLog(entries: ConnectionLogEntry[]): string {
  return entries
    .map((entry) => {
      const details =
        entry.result === 'storedValueRejected' ? [entry.storeName] : [entry.path, `${entry.durationMs} ms`];
      return [new Date(entry.startedAt).toISOString(), ...details, entry.result].join('  ');
    })
    .join('\n');
}
