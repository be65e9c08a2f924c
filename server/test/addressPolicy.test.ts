import { expect, it } from 'vitest';
import { isPublicAddress } from '../src/net/addressPolicy';
import { summarizeReply } from './support/createApiClient';
import { startTestServer } from './support/startTestServer';

it.each(['11.0.0.1', '172.32.0.1', '100.128.0.1'])('classifies %s as public', (host) => {
  expect(isPublicAddress(host)).toBe(true);
});

it.each([
  ...['0.0.0.0', '127.0.0.1', '10.0.0.1', '172.16.0.1', '192.168.1.50', '169.254.0.1', '100.64.0.1'],
  ...['192.0.2.1', '198.18.0.1', '224.0.0.1', '240.0.0.1', '255.255.255.255'],
  ...[
    '::1',
    '::ffff:10.0.0.1',
    'fd00::1',
    'localhost',
    '0177.0.0.1',
    '0x7f.0.0.1',
    '2130706433',
    '127.1',
    '',
  ],
])('classifies "%s" as not public', (host) => {
  expect(isPublicAddress(host)).toBe(false);
});

it('makes no connection to a private address from the in-memory dispatcher', async () => {
  const remoteEndpoint = { host: '192.168.1.77', port: 80 };
  const server = await startTestServer({ isAddressAllowed: isPublicAddress, simulator: { remoteEndpoint } });
  expect(summarizeReply(await server.postLink(await server.signIn()))).toBe('502 adapterUnreachable');
  expect(server.simulator.network.connectionAttempts).toMatchObject([{ serviceName: 'dispatcher' }]);
});

it('ignores an address in the request', async () => {
  const { postLink, signIn, getCredentials, simulator } = await startTestServer();
  const { localEndpoint } = simulator.settings;
  await postLink(await signIn(), {
    credentials: { ...getCredentials(), ...localEndpoint },
    dispatcher: localEndpoint,
  });
  expect(simulator.network.connectionAttempts).toMatchObject([
    { serviceName: 'dispatcher' },
    { serviceName: 'remote' },
  ]);
});
