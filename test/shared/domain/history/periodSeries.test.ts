import { buildPeriodSeries, describeMoment } from '@shared/domain/history/periodSeries';
import {
  createDays,
  createInterval,
  parseWallClock,
  type ExampleRecords,
} from '../../../support/historyExamples';

const TUESDAY = createInterval('2026-07-07', '2026-07-08');

function describeTuesdayAt(records: ExampleRecords, time: string) {
  return describeMoment(
    buildPeriodSeries(createDays(records), 'F', TUESDAY),
    parseWallClock(`2026-07-07T${time}`),
  );
}

it.each([
  ['before the first sample of its run', '08:00', null],
  ['between two samples', '11:59', 78],
  ['after the last sample of its run', '16:59', 80],
  ['after its run', '17:01', null],
])('gives the pool temperature %s', (_, time, expectedTemp) => {
  const records: ExampleRecords = {
    samples: {
      pool: [
        ['07T08:01', 78],
        ['07T12:00', 80],
      ],
    },
    runs: { pool: [['07T08:00', '07T17:00']] },
  };

  expect(describeTuesdayAt(records, time).temps.pool).toBe(expectedTemp);
});

it('carries a reading over midnight while the body keeps running', () => {
  const records: ExampleRecords = {
    samples: { pool: [['06T20:01', 81]] },
    runs: { pool: [['06T20:00', '07T06:00']] },
  };

  expect(describeTuesdayAt(records, '03:00').temps.pool).toBe(81);
});

it('has no air temperature in a long gap of the records', () => {
  expect(
    describeTuesdayAt(
      {
        samples: {
          air: [
            ['07T01:00', 60],
            ['07T22:00', 70],
          ],
        },
      },
      '15:00',
    ).temps.air,
  ).toBeNull();
});

it('has no temperature from an impossible sample until the next valid one', () => {
  const records: ExampleRecords = {
    samples: {
      air: [
        ['07T10:00', 70],
        ['07T11:00', null],
        ['07T13:00', 75],
      ],
    },
  };

  expect(['10:59', '12:00', '13:01'].map((time) => describeTuesdayAt(records, time).temps.air)).toEqual([
    70,
    null,
    75,
  ]);
});

it('attributes the heater to the spa when both bodies run', () => {
  const evening: [string, string][] = [['07T19:00', '07T21:00']];

  expect(
    describeTuesdayAt({ runs: { pool: evening, spa: evening, heater: evening } }, '20:00').heatedBody,
  ).toBe('spa');
});

it('converts days that were read in different units', () => {
  const days = [
    ...createDays({ samples: { air: [['06T12:00', 20]] } }, { end: '07', unit: 'C' }),
    ...createDays({ samples: { air: [['07T12:00', 86]] } }, { start: '07' }),
  ];

  expect(buildPeriodSeries(days, 'C', createInterval('2026-07-06', '2026-07-08')).ranges.air).toEqual({
    min: 20,
    max: 30,
  });
});
