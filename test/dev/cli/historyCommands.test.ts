import { parseWallClock } from '../../support/historyExamples';
import { createCli } from './createCli';

const HOST = '--host 192.168.1.50';

it('prints each day of a range that takes several requests, with duplicates counted once', async () => {
  const { simulator, readOutput } = createCli();
  const [onMs, offMs] = [parseWallClock('2026-07-02T23:00'), parseWallClock('2026-07-03T00:30')];
  simulator.setHistory({
    samples: {
      spa: [
        [onMs + 60_000, 84],
        [onMs + 900_000, 101],
      ],
    },
    runs: { spa: [[onMs, offMs]] },
  });
  simulator.setFault('duplicatedHistory');

  const { unit, days } = await readOutput(`get-history 2026-07-01 2026-07-09 ${HOST}`);

  expect(unit).toBe('F');
  expect(days.map(({ runMinutes }) => runMinutes.spa)).toEqual([0, 60, 30, 0, 0, 0, 0, 0, 0]);
  expect(days[1]).toEqual({
    date: '2026-07-02',
    runMinutes: { pool: 0, spa: 60, heater: 0, solar: 0, lights: 0 },
    temperatures: { pool: null, spa: { min: 84, max: 101 }, air: null },
  });
});

it.each([
  ['2026-02-30 2026-03-01', 'FIRST_DATE must be a date'],
  ['2026-03-01 03/04/2026', 'LAST_DATE must be a date'],
  ['2026-03-02 2026-03-01', 'is before FIRST_DATE'],
  ['2020-01-01 2026-03-01', 'the limit is 731'],
])('refuses the dates %s', async (dates, message) => {
  const { exitCode, stderr } = await createCli().runCommand(`get-history ${dates} ${HOST}`);

  expect(exitCode).toBe(1);
  expect(stderr).toContain(message);
});
