import {
  hasRecords,
  isDayComplete,
  listDayStarts,
  planRequestRanges,
} from '@shared/domain/history/historyDays';
import { getDailyAverageMinutes, sumRunMinutes } from '@shared/domain/history/historyTotals';
import { createDays, createInterval } from '../../../support/historyExamples';

function listHeaterMinutes(heater: [string, string][], options?: Parameters<typeof createDays>[1]) {
  return createDays({ runs: { heater } }, options).map((day) => sumRunMinutes([day]).heater);
}

describe('run totals', () => {
  it.each<[string, [string, string][], number[]]>([
    [
      'a repeated run once',
      [
        ['06T10:00', '06T11:00'],
        ['06T10:00', '06T11:00'],
      ],
      [60, 0],
    ],
    [
      'the overlap of two runs once',
      [
        ['06T10:30', '06T12:00'],
        ['06T10:00', '06T11:00'],
      ],
      [120, 0],
    ],
    [
      'a run within another once',
      [
        ['06T10:00', '06T12:00'],
        ['06T10:30', '06T11:00'],
      ],
      [120, 0],
    ],
    [
      'no reversed run',
      [
        ['06T13:07:48', '06T13:07:06'],
        ['07T15:00', '06T15:00'],
      ],
      [0, 0],
    ],
    ['each side of midnight on its day', [['06T23:20', '07T01:05']], [40, 65]],
    [
      'only the time within the range',
      [
        ['01T00:00', '06T00:30'],
        ['07T23:00', '20T00:00'],
      ],
      [30, 60],
    ],
    [
      'seconds before rounding',
      [
        ['06T10:00:00', '06T10:00:20'],
        ['06T11:00:00', '06T11:00:20'],
      ],
      [1, 0],
    ],
  ])('count %s', (_, runs, expectedMinutes) => {
    expect(listHeaterMinutes(runs)).toEqual(expectedMinutes);
  });

  it.each<[string, string, string, [string, string], number]>([
    ['skips an hour', '2026-03', '08', ['08T01:00', '08T04:00'], 120],
    ['repeats an hour', '2026-11', '01', ['01T00:30', '01T03:00'], 210],
    ['goes back during a short run', '2026-11', '01', ['01T01:50', '01T01:10'], 20],
    ['jitters in the repeated hour', '2026-11', '01', ['01T01:30:40', '01T01:30:10'], 0],
  ])('count elapsed time when the clock %s', (_, month, start, run, expectedMinutes) => {
    const end = String(Number(start) + 1).padStart(2, '0');

    expect(listHeaterMinutes([run], { month, start, end, timeZone: 'America/New_York' })).toEqual([
      expectedMinutes,
    ]);
  });

  it('average over neither an unfinished day nor one without records', () => {
    const pool: [string, string][] = [
      ['07T08:00', '07T16:00'],
      ['08T08:00', '08T14:00'],
      ['09T08:00', '09T09:00'],
    ];

    expect(getDailyAverageMinutes(createDays({ runs: { pool } }, { end: '09T09:00' }), 'pool')).toBe(420);
  });
});

describe('samples', () => {
  it('are ordered, and a repeated one is kept once', () => {
    const [day] = createDays({
      samples: {
        air: [
          ['06T12:00', 80],
          ['06T06:00', 60],
          ['06T12:00', 80],
        ],
      },
    });

    expect(day?.samples.air.map(({ temp }) => temp)).toEqual([60, 80]);
  });

  it('of an idle body do not make a day one with records', () => {
    expect(createDays({ samples: { spa: [['06T17:00', 102]] } }).some(hasRecords)).toBe(false);
  });
});

it('marks the day in progress as incomplete', () => {
  expect(createDays({}, { end: '07T18:42' }).map(isDayComplete)).toEqual([true, false]);
});

it('plans requests of up to seven consecutive days, the newest first', () => {
  const ranges = [createInterval('2026-07-01', '2026-07-03'), createInterval('2026-07-04', '2026-07-13')];

  expect(planRequestRanges(ranges.flatMap(listDayStarts))).toEqual([
    createInterval('2026-07-06', '2026-07-13'),
    createInterval('2026-07-04', '2026-07-06'),
    createInterval('2026-07-01', '2026-07-03'),
  ]);
});
