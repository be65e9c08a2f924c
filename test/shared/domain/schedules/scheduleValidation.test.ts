import { listScheduleViolations } from '@shared/domain/schedules/scheduleValidation';
import { buildState, JETS_ID } from '../stateExamples';
import { buildDefinition } from './scheduleExamples';

const listCauses = (changes, unit = 'F') =>
  listScheduleViolations({ definition: buildDefinition(changes), unit }, buildState()).map(
    ({ cause }) => cause,
  );

it('accepts a heated run across midnight', () => {
  expect(listCauses({ startMinute: 1320, endMinute: 0, heatMode: 'heater', heatSetpoint: 104 })).toEqual([]);
});

it.each([
  ['noDays', { days: [] }],
  ['equalTimes', { startMinute: 600, endMinute: 600 }],
  ['invalidTime', { endMinute: 1440 }],
  ['invalidTime', { startMinute: NaN }],
  ['unknownCircuit', { circuitId: 599 }],
  ['heatWithoutBody', { circuitId: JETS_ID, heatMode: 'heater' }],
  ['unsupportedHeatMode', { heatMode: 'solar' }],
  ['targetOutOfRange', { heatSetpoint: 105 }],
])('reports %s for %j', (cause, changes) => {
  expect(listCauses(changes)).toEqual([cause]);
});

it("refuses a target in another unit than the controller's", () => {
  expect(listCauses({ heatSetpoint: 40 }, 'C')).toEqual(['unitMismatch']);
});
