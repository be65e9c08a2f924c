import { Persistence } from '@/stores/Persistence';
import { z } from 'zod';
import { MemoryStorage } from '../../support/MemoryStorage';

const STORED_COUNT = JSON.stringify({ version: 1, state: { count: 7 } });

async function loadStores(storage, secureStorage = new MemoryStorage([['warmside.token', 'secret']])) {
  const onWriteError = jest.fn();
  const persistence = new Persistence(storage, secureStorage, onWriteError);
  const definition = { version: 1, schema: z.object({ count: z.number() }), initialState: { count: 0 } };
  const firstStore = persistence.createStore({ name: 'first', ...definition });
  const secondStore = persistence.createStore({ name: 'second', ...definition });
  const secret = persistence.createSecret('token');
  await persistence.load();
  return { persistence, firstStore, secondStore, secret, onWriteError };
}

it('restores the state that an earlier launch stored', async () => {
  const storage = new MemoryStorage();
  const firstLaunch = await loadStores(storage);
  firstLaunch.firstStore.setState({ count: 3 });
  await firstLaunch.persistence.flush();

  const secondLaunch = await loadStores(storage);

  expect(secondLaunch.firstStore.getState()).toEqual({ count: 3 });
});

it.each([
  ['truncated JSON', '{"version":1,"sta'],
  ['another shape', '{"version":1,"state":{"count":"many"}}'],
  ['an unknown version', '{"version":99,"state":{"count":1}}'],
])('loads the other stores when one value is %s', async (_description, json) => {
  const storage = new MemoryStorage([
    ['warmside.first', json],
    ['warmside.second', STORED_COUNT],
  ]);

  const { firstStore, secondStore } = await loadStores(storage);

  expect([firstStore.getState(), secondStore.getState()]).toEqual([{ count: 0 }, { count: 7 }]);
});

it('clears the keychain on the first launch after an install', async () => {
  const { secret } = await loadStores(new MemoryStorage());

  expect(await secret.read()).toBeNull();
});

it('keeps the keychain when the storage cannot be read', async () => {
  const storage = Object.assign(new MemoryStorage(), { failsReads: true });

  const { secret } = await loadStores(storage);

  expect(await secret.read()).toBe('secret');
});

it('reports a failed write', async () => {
  const storage = Object.assign(new MemoryStorage(), { failsWrites: true });
  const { persistence, firstStore, onWriteError } = await loadStores(storage);

  firstStore.setState({ count: 1 });

  await expect(persistence.flush()).rejects.toThrow('warmside.first');
  expect(onWriteError).toHaveBeenCalledTimes(1);
});

it('leaves no value and no secret after clear', async () => {
  const storage = new MemoryStorage([['warmside.first', STORED_COUNT]]);
  const { persistence, secret } = await loadStores(storage);

  await persistence.clear();

  expect(storage.values.size).toBe(0);
  expect(await secret.read()).toBeNull();
});

it('rejects clear when a value other than the last cannot be removed', async () => {
  const storage = new MemoryStorage([['warmside.first', STORED_COUNT]]);
  const { persistence } = await loadStores(storage);
  jest.spyOn(storage, 'removeItem').mockRejectedValueOnce(new Error('removeItem failed'));

  await expect(persistence.clear()).rejects.toThrow('removeItem failed');
});

it('leaves no value when the reset of one store makes a subscriber change another', async () => {
  const storage = new MemoryStorage([['warmside.second', STORED_COUNT]]);
  const { persistence, firstStore, secondStore } = await loadStores(storage);
  secondStore.subscribe(({ count }) => firstStore.setState({ count }));

  await persistence.clear();

  expect(storage.values.size).toBe(0);
});
