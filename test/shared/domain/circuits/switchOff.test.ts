import { DEFAULT_CIRCUIT_SETTINGS } from '@shared/domain/circuits/circuitSettings';
import { buildControls } from '@shared/domain/circuits/control';
import { listSwitchOffControls } from '@shared/domain/circuits/switchOff';
import { buildSchedule, parseWallClockMs } from '../schedules/scheduleExamples';
import { AUX_ID, buildCircuit, buildState, JETS_ID, POOL_ID, POOL_LIGHT_ID, SPA_ID } from '../stateExamples';

const EXTRA_ID = 510;
const EVENING = { startMinute: 19 * 60, endMinute: 23 * 60 };

function listCircuitIds(
  onIds,
  { stateChanges = {}, extraCircuits = [], schedules = [], settings = {} } = {},
) {
  const circuits = [...buildState().circuits, ...extraCircuits].map((circuit) => ({
    ...circuit,
    isOn: onIds.includes(circuit.controllerId),
  }));
  const state = buildState({ circuits, ...stateChanges });
  const controls = buildControls(state, { ...DEFAULT_CIRCUIT_SETTINGS, ...settings });
  const controllerMs = parseWallClockMs('2026-07-10T22:00');
  return listSwitchOffControls(controls, { state, schedules, controllerMs }).map(
    ({ circuitIds }) => circuitIds,
  );
}

it('lists the spa, the jets and the lights that are on', () => {
  expect(listCircuitIds([SPA_ID, JETS_ID, POOL_LIGHT_ID])).toEqual([[SPA_ID], [JETS_ID], [POOL_LIGHT_ID]]);
});

it('lists a circuit that the Dashboard hides', () => {
  expect(listCircuitIds([AUX_ID])).toEqual([[AUX_ID]]);
});

it('lists a circuit that waits for a delay', () => {
  const circuits = [buildCircuit(EXTRA_ID, 'Cleaner', { isOn: false, isDelayed: true })];

  expect(listCircuitIds([], { stateChanges: { circuits } })).toEqual([[EXTRA_ID]]);
});

it('lists grouped lights once', () => {
  const settings = { poolLightsCircuitIds: [POOL_LIGHT_ID, AUX_ID] };

  expect(listCircuitIds([POOL_LIGHT_ID, AUX_ID], { settings })).toEqual([[POOL_LIGHT_ID, AUX_ID]]);
});

it('spares the pool circuit', () => {
  expect(listCircuitIds([POOL_ID])).toEqual([]);
});

it('spares a pump speed circuit', () => {
  expect(listCircuitIds([EXTRA_ID], { extraCircuits: [buildCircuit(EXTRA_ID, 'Pool High')] })).toEqual([]);
});

it("spares a single body's high setpoint", () => {
  expect(listCircuitIds([SPA_ID], { stateChanges: { hasDualSetpoints: true } })).toEqual([]);
});

it('spares equipment that is within its schedule', () => {
  expect(listCircuitIds([AUX_ID], { schedules: [buildSchedule({ circuitId: AUX_ID, ...EVENING })] })).toEqual(
    [],
  );
});

it('lists equipment that is on outside its schedule', () => {
  expect(listCircuitIds([AUX_ID], { schedules: [buildSchedule({ circuitId: AUX_ID })] })).toEqual([[AUX_ID]]);
});

it('lists lights that are within their schedule', () => {
  const schedules = [buildSchedule({ circuitId: POOL_LIGHT_ID, ...EVENING })];

  expect(listCircuitIds([POOL_LIGHT_ID], { schedules })).toEqual([[POOL_LIGHT_ID]]);
});

it('lists only lights while the schedules are unknown', () => {
  expect(listCircuitIds([AUX_ID, POOL_LIGHT_ID], { schedules: null })).toEqual([[POOL_LIGHT_ID]]);
});

it('lists only lights under freeze protection', () => {
  const stateChanges = { isFreezeProtectionOn: true };

  expect(listCircuitIds([SPA_ID, JETS_ID, POOL_LIGHT_ID], { stateChanges })).toEqual([[POOL_LIGHT_ID]]);
});
