import { getPeriod } from '@shared/domain/history/historyPeriod';
import { createInterval, parseWallClock } from '../../../support/historyExamples';

it.each([
  ['day', 'Sun', '2026-12-27', '2026-12-28'],
  ['week', 'Sun', '2026-12-27', '2027-01-03'],
  ['week', 'Mon', '2026-12-21', '2026-12-28'],
  ['month', 'Sun', '2026-12-01', '2027-01-01'],
] as const)('finds the %s of Sunday 27 December when weeks start on %s', (kind, firstWeekday, start, end) => {
  expect(getPeriod(kind, parseWallClock('2026-12-27T18:42'), firstWeekday)).toEqual({
    kind,
    ...createInterval(start, end),
  });
});
