import type { ControllerSnapshot } from '../../domain/controllerState';
import { listActiveAlarms, type ChemistryAlarm } from '../../domain/equipment/chemistry';
import type { EquipmentReadings } from '../../domain/equipment/equipmentReadings';
import { toChlorinatorReading, type ChlorinatorStatus } from '../chlorinatorStatus';
import { buildChemistryReading } from '../readingRange';
import { ALARM_FLAGS, ALARM_FLAGS_REQUEST } from './messages/chemistry';
import { CHLORINATOR_STATUS_REQUEST } from './messages/chlorinator';
import { hasEquipment, listPumpIndexes } from './messages/controllerConfig';
import { createPumpStatusRequest } from './messages/pump';
import { STATUS_REQUEST } from './messages/status';
import type { Session } from './Session';
import { buildSnapshot, hasSpa, type Installation } from './snapshot';

const DELAY_KINDS = ['pool', 'spa', 'cleaner'] as const;

/** Requests only the equipment whose flag is set, because adapters also answer for equipment that is absent. */
export async function readEquipment(
  session: Session,
  installation: Installation,
): Promise<EquipmentReadings> {
  const { config } = installation;
  const hasChemistry = hasEquipment(config, 'intelliChem');
  const pumpIndexes = listPumpIndexes(config);
  const [status, chlorinator, alarmFlags, pumps] = await Promise.all([
    session.readOptional(STATUS_REQUEST),
    readChlorinatorStatus(session, installation),
    hasChemistry ? session.readOptional(ALARM_FLAGS_REQUEST) : null,
    Promise.all(pumpIndexes.map((pumpIndex) => session.readOptional(createPumpStatusRequest(pumpIndex)))),
  ]);
  const isReady = status?.state === 'ready';
  return {
    pumps: pumps.filter((pump) => pump !== null),
    chlorinator: chlorinator && toChlorinatorReading(chlorinator, hasSpa(installation)),
    chemistry: isReady && hasChemistry ? buildChemistryReading(status.ph, status.orpMillivolts) : null,
    chemistryAlarms: decodeAlarms(alarmFlags, status && buildSnapshot(installation, status)),
    activeDelays: isReady ? DELAY_KINDS.filter((kind) => status.delays[kind]) : [],
  };
}

export async function readChlorinatorStatus(
  session: Session,
  { config }: Installation,
): Promise<ChlorinatorStatus | null> {
  return hasEquipment(config, 'chlorinator') ? session.readOptional(CHLORINATOR_STATUS_REQUEST) : null;
}

/** `alarmFlags` is null when the adapter has refused the request. */
export function decodeAlarms(
  alarmFlags: number | null,
  snapshot: ControllerSnapshot | null,
): ChemistryAlarm[] {
  if (snapshot?.status !== 'ready') {
    return [];
  }
  if (alarmFlags === null) {
    return snapshot.hasChemistryAlarm ? ['unidentified'] : [];
  }
  return listActiveAlarms((alarm) => (alarmFlags & ALARM_FLAGS[alarm]) !== 0, snapshot.bodies);
}
