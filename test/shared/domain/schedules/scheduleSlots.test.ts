import { hasFreeCircuitProgram, listSurplusSchedules } from '@shared/domain/schedules/scheduleSlots';
import { buildState, POOL_ID } from '../stateExamples';

const buildRecords = (ids, kind = 'recurring') =>
  ids.map((controllerScheduleId) => ({ controllerScheduleId, circuitId: POOL_ID, kind }));

describe('listSurplusSchedules', () => {
  it.each([
    ['none while the slots suffice', buildRecords([700, 705]), []],
    ['the highest ids', buildRecords([703, 700, 701]), [703]],
    ['one more for an egg timer', [...buildRecords([700, 701]), ...buildRecords([500], 'eggTimer')], [701]],
  ])('lists %s', (_description, schedules, expectedIds) => {
    const surplusSchedules = listSurplusSchedules({ schedules, totalSlotCount: 2 });

    expect(surplusSchedules.map((schedule) => schedule.controllerScheduleId)).toEqual(expectedIds);
  });
});

describe('hasFreeCircuitProgram', () => {
  const schedules = [...buildRecords([1, 2, 3, 4, 5, 6, 7, 8]), ...buildRecords([9], 'eggTimer')];

  it.each([
    ['EasyTouch2 8', false],
    ['IntelliTouch i7+3', true],
  ])('with eight schedules and an egg timer on an %s is %s', (model, expected) => {
    expect(hasFreeCircuitProgram({ schedules, totalSlotCount: 12 }, POOL_ID, buildState({ model }))).toBe(
      expected,
    );
  });
});
