import { HOUR_MS } from '../../../shared/domain/time/timeUnits';
import type { SimulatorContext, WritePath } from '../SimulatorContext';
import type { CancelTimer } from '../Timers';
import { finishDelays, getSwitchDelay, listColorLights, switchCircuit } from './circuitRules';
import type { Controller } from './Controller';
import type { ControllerWrite } from './ControllerWrite';
import { findSimulatedBody, findSimulatedCircuit, type Equipment } from './Equipment';

const LIGHTS_OFF_COMMAND = 0;
const LIGHTS_ON_COMMAND = 1;
const LIGHT_PROGRESS_LIMIT = 15;
const LIGHT_PROGRESS_INTERVAL_MS = 1_100;

/** Logs the writes that the adapters forward, and applies each after its delay. */
export class WriteHandler {
  /** The ids of added records that are not in the list yet. */
  private readonly pendingScheduleIds = new Set<number>();
  private cancelLightProgress: CancelTimer | null = null;

  constructor(
    private readonly context: SimulatorContext,
    private readonly controller: Controller,
  ) {}

  listUsedScheduleIds(): number[] {
    return [
      ...this.controller.getEquipment().schedules.map((record) => record.id),
      ...this.pendingScheduleIds,
    ];
  }

  logWrite(write: ControllerWrite, path: WritePath): void {
    this.context.log.writes.push({ ...write, path, timeMs: Date.now() });
  }

  receiveWrite(write: ControllerWrite, path: WritePath): void {
    const { faults, timers } = this.context;
    this.logWrite(write, path);
    if (faults.has('ignoreCommands') || faults.has('serviceMode') || faults.has('synchronizing')) {
      return;
    }
    if (write.type === 'addSchedule') {
      this.pendingScheduleIds.add(write.record.id);
    }
    timers.runAfter(this.getDelayMs(write), () => this.applyWrite(write));
  }

  private getDelayMs({ type }: ControllerWrite): number {
    const { applyDelayMs, scheduleWriteDelayMs } = this.context.settings;
    if (type === 'addSchedule' || type === 'setSchedule' || type === 'deleteSchedule') {
      return scheduleWriteDelayMs;
    }
    return type === 'setClock' ? 0 : applyDelayMs;
  }

  private applyWrite(write: ControllerWrite): void {
    const { controller } = this;
    switch (write.type) {
      case 'setCircuit':
        return controller.update((equipment) => this.requestSwitch(equipment, write.circuitId, write.isOn));
      case 'setTarget':
        return controller.update((equipment) => {
          assignIfPresent(findSimulatedBody(equipment, write.body), { targetTemp: write.targetTemp });
        });
      case 'setHeatMode':
        return controller.update((equipment) => {
          assignIfPresent(findSimulatedBody(equipment, write.body), { heatMode: write.heatMode });
        });
      case 'lightCommand':
        return this.runLightCommand(write.command);
      case 'cancelDelays':
        return controller.update((equipment) => finishDelays(equipment, Infinity, Date.now()));
      case 'setClock':
        controller.adjustsForDst = write.adjustsForDst;
        return controller.setClock(write.time);
      case 'setEggTimer':
        return controller.update((equipment) => {
          assignIfPresent(findSimulatedCircuit(equipment, write.circuitId), {
            eggTimerMinutes: write.minutes,
          });
        }, 'eggTimers');
      case 'setChlorinator':
        return controller.update(({ chlorinator }) => {
          chlorinator.poolOutputPercent = write.poolOutputPercent;
          chlorinator.spaOutputPercent = write.spaOutputPercent;
          chlorinator.superChlorinationEndsAtMs = write.isSuper ? Date.now() + write.hours * HOUR_MS : 0;
        });
      case 'setPumpPreset':
        return controller.update(({ pumpPresets }) => {
          assignIfPresent(pumpPresets[write.pumpIndex]?.[write.presetIndex], write.speed);
        });
      case 'addSchedule':
      case 'setSchedule':
        this.pendingScheduleIds.delete(write.record.id);
        return controller.update((equipment) => {
          const otherRecords = equipment.schedules.filter((record) => record.id !== write.record.id);
          equipment.schedules = [...otherRecords, { ...write.record }];
        }, 'schedules');
      case 'deleteSchedule':
        return controller.update((equipment) => {
          equipment.schedules = equipment.schedules.filter((record) => record.id !== write.scheduleId);
        }, 'schedules');
    }
  }

  private requestSwitch(equipment: Equipment, circuitId: number, isOn: boolean): void {
    const circuit = findSimulatedCircuit(equipment, circuitId);
    if (!circuit) {
      return;
    }
    const nowMs = Date.now();
    circuit.delay = getSwitchDelay(circuit, isOn, this.context.faults, nowMs);
    if (circuit.delay) {
      this.context.timers.schedule(circuit.delay.endsAtMs - nowMs, () =>
        this.controller.emit({ type: 'status' }),
      );
    } else {
      switchCircuit(circuit, isOn, nowMs);
    }
  }

  private runLightCommand(command: number): void {
    this.controller.update((equipment) => {
      equipment.lightCommand = command;
      for (const circuit of listColorLights(equipment)) {
        switchCircuit(circuit, command !== LIGHTS_OFF_COMMAND, Date.now());
      }
    });
    this.cancelLightProgress?.();
    if (command > LIGHTS_ON_COMMAND) {
      this.scheduleLightProgress(command, 1);
    }
  }

  /** Counts `progress` up to the limit, then ends with command 0 and progress 0. */
  private scheduleLightProgress(command: number, progress: number): void {
    const limit = LIGHT_PROGRESS_LIMIT;
    this.cancelLightProgress = this.context.timers.schedule(LIGHT_PROGRESS_INTERVAL_MS, () => {
      if (progress > limit) {
        this.controller.emit({ type: 'lightProgress', command: 0, progress: 0, limit });
        return;
      }
      this.controller.emit({ type: 'lightProgress', command, progress, limit });
      this.scheduleLightProgress(command, progress + 1);
    });
  }
}

/** A write for a missing body or circuit has no effect. */
function assignIfPresent<Entry extends object>(entry: Entry | undefined, values: Partial<Entry>): void {
  if (entry) {
    Object.assign(entry, values);
  }
}
