import { Persistence } from '@/stores/Persistence';
import { startServices } from '../../support/startServices';
import storedValues from './formatVersion1.json';

/** The time at which formatVersion1.json was recorded, during a warm-up and a schedule save. */
const RECORDED_AT_MS = Date.parse('2026-07-11T02:12:42Z');

afterEach(() => jest.restoreAllMocks());

it('loads every value that release 1.0.0 stores, unchanged', async () => {
  const createStore = jest.spyOn(Persistence.prototype, 'createStore');

  await startServices({
    config: null,
    now: RECORDED_AT_MS,
    device: { isForeground: false },
    prepare: ({ platform }) => {
      createStore.mockClear();
      for (const [key, value] of Object.entries(storedValues)) {
        platform.storage.values.set(key, JSON.stringify(value));
      }
    },
  });

  const loadedValues = createStore.mock.calls.map(([{ name }], callIndex) => [
    `warmside.${name}`,
    { version: 1, state: createStore.mock.results[callIndex].value.getState() },
  ]);
  expect(Object.fromEntries(loadedValues)).toMatchObject(storedValues);
});
