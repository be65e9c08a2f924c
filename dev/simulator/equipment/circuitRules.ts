import { MINUTE_MS } from '../../../shared/domain/time/timeUnits';
import type { Fault } from '../faults';
import {
  CIRCUIT_FUNCTION,
  ENDLESS_EGG_TIMER_MINUTES,
  findSimulatedCircuit,
  HEAT_MODE,
  SCHEDULE_FLAG,
  type Equipment,
  type ScheduleRecord,
  type SimulatedCircuit,
} from './Equipment';
import { findScheduleTransitions, isRunOnce } from './scheduleRules';

const VALVE_DELAY_MS = 30_000;
const COOL_DOWN_DELAY_MS = 300_000;

/** Switches `circuit` at once, as a manual run that its egg timer ends. */
export function switchCircuit(circuit: SimulatedCircuit, isOn: boolean, nowMs: number): void {
  circuit.delay = null;
  if (circuit.isOn === isOn) {
    return;
  }
  const hasEggTimer = isOn && circuit.eggTimerMinutes !== ENDLESS_EGG_TIMER_MINUTES;
  circuit.isOn = isOn;
  circuit.switchOffAtMs = hasEggTimer ? nowMs + circuit.eggTimerMinutes * MINUTE_MS : null;
}

/** Returns the delay that `faults` impose on switching `circuit` to `isOn`, or null. */
export function getSwitchDelay(
  circuit: SimulatedCircuit,
  isOn: boolean,
  faults: Set<Fault>,
  nowMs: number,
): SimulatedCircuit['delay'] {
  if (circuit.isOn === isOn) {
    return null;
  }
  const { functionCode } = circuit;
  const isBodyCircuit = functionCode === CIRCUIT_FUNCTION.pool || functionCode === CIRCUIT_FUNCTION.spa;
  if (faults.has('coolDownDelay') && isBodyCircuit && !isOn) {
    return { kind: 'coolDown', isOn, endsAtMs: nowMs + COOL_DOWN_DELAY_MS };
  }
  if (faults.has('valveDelay') && (isBodyCircuit || functionCode === CIRCUIT_FUNCTION.cleaner)) {
    return { kind: 'valve', isOn, endsAtMs: nowMs + VALVE_DELAY_MS };
  }
  return null;
}

/** Completes the delays that end by `untilMs`. */
export function finishDelays(equipment: Equipment, untilMs: number, nowMs: number): void {
  for (const circuit of equipment.circuits) {
    if (circuit.delay && circuit.delay.endsAtMs <= untilMs) {
      switchCircuit(circuit, circuit.delay.isOn, nowMs);
    }
  }
}

export function expireEggTimers(equipment: Equipment, nowMs: number): void {
  for (const circuit of equipment.circuits) {
    if (circuit.switchOffAtMs !== null && circuit.switchOffAtMs <= nowMs) {
      switchCircuit(circuit, false, nowMs);
    }
  }
}

export function listColorLights(equipment: Equipment): SimulatedCircuit[] {
  return equipment.circuits.filter((circuit) => circuit.functionCode === CIRCUIT_FUNCTION.intelliBrite);
}

function applyScheduleHeat(equipment: Equipment, record: ScheduleRecord): void {
  const body = equipment.bodies.find((candidate) => candidate.circuitId === record.circuitId);
  if (body && record.heatMode !== HEAT_MODE.unchanged) {
    body.heatMode = record.heatMode;
  }
  if (body && (record.flags & SCHEDULE_FLAG.applySetpoint) !== 0) {
    body.targetTemp = record.heatSetpoint;
  }
}

/** Runs the whole minute `wallClockMs`. A run-once record is removed, and its egg timer ends the run. */
export function runSchedules(equipment: Equipment, wallClockMs: number, nowMs: number): void {
  const { starting, ending } = findScheduleTransitions(equipment, wallClockMs);
  for (const record of ending) {
    const circuit = findSimulatedCircuit(equipment, record.circuitId);
    if (circuit) {
      switchCircuit(circuit, false, nowMs);
    }
  }
  for (const record of starting) {
    const circuit = findSimulatedCircuit(equipment, record.circuitId);
    if (!circuit) {
      continue;
    }
    switchCircuit(circuit, true, nowMs);
    applyScheduleHeat(equipment, record);
    if (isRunOnce(record)) {
      equipment.schedules = equipment.schedules.filter((candidate) => candidate !== record);
    } else {
      circuit.switchOffAtMs = null;
    }
  }
}
