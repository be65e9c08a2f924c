import { getCommandKey, type Command } from '../../domain/command';
import { getElapsedMs } from '../../async/timeout';
import type { NjspcState } from './responses';
import { BODY_IDS } from './snapshot';

/** The controller broadcasts its circuit states and heat modes within this time. */
const STATUS_BROADCAST_INTERVAL_MS = 2_000;

interface RecentWrite {
  command: Command;
  previousState: NjspcState;
  /** Null while the request is outstanding. */
  completedAtMs: number | null;
}

/**
 * njsPC reports a written value as soon as the controller acknowledges receipt, and reverts it at the next status
 * broadcast if the controller ignored it. Until then, that value must not confirm the command.
 */
export class RecentWrites {
  private readonly writesByKey = new Map<string, RecentWrite>();

  async trackWrite(command: Command, previousState: NjspcState, write: () => Promise<void>): Promise<void> {
    const recentWrite: RecentWrite = { command, previousState, completedAtMs: null };
    this.writesByKey.set(getCommandKey(command), recentWrite);
    try {
      await write();
    } finally {
      recentWrite.completedAtMs = Date.now();
    }
  }

  /** Returns `state` with the previous value of each write that no status broadcast can have verified yet. */
  omitUnverifiedValues(state: NjspcState): NjspcState {
    return [...this.writesByKey.values()].filter(isUnverified).reduce(restorePreviousValue, state);
  }
}

function isUnverified({ completedAtMs }: RecentWrite): boolean {
  return completedAtMs === null || getElapsedMs(completedAtMs) < STATUS_BROADCAST_INTERVAL_MS;
}

function restorePreviousValue(state: NjspcState, { command, previousState }: RecentWrite): NjspcState {
  switch (command.type) {
    case 'setCircuit': {
      const isWrittenRecord = ({ id }: { id: number }): boolean => id === command.circuitId;
      return {
        ...state,
        circuits: restoreField(state.circuits, previousState.circuits, isWrittenRecord, 'isOn'),
        features: restoreField(state.features, previousState.features, isWrittenRecord, 'isOn'),
      };
    }
    case 'setHeatMode': {
      const { temps } = state;
      const isWrittenRecord = ({ id }: { id: number }): boolean => id === BODY_IDS[command.body];
      const bodies = restoreField(temps.bodies, previousState.temps.bodies, isWrittenRecord, 'heatMode');
      return { ...state, temps: { ...temps, bodies } };
    }
    case 'setTarget':
      // A status broadcast has no setpoints, so waiting for one verifies nothing.
      return state;
  }
}

function restoreField<T>(
  records: T[],
  previousRecords: T[],
  isWrittenRecord: (record: T) => boolean,
  field: keyof T,
): T[] {
  const previous = previousRecords.find(isWrittenRecord);
  return records.map((record) =>
    previous && isWrittenRecord(record) ? { ...record, [field]: previous[field] } : record,
  );
}
