import { isInProgress, type WriteRecord, type WriteRecords } from '@/stores/writesStore';
import { isCommandApplied, isCommandDelayed } from '@shared/domain/command';
import { isCommand } from '@shared/domain/writes/action';
import { getWriteKey, isSwitchOff, type Write } from '@shared/domain/writes/write';
import type { ToastOptions } from './toast';
import { describeWrite, type WriteTextContext } from './writeText';

export interface WriteReport extends ToastOptions {
  id: string;
  writes: Write[];
  /** True when it stays until the owner closes it or a read corrects it. */
  isPersistent: boolean;
}

export interface WriteReportContext extends WriteTextContext {
  /** False when `state` is the cached one, about which a report claims nothing. */
  isLive: boolean;
}

type RecordGroup = [WriteRecord, ...WriteRecord[]];

/** Returns what to tell the owner about `records`. Commands with the same status share one report. */
export function buildWriteReports(records: WriteRecords, context: WriteReportContext): WriteReport[] {
  const groups = new Map<string, RecordGroup>();
  for (const record of Object.values(records).filter((item) => needsReport(item, context))) {
    const id = `${record.status}:${isCommand(record.write) ? 'commands' : getWriteKey(record.write)}`;
    const group = groups.get(id);
    groups.set(id, group ? [...group, record] : [record]);
  }
  return [...groups].map(([id, group]) => ({
    id,
    writes: group.map(({ write }) => write),
    isPersistent: group.some(
      ({ write, status }) => status === 'unknown' || !isCommand(write) || isSwitchOff(write),
    ),
    ...describeGroup(group, context),
  }));
}

function needsReport(record: WriteRecord, { state, isLive }: WriteReportContext): boolean {
  const { write, status, isDismissed } = record;
  // Its control shows the requested value or "Waiting", although a later status can still contradict it.
  const isShownByControl =
    isLive &&
    isCommand(write) &&
    (isCommandDelayed(write, state) ? status === 'unknown' : isCommandApplied(write, state));
  return !isInProgress(record) && !isDismissed && !isShownByControl;
}

function describeGroup(group: RecordGroup, context: WriteReportContext): ToastOptions {
  const { t, isLive } = context;
  const [{ write, status, errorCode }] = group;
  const { failureTitle, unknown } = describeWrite(write, context);
  const texts = group.map((record) => describeWrite(record.write, context));
  const names = [...new Set(texts.map(({ name }) => name))].join(', ');
  const unchangedLines = isLive ? [...new Set(texts.flatMap(({ unchanged }) => unchanged ?? []))] : [];
  if (status === 'notWritten') {
    // "Not connected" would contradict the connection that has since come back.
    const causeCode = isLive && errorCode === 'offline' ? 'connectionClosed' : (errorCode ?? 'cancelled');
    return {
      type: 'error',
      title: failureTitle ?? t('writes:notSent', { names }),
      message: [t(`errors:${causeCode}`), ...unchangedLines].join('\n'),
    };
  }
  const title = t('errors:notConfirmed');
  return status === 'notApplied' && unchangedLines.length > 0
    ? { type: 'error', title, message: unchangedLines.join('\n') }
    : { type: 'unknown', ...(unknown ?? { title, message: t('writes:unknown', { names }) }) };
}
