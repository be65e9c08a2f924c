import type {
  ChlorinatorReading,
  ChlorinatorSettings,
  ReportedChlorinatorSettings,
} from '../domain/equipment/chlorinator';
import { ControllerError } from './ControllerError';
import { toReading } from './readingRange';

/** As an adapter reports it, unchecked. */
export type ChlorinatorStatus = Partial<ChlorinatorSettings & { saltPpm: number }>;

export function toChlorinatorReading(status: ChlorinatorStatus, hasSpa: boolean): ChlorinatorReading {
  const { isSuperChlorinating = null } = status;
  return {
    saltPpm: toReading('saltPpm', status.saltPpm),
    poolOutputPercent: toReading('outputPercent', status.poolOutputPercent),
    spaOutputPercent: hasSpa ? toReading('outputPercent', status.spaOutputPercent) : null,
    isSuperChlorinating,
    superChlorinationHours: isSuperChlorinating ? getHours(status) : null,
  };
}

/** Throws when there is no `status`. */
export function toChlorinatorSettings(status: ChlorinatorStatus | null): ReportedChlorinatorSettings {
  if (!status) {
    throw new ControllerError('equipmentNotInstalled', 'The controller reports no chlorinator');
  }
  const { poolOutputPercent, spaOutputPercent, isSuperChlorinating } = toChlorinatorReading(status, true);
  const superChlorinationHours = getHours(status) ?? (isSuperChlorinating ? null : 0);
  return { poolOutputPercent, spaOutputPercent, isSuperChlorinating, superChlorinationHours };
}

/** A run in its last hour may report 0, which would stop it when it is written back. */
function getHours({ isSuperChlorinating, superChlorinationHours }: ChlorinatorStatus): number | null {
  const hours = toReading('superChlorinationHours', superChlorinationHours);
  return isSuperChlorinating && hours === 0 ? 1 : hours;
}
