import type { BodyKind } from '../../../shared/domain/controllerState';
import type { TemperatureUnit } from '../../../shared/domain/temperature';
import type { WallClockTime } from '../../../shared/domain/time/wallClockTime';
import { switchCircuit } from './circuitRules';
import type { Controller } from './Controller';
import {
  DEFAULT_EGG_TIMER_MINUTES,
  findSimulatedBody,
  findSimulatedCircuit,
  type Equipment,
  type ScheduleRecord,
  type SimulatedBody,
  type SimulatedCircuit,
} from './Equipment';
import { createCircuit } from './scenarios';
import { createScheduleRecord, findFreeScheduleId } from './scheduleRules';
import { convertEquipmentUnit, isCirculating, PIPE_FLUSH_MS } from './water';

/** The outdoor panel: reads the equipment and changes it at once, whatever the faults, without a logged write. */
export class Panel {
  constructor(private readonly controller: Controller) {}

  getEquipment(): Equipment {
    return this.controller.getEquipment();
  }

  getCircuit(circuitId: number): SimulatedCircuit {
    const circuit = findSimulatedCircuit(this.getEquipment(), circuitId);
    if (!circuit) {
      throw new Error(`circuitId ${circuitId} is not in this scenario`);
    }
    return circuit;
  }

  getBody(kind: BodyKind): SimulatedBody {
    const body = findSimulatedBody(this.getEquipment(), kind);
    if (!body) {
      throw new Error(`body ${kind} is not in this scenario`);
    }
    return body;
  }

  getSchedules(): ScheduleRecord[] {
    return this.getEquipment().schedules.map((record) => ({ ...record }));
  }

  getAirTemp(): number {
    return this.controller.getAirTemp();
  }

  getClock(): WallClockTime {
    return this.controller.getClock();
  }

  updateEquipment(values: Partial<Equipment>): void {
    this.controller.update((equipment) => Object.assign(equipment, values));
  }

  updateBody(kind: BodyKind, values: Partial<SimulatedBody>): void {
    this.controller.update(() => Object.assign(this.getBody(kind), values));
  }

  updateCircuit(circuitId: number, values: Partial<SimulatedCircuit>): void {
    const changeType = values.eggTimerMinutes === undefined ? 'status' : 'eggTimers';
    this.controller.update(() => Object.assign(this.getCircuit(circuitId), values), changeType);
  }

  setCircuit(circuitId: number, isOn: boolean): void {
    this.controller.update(() => switchCircuit(this.getCircuit(circuitId), isOn, Date.now()));
  }

  addCircuit(circuitId: number, name: string, values: Partial<SimulatedCircuit> = {}): void {
    this.controller.update((equipment) => equipment.circuits.push(createCircuit(circuitId, name, values)));
  }

  removeCircuit(circuitId: number): void {
    this.updateEquipment({ circuits: this.getEquipment().circuits.filter(({ id }) => id !== circuitId) });
  }

  /** A circulating body reads `waterTemp` at once, without the two minutes of pipe water. */
  setWaterTemp(kind: BodyKind, waterTemp: number): void {
    const circulatedMs = isCirculating(this.getEquipment(), this.getBody(kind)) ? PIPE_FLUSH_MS : 0;
    this.updateBody(kind, { waterTemp, reading: Math.round(waterTemp), circulatedMs });
  }

  /** Converts every temperature but the target limits. */
  setUnit(unit: TemperatureUnit): void {
    this.controller.update((equipment) => convertEquipmentUnit(equipment, unit));
  }

  setClock(time: WallClockTime, adjustsForDst = this.controller.adjustsForDst): void {
    this.controller.adjustsForDst = adjustsForDst;
    this.controller.setClock(time);
  }

  /** Adds a record, or replaces the one with `values.id`, and returns its id. */
  putSchedule(values: Partial<ScheduleRecord>): number {
    const records = this.getSchedules();
    const id = values.id ?? findFreeScheduleId(records.map((record) => record.id));
    const otherRecords = records.filter((record) => record.id !== id);
    this.replaceSchedules([...otherRecords, createScheduleRecord({ ...values, id })]);
    return id;
  }

  deleteSchedule(scheduleId: number): void {
    this.replaceSchedules(this.getSchedules().filter((record) => record.id !== scheduleId));
  }

  /** Frees every slot, those of egg timers too. */
  clearSchedules(): void {
    for (const circuit of this.getEquipment().circuits) {
      circuit.eggTimerMinutes = DEFAULT_EGG_TIMER_MINUTES;
    }
    this.replaceSchedules([]);
  }

  private replaceSchedules(schedules: ScheduleRecord[]): void {
    this.controller.update((equipment) => Object.assign(equipment, { schedules }), 'schedules');
  }
}
