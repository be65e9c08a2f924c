import { getBackoffDelayMs } from '@shared/async/backoff';

afterEach(() => jest.restoreAllMocks());

it('doubles from 1 s up to 30 s', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect([0, 1, 2, 5, 2000].map(getBackoffDelayMs)).toEqual([1_000, 2_000, 4_000, 30_000, 30_000]);
});

it('shortens the delay by at most 20%', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect(getBackoffDelayMs(0)).toBe(800);
});
