import { summarizeWarmUps } from '@shared/domain/history/pastWarmUps';
import { createDays } from '../../../support/historyExamples';

const EVENING: [string, string][] = [['06T19:00', '06T21:00']];
const RISE: [string, number][] = [
  ['06T19:01', 80],
  ['06T19:10', 82],
  ['06T19:40', 92],
  ['06T20:10', 102],
];

it('measures the rate from the first settled sample to the peak', () => {
  const spa: [string, number][] = [...RISE, ['06T20:30', 100], ['06T20:50', 102]];

  expect(summarizeWarmUps(createDays({ samples: { spa }, runs: { spa: EVENING, heater: EVENING } }))).toEqual(
    {
      source: 'heater',
      rateFPerHour: 20,
      usualStartTempF: 80,
      count: 1,
    },
  );
});

it("ignores a first sample that repeats the previous run's temperature", () => {
  const spa: [string, number][] = [['06T19:00:30', 103], ...RISE];

  expect(
    summarizeWarmUps(createDays({ samples: { spa }, runs: { spa: EVENING, heater: EVENING } })),
  ).toMatchObject({ rateFPerHour: 20, usualStartTempF: 80 });
});

it('leaves a restart of a warm spa out of the usual starting temperature', () => {
  const spa: [string, number][] = [...RISE, ['06T22:01', 99]];
  const days = createDays({
    samples: { spa },
    runs: { spa: [...EVENING, ['06T22:00', '06T23:00']], heater: EVENING },
  });

  expect(summarizeWarmUps(days)?.usualStartTempF).toBe(80);
});

it('moves the usual starting temperature with the pool', () => {
  const pool: [string, number][] = [
    ['06T16:00', 83],
    ['07T16:00', 86],
  ];
  const days = createDays({
    samples: { spa: RISE, pool },
    runs: {
      spa: EVENING,
      heater: EVENING,
      pool: [
        ['06T08:00', '06T17:00'],
        ['07T08:00', '07T17:00'],
      ],
    },
  });

  expect(summarizeWarmUps(days)?.usualStartTempF).toBe(83);
});

it('names solar when only that heated the spa', () => {
  expect(
    summarizeWarmUps(createDays({ samples: { spa: RISE }, runs: { spa: EVENING, solar: EVENING } }))?.source,
  ).toBe('solar');
});

it('converts a Celsius rate', () => {
  const spa: [string, number][] = [
    ['06T19:10', 28],
    ['06T20:10', 38],
  ];
  const days = createDays({ samples: { spa }, runs: { spa: EVENING, heater: EVENING } }, { unit: 'C' });

  expect(summarizeWarmUps(days)?.rateFPerHour).toBeCloseTo(18);
});

it('finds no warm-up in a heater cycle that holds the target', () => {
  const spa: [string, number][] = [
    ['06T19:10', 100],
    ['06T19:20', 102],
  ];

  expect(
    summarizeWarmUps(createDays({ samples: { spa }, runs: { spa: EVENING, heater: EVENING } })),
  ).toBeNull();
});
