import { findReadingTimeMs } from '@shared/domain/history/readingTime';
import { createDays, parseWallClock } from '../../../support/historyExamples';

const MONDAY_RUN: [string, string] = ['06T19:00', '06T21:00'];

it.each<[string, [string, string][], number | null]>([
  ['the end of the last run', [MONDAY_RUN], parseWallClock('2026-07-06T21:00')],
  [
    'no later run that was too short for a reading',
    [MONDAY_RUN, ['07T12:00:00', '07T12:00:05']],
    parseWallClock('2026-07-06T21:00'),
  ],
  ['no run that is still in progress', [MONDAY_RUN, ['07T23:00', '08T00:00']], null],
])('dates a reading by %s', (_, spa, expectedTimeMs) => {
  const days = createDays({ samples: { spa: [['06T20:00', 102]] }, runs: { spa } });

  expect(findReadingTimeMs(days, 'spa', 101, 'F')).toBe(expectedTimeMs);
});
