import { discoverAdapters } from '@/services/connection/discoverAdapters';
import { advanceTimers, startServices } from '../../../support/startServices';

it('reports the UDP and the DNS-SD results together, each once', async () => {
  const { platform } = await startServices({ config: null, simulator: { advertisesNjspc: true } });
  const adapterTypes = [];

  void discoverAdapters(
    platform,
    (adapter) => adapterTypes.push(adapter.adapterType),
    new AbortController().signal,
  );
  await advanceTimers(5_000);

  expect(adapterTypes.sort()).toEqual(['njspc', 'screenlogic']);
});
