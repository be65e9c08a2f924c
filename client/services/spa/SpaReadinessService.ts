import type { ClockService } from '@/services/clock/ClockService';
import type { WaterService } from '@/services/water/WaterService';
import type { Stores } from '@/stores/createStores';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import { findEggTimerRecord, getPendingEggTimer } from '@/stores/eggTimerRecords';
import { applyPendingCommands, type Command } from '@shared/domain/command';
import type { Circuit, ControllerState } from '@shared/domain/controllerState';
import type { StateObservation } from '@shared/domain/observation';
import { addPastWarmUps, recordSpaHeating, type PastWarmUps } from '@shared/domain/spa/spaHeating';
import { getSpaReadiness, isCommandForWarmUp } from '@shared/domain/spa/spaReadiness';
import { findSpaStop, type SpaStop } from '@shared/domain/spa/spaStop';
import { toControllerWallClockMs } from '@shared/domain/time/clockOffset';
import { floorToMinute } from '@shared/domain/time/timeUnits';
import { getListWithPlan } from './getListWithPlan';

interface Dependencies {
  water: WaterService;
  clock: Pick<ClockService, 'getOffset'>;
}

/** Learns how fast the spa heats, and says when it will be ready and when it will stop. */
export class SpaReadinessService {
  private latestObservation: StateObservation | null = null;

  constructor(
    private readonly stores: Stores,
    private readonly dependencies: Dependencies,
  ) {}

  /** WaterService must have handled `observation`. Pending commands count as applied, so a tap has a time at once. */
  handleObservation(observation: StateObservation): void {
    this.latestObservation = observation;
    const { spaHeating, spaReadiness, connection } = this.stores;
    const { pendingCommands } = connection.getState();
    const { now } = observation;
    const bodies = observation.state.bodies.map((body) => applyPendingCommands(body, pendingCommands));
    const circuits = observation.state.circuits.map((circuit) => this.applyPendingEggTimer(circuit));
    const state = { ...observation.state, bodies, circuits };
    const water = this.stores.water.getState();
    const heating = recordSpaHeating(spaHeating.getState(), water.bodies.spa, { ...observation, state });
    replaceIfChanged(spaHeating, heating);
    replaceIfChanged(spaReadiness, {
      readiness: getSpaReadiness({ state, water, heating, now }),
      stop: this.findStop(state, now),
    });
  }

  /** Evaluates the latest status again, after a command has become pending or has been dropped. */
  applyPendingCommands(): void {
    const { latestObservation: latest } = this;
    if (latest && this.stores.spaReadiness.getState().readiness) {
      const observation = { ...latest, previousState: latest.state, gapMs: 0 };
      this.dependencies.water.handleObservation(observation);
      this.handleObservation(observation);
    }
  }

  isAffectedBy(command: Command): boolean {
    return this.latestObservation !== null && isCommandForWarmUp(command, this.latestObservation.state);
  }

  clearReadiness(): void {
    replaceIfChanged(this.stores.spaReadiness, { readiness: null, stop: null });
  }

  seedFromHistory(pastWarmUps: PastWarmUps): void {
    const { spaHeating } = this.stores;
    replaceIfChanged(spaHeating, addPastWarmUps(spaHeating.getState(), pastWarmUps));
  }

  /** A warm-up writes its egg timer before Spa Mode, so a run that has not begun will have the new one. */
  private applyPendingEggTimer(circuit: Circuit): Circuit {
    const record = findEggTimerRecord(this.stores.writes.getState().records, circuit.controllerId);
    const eggTimer = circuit.isOn ? null : getPendingEggTimer(record);
    return typeof eggTimer === 'number' ? { ...circuit, eggTimerMinutes: eggTimer } : circuit;
  }

  private findStop(state: ControllerState, now: number): SpaStop | null {
    const { session } = this.stores.spaHeating.getState();
    const scheduleList = getListWithPlan(this.stores);
    if (!session || !scheduleList) {
      return null;
    }
    const clockOffset = this.dependencies.clock.getOffset();
    const controllerMs = floorToMinute(toControllerWallClockMs(now, clockOffset));
    const starts = this.stores.circuitStarts.getState();
    return findSpaStop(session, { state, scheduleList, starts, clockOffset, controllerMs });
  }
}
