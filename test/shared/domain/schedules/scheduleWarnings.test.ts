import { DEFAULT_CIRCUIT_SETTINGS } from '@shared/domain/circuits/circuitSettings';
import { buildControls } from '@shared/domain/circuits/control';
import { listScheduleWarnings } from '@shared/domain/schedules/scheduleWarnings';
import { DAY_PRESETS } from '@shared/domain/schedules/scheduleDays';
import { BODY_CIRCUITS, buildCircuit, buildState } from '../stateExamples';
import { buildSchedule } from './scheduleExamples';

const CLEANER_ID = 504;
const POOL_HIGH_ID = 506;
const POOL_LIGHT_ID = 507;
const STATE = buildState({
  circuits: [
    ...BODY_CIRCUITS,
    buildCircuit(CLEANER_ID, 'Cleaner', { isCleaner: true }),
    buildCircuit(POOL_HIGH_ID, 'Pool High'),
    buildCircuit(POOL_LIGHT_ID, 'Pool Light', { function: 'light' }),
  ],
});

const listWarnings = (...changesList) =>
  listScheduleWarnings(changesList.map(buildSchedule), buildControls(STATE, DEFAULT_CIRCUIT_SETTINGS), STATE);

it('names the days without circulation', () => {
  expect(listWarnings({ days: DAY_PRESETS.weekdays })).toEqual([
    { type: 'noCirculation', days: ['Sat', 'Sun'] },
  ]);
});

it('counts a run that crosses midnight from Sunday for Monday', () => {
  const days = ['Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

  expect(listWarnings({ days, startMinute: 1320, endMinute: 360 })).toEqual([]);
});

it('counts a pump speed circuit as circulation', () => {
  expect(listWarnings({ circuitId: POOL_HIGH_ID })).toEqual([]);
});

it('does not count a pool light as circulation', () => {
  expect(listWarnings({ circuitId: POOL_LIGHT_ID })).toMatchObject([{ type: 'noCirculation' }]);
});

it('points out a cleaner that outlasts the circulation', () => {
  expect(
    listWarnings({}, { circuitId: CLEANER_ID, days: ['Mon'], startMinute: 900, endMinute: 1020 }),
  ).toEqual([{ type: 'cleanerWithoutCirculation', circuitId: CLEANER_ID, days: ['Mon'] }]);
});

it('accepts a cleaner across two adjacent circulation circuits', () => {
  const poolHigh = { circuitId: POOL_HIGH_ID, startMinute: 960, endMinute: 1080 };

  expect(listWarnings({}, poolHigh, { circuitId: CLEANER_ID, startMinute: 900, endMinute: 1020 })).toEqual(
    [],
  );
});

it('gives no warning without a recurring schedule', () => {
  expect(listWarnings({ kind: 'eggTimer' })).toEqual([]);
});
