import type { ChlorinatorReading, EquipmentReadings } from '../../domain/equipment';
import { buildChemistryReading } from '../readingRange';
import { CHLORINATOR_STATUS_REQUEST } from './messages/chlorinatorStatus';
import { hasEquipment, listPumpIndexes } from './messages/controllerConfig';
import { createPumpStatusRequest } from './messages/pumpStatus';
import { STATUS_REQUEST } from './messages/status';
import type { Session } from './Session';
import { hasSpa, type Installation } from './snapshot';

const DELAY_KINDS = ['pool', 'spa', 'cleaner'] as const;

/** Requests only the equipment whose flag is set, because adapters also answer for equipment that is absent. */
export async function readEquipment(
  session: Session,
  installation: Installation,
): Promise<EquipmentReadings> {
  const { config } = installation;
  const pumpIndexes = listPumpIndexes(config);
  const [status, chlorinator, pumps] = await Promise.all([
    session.readOptional(STATUS_REQUEST),
    readChlorinator(session, installation),
    Promise.all(pumpIndexes.map((pumpIndex) => session.readOptional(createPumpStatusRequest(pumpIndex)))),
  ]);
  const isReady = status?.state === 'ready';
  const hasChemistry = isReady && hasEquipment(config, 'intelliChem');
  return {
    pumps: pumps.filter((pump) => pump !== null),
    chlorinator,
    chemistry: hasChemistry ? buildChemistryReading(status.ph, status.orpMillivolts) : null,
    activeDelays: isReady ? DELAY_KINDS.filter((kind) => status.delays[kind]) : [],
  };
}

async function readChlorinator(
  session: Session,
  installation: Installation,
): Promise<ChlorinatorReading | null> {
  if (!hasEquipment(installation.config, 'chlorinator')) {
    return null;
  }
  const reading = await session.readOptional(CHLORINATOR_STATUS_REQUEST);
  return reading && !hasSpa(installation) ? { ...reading, spaOutputPercent: null } : reading;
}
