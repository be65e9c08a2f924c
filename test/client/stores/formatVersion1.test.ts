import { describeAdapter } from '@shared/domain/adapter';
import { startServices } from '../../support/startServices';
import storedValues from './formatVersion1.json';

/** The time at which formatVersion1.json was recorded, during a warm-up and a schedule save. */
const RECORDED_AT_MS = Date.parse('2026-07-11T02:12:42Z');

const storedConfig = storedValues['warmside.config'].state.config;

const { account, link } = storedValues['warmside.watchAccess'].state;

/** What the value in formatVersion1.json becomes, for each store whose format has changed since. */
const MIGRATED_STATES = {
  watchAccess: { account, link, otherLinkId: null, pendingRevocations: [] },
  config: {
    config: { ...storedConfig, adapter: describeAdapter('screenlogic', storedConfig.adapter.adapterId) },
  },
};

const RENAMED_STORES = { spaHistory: 'spaHeating' };

async function startWithVersion1Values() {
  const { services } = await startServices({
    config: null,
    now: RECORDED_AT_MS,
    device: { isForeground: false },
    prepareEnvironment: ({ platform }) => {
      for (const [key, value] of Object.entries(storedValues)) {
        platform.storage.values.set(key, JSON.stringify(value));
      }
    },
  });
  return services.stores;
}

it.each(Object.keys(storedValues))('loads %s as release 1.0.0 stored it', async (key) => {
  const name = key.replace('warmside.', '');

  const stores = await startWithVersion1Values();

  expect(stores[RENAMED_STORES[name] ?? name].getState()).toMatchObject(
    MIGRATED_STATES[name] ?? storedValues[key].state,
  );
});
