import type { Schedule } from '@shared/domain/schedules/schedule';
import { findSpa } from '@shared/domain/spa/spa';
import { hasRunOnce, planSpaRun, type SpaPlanDraft } from '@shared/domain/spa/spaPlanning';
import { createExactOffset } from '@shared/domain/time/clockOffset';
import { buildSchedule, parseWallClockMs } from '../schedules/scheduleExamples';
import { buildBody, buildState, SPA_ID } from '../stateExamples';

interface Situation {
  now?: string;
  schedules?: Schedule[];
  totalSlotCount?: number;
  heatMode?: 'off' | 'solar' | 'other';
}

/** On Friday at 18:42, for Saturday at 19:30: a warm-up of 30 minutes and a new egg timer of 4 hours. */
function planRun(changes: Partial<SpaPlanDraft> = {}, situation: Situation = {}) {
  const { now = '2026-07-10T18:42', schedules = [], totalSlotCount = 12, heatMode = 'off' } = situation;
  const state = buildState({ bodies: [buildBody('spa', { heatMode })] });
  const readyMs = parseWallClockMs('2026-07-11T19:30');
  return planSpaRun(
    { readyMs, targetTemp: 102, unit: 'F', eggTimer: 240, warmUpMinutes: 30, ...changes },
    {
      state,
      spa: findSpa(state)!,
      list: { schedules, totalSlotCount },
      clockOffset: createExactOffset('America/New_York'),
      controllerMs: parseWallClockMs(now),
    },
  );
}

const buildSpaSchedule = (changes: Partial<Schedule>) => buildSchedule({ circuitId: SPA_ID, ...changes });
const SPA_TIMER = buildSpaSchedule({ kind: 'eggTimer', days: [], eggTimerMinutes: 180 });

it('starts earlier than the warm-up needs, and stops with the egg timer', () => {
  expect(planRun()).toMatchObject({
    plan: {
      definition: {
        kind: 'runOnce',
        days: ['Sat'],
        startMinute: 18 * 60 + 45,
        endMinute: 22 * 60 + 45,
        heatMode: 'heater',
        heatSetpoint: 102,
      },
    },
  });
});

it('takes the weekday of the start for a ready time just after midnight', () => {
  expect(planRun({ readyMs: parseWallClockMs('2026-07-12T00:15') })).toMatchObject({
    plan: { definition: { days: ['Sat'], startMinute: 23 * 60 + 30, endMinute: 3 * 60 + 30 } },
  });
});

it('does not start in the hour that daylight saving time skips', () => {
  const result = planRun({ readyMs: parseWallClockMs('2027-03-14T03:30') }, { now: '2027-03-13T12:00' });

  expect(result).toMatchObject({ plan: { startMs: parseWallClockMs('2027-03-14T01:45') } });
});

it.each([
  ['solar', 'solar'],
  ['other', null],
] as const)("keeps the owner's heat mode %s", (heatMode, expectedHeatMode) => {
  expect(planRun({}, { heatMode })).toMatchObject({ plan: { definition: { heatMode: expectedHeatMode } } });
});

it.each<[string, string, Partial<SpaPlanDraft>, Situation]>([
  ['a full controller', 'noSlot', {}, { schedules: [SPA_TIMER], totalSlotCount: 1 }],
  ['one slot for a record and a new timer', 'noSlotForTimer', {}, { totalSlotCount: 1 }],
  [
    'a ninth spa program and a new timer',
    'noSlotForTimer',
    {},
    { schedules: Array(8).fill(buildSpaSchedule({})) },
  ],
  ['a timer of "never"', 'endlessTimer', { eggTimer: 'never' }, {}],
  ['a timer that ends at the ready time', 'timerTooShort', { eggTimer: 45 }, {}],
  ['a start in four minutes', 'startTooSoon', {}, { now: '2026-07-11T18:41' }],
  ['a start in the past', 'startTooSoon', {}, { now: '2026-07-11T21:00' }],
  ['a target above 104 °F', 'invalidTarget', { targetTemp: 105 }, {}],
  ['a target in the other unit', 'invalidTarget', { targetTemp: 40, unit: 'C' }, {}],
])('refuses %s', (_, cause, draft, situation) => {
  expect(planRun(draft, situation)).toMatchObject({ refusal: { cause } });
});

it.each<[string, Partial<Schedule>]>([
  ['ends during the warm-up', { startMinute: 17 * 60, endMinute: 19 * 60 }],
  ['starts before the timer ends', { startMinute: 22 * 60, endMinute: 23 * 60 }],
  ['began the day before', { days: ['Fri'], startMinute: 20 * 60, endMinute: 19 * 60 }],
  [
    'runs once until its timer ends',
    { kind: 'runOnce', days: ['Sat'], startMinute: 16 * 60, endMinute: 17 * 60 },
  ],
])('refuses a spa schedule that %s', (_, changes) => {
  expect(planRun({}, { schedules: [buildSpaSchedule(changes)] })).toMatchObject({
    refusal: { cause: 'overlap' },
  });
});

it.each<[string, Partial<SpaPlanDraft>, Situation]>([
  ['a start in five minutes', {}, { now: '2026-07-11T18:40' }],
  ['the last slot when the spa has a timer', {}, { schedules: [SPA_TIMER], totalSlotCount: 2 }],
  ['the last slot with the default timer', { eggTimer: 720 }, { totalSlotCount: 1 }],
  ['a spa schedule earlier that day', {}, { schedules: [buildSpaSchedule({})] }],
  ['a pool schedule at the same time', {}, { schedules: [buildSchedule({ endMinute: 23 * 60 })] }],
])('accepts %s', (_, draft, situation) => {
  expect(planRun(draft, situation)).toHaveProperty('plan');
});

it('finds no run-once programs on a PSL4', () => {
  expect(hasRunOnce(buildState({ model: 'EasyTouch2 PSL4' }))).toBe(false);
});
