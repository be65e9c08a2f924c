import { expect, it } from 'vitest';
import { CIRCUIT } from '../../dev/simulator/createSimulator';
import { DEFAULT_WATCH_SETTINGS } from '../dev/spawnDevServer';
import { EMAIL, findControl } from './support/createApiClient';
import { startTestServer } from './support/startTestServer';

const ASSIGNMENT = { spaJetsCircuitIds: null, poolLightsCircuitIds: [CIRCUIT.spaLight] };

it.each([
  ['by role', { roles: { poolLights: { alias: 'Glow' } }, controls: {} }],
  ['by controlId, as release 1.0.0 sends it', { controls: { [CIRCUIT.spaLight]: { alias: 'Glow' } } }],
])('names a main control whose alias is stored %s', async (_description, aliases) => {
  const server = await startTestServer();
  const settings = { ...DEFAULT_WATCH_SETTINGS, circuitSettings: { ...ASSIGNMENT, ...aliases } };
  const { relayToken } = await server.createLink(EMAIL, { settings });

  const { body } = await server.readState(relayToken);

  expect(findControl(body, CIRCUIT.spaLight)).toMatchObject({ role: 'poolLights', name: 'Glow' });
});
