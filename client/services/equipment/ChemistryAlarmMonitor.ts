import type { ServiceContext } from '@/services/ServiceContext';
import { replaceIfChanged } from '@/stores/replaceIfChanged';
import { getElapsedMs } from '@shared/async/timeout';
import type { ControllerConnection } from '@shared/controller/ControllerConnection';
import type { ControllerState } from '@shared/domain/controllerState';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';

/** An alarm can last for days, and the status does not change when another one joins it. */
const REREAD_INTERVAL_MS = MINUTE_MS;

/** Keeps the Dashboard's alarms current. It reads their details only while the status reports one. */
export class ChemistryAlarmMonitor {
  private latestRead: { readAt: number; wasCirculating: boolean } | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly controller: ControllerConnection,
  ) {}

  async handleState(state: ControllerState): Promise<void> {
    const { stores, platform } = this.context;
    if (!state.hasChemistryAlarm) {
      this.latestRead = null;
      replaceIfChanged(stores.chemistryAlarms, { alarms: [] });
      return;
    }
    // Circulation decides whether "no flow" is an alarm.
    const isCirculating = state.bodies.some((body) => body.isCirculating);
    const isCurrent =
      this.latestRead?.wasCirculating === isCirculating &&
      getElapsedMs(this.latestRead.readAt) < REREAD_INTERVAL_MS;
    if (isCurrent || !platform.appState.isForeground()) {
      return;
    }
    this.latestRead = { readAt: Date.now(), wasCirculating: isCirculating };
    try {
      const alarms = await this.controller.read((reader) => reader.readChemistryAlarms());
      replaceIfChanged(stores.chemistryAlarms, { alarms });
    } catch {
      // The connection has dropped, which its status reports. The next state reads again.
      this.latestRead = null;
    }
  }
}
