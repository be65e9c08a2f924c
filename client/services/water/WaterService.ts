import type { Stores } from '@/stores/createStores';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import type { BodyKind } from '@shared/domain/controllerState';
import type { StateObservation } from '@shared/domain/observation';
import { dateLastReading, recordWaterReadings } from '@shared/domain/water/waterReadings';

/** Keeps each body's own readings apart from stale ones and from the water in the pipes. */
export class WaterService {
  constructor(private readonly stores: Stores) {}

  handleObservation(observation: StateObservation): void {
    const { water, connection } = this.stores;
    const { pendingCommands } = connection.getState();
    replaceIfChanged(water, recordWaterReadings(water.getState(), observation, pendingCommands));
  }

  /** `runEndedAt` is the end of the body's latest run, in epoch milliseconds. */
  dateLastReading(kind: BodyKind, runEndedAt: number): void {
    const { water } = this.stores;
    replaceIfChanged(water, dateLastReading(water.getState(), kind, runEndedAt));
  }
}
