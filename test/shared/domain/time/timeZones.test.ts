import { getZoneOffsetMs } from '@shared/domain/time/clockZone';
import { TIME_ZONES } from '@shared/domain/time/timeZones';

function joinMonthlyOffsets(timeZone: string) {
  return Array.from({ length: 12 }, (_, month) =>
    getZoneOffsetMs(Date.UTC(2025, month, 15), timeZone),
  ).join();
}

it('offers, for every inhabited zone, one with the same time all year', () => {
  const offeredOffsets = TIME_ZONES.map(joinMonthlyOffsets);
  const inhabitedZones = Intl.supportedValuesOf('timeZone').filter((name) => !name.startsWith('Antarctica/'));

  expect(inhabitedZones.filter((name) => !offeredOffsets.includes(joinMonthlyOffsets(name)))).toEqual([]);
});
