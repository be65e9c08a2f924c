import { Persistence } from '@/stores/Persistence';
import { z } from 'zod';
import { MemoryStorage } from '../../support/MemoryStorage';

const KEY = 'warmside.first';
const BACKUP_KEY = 'warmside.first.backup';
const STORED_COUNT = JSON.stringify({ version: 1, state: { count: 7 } });
const REJECTED_VALUES = [
  ['truncated JSON', '{"version":1,"sta'],
  ['another shape', '{"version":1,"state":{"count":"many"}}'],
  ['a newer version', '{"version":99,"state":{"count":1}}'],
];

beforeEach(() => jest.useFakeTimers());
afterEach(async () => {
  // A failing write that is still running would schedule its retry on a real timer, which outlives the test.
  await jest.advanceTimersByTimeAsync(0);
  jest.useRealTimers();
});

function createPersistence(storage, firstDefinition = {}) {
  const secureStorage = new MemoryStorage([['warmside.token', 'secret']]);
  const onWriteError = jest.fn();
  const persistence = new Persistence(storage, secureStorage, onWriteError);
  const definition = { version: 1, schema: z.object({ count: z.number() }), initialState: { count: 0 } };
  const firstStore = persistence.createStore({
    name: 'first',
    scope: 'app',
    ...definition,
    ...firstDefinition,
  });
  const secondStore = persistence.createStore({ name: 'second', scope: 'adapter', ...definition });
  const secret = persistence.createSecret('token');
  const loading = persistence.load(() => undefined);
  return { persistence, firstStore, secondStore, secret, onWriteError, loading };
}

async function loadStores(storage, firstDefinition = {}) {
  const { loading, ...created } = createPersistence(storage, firstDefinition);
  return { ...created, rejectedNames: await loading };
}

it('restores the state that an earlier launch stored', async () => {
  const storage = new MemoryStorage();
  const firstLaunch = await loadStores(storage);
  firstLaunch.firstStore.setState({ count: 3 });
  await firstLaunch.persistence.flush();

  const secondLaunch = await loadStores(storage);

  expect(secondLaunch.firstStore.getState()).toEqual({ count: 3 });
});

it('clears the keychain on the first launch after an install', async () => {
  const { secret } = await loadStores(new MemoryStorage());

  expect(await secret.read()).toBeNull();
});

it('resets only the stores of the given scope', async () => {
  const { persistence, firstStore, secondStore } = await loadStores(new MemoryStorage());
  firstStore.setState({ count: 1 });
  secondStore.setState({ count: 2 });

  persistence.resetStores('adapter');

  expect([firstStore.getState(), secondStore.getState()]).toEqual([{ count: 1 }, { count: 0 }]);
});

describe('an older version', () => {
  it('is migrated', async () => {
    const migrateState = (state, storedVersion) => ({ count: state.count * 10 + storedVersion });

    const { firstStore } = await loadStores(new MemoryStorage([[KEY, STORED_COUNT]]), {
      version: 2,
      migrateState,
    });

    expect(firstStore.getState()).toEqual({ count: 71 });
  });

  it('is rejected when its migration throws', async () => {
    const migrateState = (state) => state.missing.count;

    const { rejectedNames } = await loadStores(new MemoryStorage([[KEY, STORED_COUNT]]), {
      version: 2,
      migrateState,
    });

    expect(rejectedNames).toEqual(['first']);
  });
});

describe('a rejected value', () => {
  it.each(REJECTED_VALUES)('with %s leaves the other stores loaded', async (_description, json) => {
    const storage = new MemoryStorage([
      [KEY, json],
      ['warmside.second', STORED_COUNT],
    ]);

    const { firstStore, secondStore } = await loadStores(storage);

    expect([firstStore.getState(), secondStore.getState()]).toEqual([{ count: 0 }, { count: 7 }]);
  });

  it.each(REJECTED_VALUES)('with %s is kept under a backup key', async (_description, json) => {
    const storage = new MemoryStorage([[KEY, json]]);
    const { persistence, firstStore } = await loadStores(storage);

    firstStore.setState({ count: 1 });
    await persistence.flush();

    expect(storage.values.get(BACKUP_KEY)).toBe(json);
  });

  it('is not overwritten until its backup has been written', async () => {
    const storage = new MemoryStorage([[KEY, 'invalid']]);
    const setItem = storage.setItem.bind(storage);
    storage.setItem = (key, value) =>
      key === BACKUP_KEY ? Promise.reject(new Error('setItem failed')) : setItem(key, value);
    const { firstStore } = await loadStores(storage);

    firstStore.setState({ count: 1 });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(storage.values.get(KEY)).toBe('invalid');
  });
});

describe('a failed read', () => {
  const createUnreadableStorage = () =>
    Object.assign(new MemoryStorage([[KEY, STORED_COUNT]]), { failsReads: true });

  it('is repeated until it succeeds', async () => {
    const storage = createUnreadableStorage();
    const { firstStore } = createPersistence(storage);
    await jest.advanceTimersByTimeAsync(5_000);

    storage.failsReads = false;
    await jest.advanceTimersByTimeAsync(30_000);

    expect(firstStore.getState()).toEqual({ count: 7 });
  });

  it('lets no change overwrite the value', async () => {
    const storage = createUnreadableStorage();
    const { firstStore } = createPersistence(storage);

    firstStore.setState({ count: 1 });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(storage.values.get(KEY)).toBe(STORED_COUNT);
  });

  it('keeps the keychain', async () => {
    const { secret } = createPersistence(createUnreadableStorage());

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await secret.read()).toBe('secret');
  });
});

describe('a failed write', () => {
  it('is reported', async () => {
    const storage = Object.assign(new MemoryStorage(), { failsWrites: true });
    const { persistence, firstStore, onWriteError } = await loadStores(storage);

    firstStore.setState({ count: 1 });

    await expect(persistence.flush()).rejects.toThrow(KEY);
    expect(onWriteError).toHaveBeenCalledTimes(1);
  });

  it('is repeated until it succeeds', async () => {
    const storage = Object.assign(new MemoryStorage(), { failsWrites: true });
    const { firstStore } = await loadStores(storage);
    firstStore.setState({ count: 7 });
    await jest.advanceTimersByTimeAsync(120_000);

    storage.failsWrites = false;
    await jest.advanceTimersByTimeAsync(30_000);

    expect(storage.values.get(KEY)).toBe(STORED_COUNT);
  });

  it('does not store its value again after clear', async () => {
    const storage = Object.assign(new MemoryStorage(), { failsWrites: true });
    const { persistence, firstStore } = await loadStores(storage);
    firstStore.setState({ count: 7 });
    await jest.advanceTimersByTimeAsync(0);

    storage.failsWrites = false;
    await persistence.clear();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(storage.values.size).toBe(0);
  });
});

describe('clear', () => {
  it('leaves no value, no backup and no secret', async () => {
    const storage = new MemoryStorage([
      [KEY, STORED_COUNT],
      [BACKUP_KEY, 'invalid'],
    ]);
    const { persistence, secret } = await loadStores(storage);

    await persistence.clear();

    expect([storage.values.size, await secret.read()]).toEqual([0, null]);
  });

  it('rejects when one value cannot be removed', async () => {
    const storage = new MemoryStorage([[KEY, STORED_COUNT]]);
    const { persistence } = await loadStores(storage);
    storage.removeItem = (key) =>
      key === KEY ? Promise.reject(new Error('removeItem failed')) : Promise.resolve();

    await expect(persistence.clear()).rejects.toThrow('removeItem failed');
  });

  it('leaves no value when the reset of one store makes a subscriber change another', async () => {
    const storage = new MemoryStorage([['warmside.second', STORED_COUNT]]);
    const { persistence, firstStore, secondStore } = await loadStores(storage);
    secondStore.subscribe(({ count }) => firstStore.setState({ count }));

    await persistence.clear();

    expect(storage.values.size).toBe(0);
  });
});
