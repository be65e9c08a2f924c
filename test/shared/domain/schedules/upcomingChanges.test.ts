import { recordCircuitStarts } from '@shared/domain/circuits/circuitStarts';
import {
  findNextChange,
  listControlChanges,
  listNextChanges,
} from '@shared/domain/schedules/upcomingChanges';
import { createExactOffset } from '@shared/domain/time/clockOffset';
import { buildState, JETS_ID, POOL_ID, POOL_LIGHT_ID, updateCircuit } from '../stateExamples';
import { buildSchedule, parseWallClockMs } from './scheduleExamples';

/** `time` is on Friday 10 July. In UTC, epoch and wall-clock milliseconds are equal. */
const parseTime = (time) => parseWallClockMs(`2026-07-10T${time}`);

/** Describes the next two changes of a control as "off 10 16:00", or "off by 10 16:00" if it may stop earlier. */
function describeChanges(time, options = {}) {
  const {
    circuitIds = [POOL_ID],
    onIds = [],
    schedules = [buildSchedule()],
    startTime,
    eggTimerMinutes = 720,
    isDelayed = false,
  } = options;
  const offState = buildState({ isFreezeProtectionOn: options.isFreezing ?? false });
  const changes = listControlChanges(
    { circuitIds, isOn: onIds.length > 0 },
    {
      state: onIds.reduce(
        (state, id) => updateCircuit(state, id, { isOn: true, eggTimerMinutes, isDelayed }),
        offState,
      ),
      scheduleList: { schedules, totalSlotCount: options.totalSlotCount ?? 12 },
      starts: startTime ? { [onIds[0]]: parseTime(startTime) } : {},
      clockOffset: { ...createExactOffset('UTC'), driftMs: options.driftMs ?? 0 },
      controllerMs: parseTime(time),
    },
  );
  return changes
    .slice(0, 2)
    .map(
      ({ isOn, atMs, mayStopEarlier }) =>
        `${isOn ? 'on' : 'off'}${mayStopEarlier ? ' by' : ''} ${new Date(atMs).toISOString().slice(8, 16).replace('T', ' ')}`,
    );
}

const POOL_ON = { onIds: [POOL_ID] };
const JETS_ON = { circuitIds: [JETS_ID], onIds: [JETS_ID], eggTimerMinutes: 30 };
const ALL_DAY = buildSchedule({ startMinute: 0, endMinute: 0 });

it.each([
  ['a scheduled run', '10:00', POOL_ON, ['off 10 16:00', 'on 11 08:00']],
  ['a circuit before its schedule', '07:00', {}, ['on 10 08:00', 'off 10 16:00']],
  ['a circuit switched off during its schedule', '10:00', {}, ['on 11 08:00', 'off 11 16:00']],
  [
    'a run across midnight',
    '23:00',
    { ...POOL_ON, schedules: [buildSchedule({ startMinute: 1320, endMinute: 120 })] },
    ['off 11 02:00', 'on 11 22:00'],
  ],
  [
    'a weekly schedule',
    '08:00',
    { schedules: [buildSchedule({ days: ['Thu'] })] },
    ['on 16 08:00', 'off 16 16:00'],
  ],
  ['an egg timer whose start was seen', '18:10', { ...JETS_ON, startTime: '18:00' }, ['off 10 18:30']],
  [
    'an egg timer on a slow controller',
    '18:10',
    { ...JETS_ON, startTime: '18:00', driftMs: -300_000 },
    ['off 10 18:25'],
  ],
  [
    'a scheduled start with a short egg timer',
    '08:10',
    { ...POOL_ON, startTime: '08:00', eggTimerMinutes: 30 },
    ['off 10 16:00', 'on 11 08:00'],
  ],
  [
    'a manual start during a schedule',
    '10:10',
    { ...POOL_ON, startTime: '10:00' },
    ['off 10 16:00', 'on 11 08:00'],
  ],
  ['the runs that follow a manual run', '18:00', POOL_ON, ['on 11 08:00', 'off 11 16:00']],
  [
    'the scheduled stop of a manual run that began before the schedule',
    '07:10',
    { ...POOL_ON, startTime: '07:00' },
    ['off 10 16:00', 'on 11 08:00'],
  ],
  ['the scheduled stop after an unseen start', '07:10', POOL_ON, ['off by 10 16:00', 'on 11 08:00']],
  [
    'the scheduled stop when a short egg timer ends during the schedule',
    '10:10',
    { ...POOL_ON, startTime: '10:00', eggTimerMinutes: 30 },
    ['off by 10 16:00', 'on 11 08:00'],
  ],
  ['only the start under freeze protection', '07:00', { isFreezing: true }, ['on 10 08:00']],
])('lists %s', (_, time, options, expected) => {
  expect(describeChanges(time, options)).toEqual(expected);
});

it.each([
  ['a manual run outside its schedule', '18:00', POOL_ON],
  ['a cool-down', '18:10', { ...JETS_ON, startTime: '18:00', isDelayed: true }],
  ['an egg timer whose start is unknown', '18:10', JETS_ON],
  ['an egg timer that should have ended', '18:31', { ...JETS_ON, startTime: '18:00' }],
  ['a circuit that never stops', '18:10', { ...JETS_ON, startTime: '18:00', eggTimerMinutes: null }],
  ['schedules that cover the whole week', '10:00', { ...POOL_ON, schedules: [ALL_DAY] }],
  ['freeze protection', '10:00', { ...POOL_ON, isFreezing: true }],
  [
    'a circuit with a run-once schedule',
    '10:00',
    { ...POOL_ON, schedules: [buildSchedule(), buildSchedule({ kind: 'runOnce' })] },
  ],
  ['more schedules than slots', '10:00', { ...POOL_ON, totalSlotCount: 0 }],
])('claims no stop for %s', (_, time, options) => {
  expect(describeChanges(time, options)[0] ?? '').not.toMatch(/^off/);
});

it('names no next change for a control that may stop earlier', () => {
  const changes = [{ isOn: false, atMs: 1, mayStopEarlier: true }];

  expect(findNextChange({ control: { isOn: true }, changes })).toBeUndefined();
});

describe('a group', () => {
  const circuitIds = [POOL_ID, POOL_LIGHT_ID];
  const buildSchedules = (startMinute) => [
    buildSchedule(),
    buildSchedule({ circuitId: POOL_LIGHT_ID, startMinute, endMinute: 1200 }),
  ];

  it('stops with its last circuit', () => {
    const [change] = describeChanges('10:00', {
      circuitIds,
      onIds: circuitIds,
      schedules: buildSchedules(540),
    });

    expect(change).toBe('off 10 20:00');
  });

  it('has no stop time when one circuit runs manually', () => {
    expect(describeChanges('10:00', { circuitIds, onIds: circuitIds })[0]).toBe('on 11 08:00');
  });

  it("stops by the end of another circuit's schedule that starts first", () => {
    expect(describeChanges('10:00', { circuitIds, ...POOL_ON, schedules: buildSchedules(900) })[0]).toBe(
      'off by 10 20:00',
    );
  });

  it('stands for its circuits among the next changes', () => {
    const changes = [{ isOn: true, atMs: 1 }];
    const group = { controlId: '502+505', circuitIds };
    const forecasts = [group, { controlId: '502', circuitIds: [502] }].map((control) => ({
      control,
      changes,
    }));

    expect(listNextChanges(forecasts, 3)).toEqual([{ ...changes[0], control: group }]);
  });
});

describe('circuit starts', () => {
  const offState = buildState();
  const onState = updateCircuit(offState, JETS_ID, { isOn: true });

  it.each([
    ['records a start between two polls', {}, offState, onState, 5_000, { [JETS_ID]: 900 }],
    ['keeps a start while the circuit stays on', { [JETS_ID]: 1 }, onState, onState, 5_000, { [JETS_ID]: 1 }],
    ['discards a start when the circuit stops', { [JETS_ID]: 1 }, onState, offState, 5_000, {}],
    ['discards a start after a gap', { [JETS_ID]: 1 }, onState, onState, 60_000, {}],
    [
      'discards a start when the egg timer changes',
      { [JETS_ID]: 1 },
      onState,
      updateCircuit(onState, JETS_ID, { eggTimerMinutes: 30 }),
      5_000,
      {},
    ],
    ['records no start that happened during a gap', {}, offState, onState, 60_000, {}],
  ])('%s', (_, starts, previousState, state, gapMs, expected) => {
    expect(recordCircuitStarts(starts, { state, previousState, now: 900, gapMs })).toEqual(expected);
  });
});
