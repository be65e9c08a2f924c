import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import {
  ACCOUNT_TOKEN,
  createErrorReply,
  EMAIL,
  FakeServer,
  SIGN_IN_CODE,
} from '../../../support/FakeServer';
import { resaveSettings } from '../../../support/resaveSettings';
import { advanceTimers, startServices } from '../../../support/startServices';

const PUT_LINK = 'PUT /watch/link';
const DEBOUNCE_MS = 1_000;

async function startSignedIn(password = 'warmside') {
  const server = new FakeServer();
  const environment = await startServices({ simulator: { password }, platform: { http: server.http } });
  const { watchAccess } = environment.services;
  await watchAccess.signIn(EMAIL, SIGN_IN_CODE);
  const listSecrets = () => [...environment.platform.secureStorage.values.values()];
  return { ...environment, server, watchAccess, listSecrets };
}

async function startLinked() {
  const environment = await startSignedIn();
  await environment.watchAccess.enableAccess();
  return environment;
}

describe('enabling access', () => {
  it.each(['0042', '', 'sixteen chars 16'])(
    'sends the password "%s" and no LAN address',
    async (password) => {
      const { watchAccess, server, simulator } = await startSignedIn(password);
      await watchAccess.enableAccess();
      expect(server.listBodies('POST /watch/link')).toEqual([
        {
          credentials: { systemName: simulator.systemName, password },
          adapterId: simulator.settings.macAddress,
          settings: { circuitSettings: expect.any(Object), units: 'controller', language: 'en' },
        },
      ]);
    },
  );

  it('keeps the tokens and the password out of the plain storage', async () => {
    const { platform, listSecrets } = await startLinked();
    await advanceTimers(0);
    expect(listSecrets()).toEqual(expect.arrayContaining([ACCOUNT_TOKEN, 'relay-token-1']));
    expect([...platform.storage.values.values()].join()).not.toMatch(/-token|warmside/);
  });

  it("does not take a captive portal's page for a link", async () => {
    const { services, watchAccess, server } = await startSignedIn();
    server.replies.set('POST /watch/link', { status: 200, data: '<html></html>' });
    await expect(watchAccess.enableAccess()).rejects.toMatchObject({ code: 'serverUnreachable' });
    expect(services.stores.watchAccess.getState().link).toBeNull();
  });
});

describe('the handover', () => {
  it('offers the token, also after a restart', async () => {
    const { relaunch } = await startLinked();
    await advanceTimers(0);
    expect(await (await relaunch()).watchAccess.readRelayCredentials()).toEqual({
      linkId: 'link-1',
      relayUrl: 'https://warmside.example',
      relayToken: 'relay-token-1',
    });
  });

  it("deletes the phone's copy when acknowledged", async () => {
    const { watchAccess, listSecrets } = await startLinked();
    await watchAccess.acknowledgeHandover('link-1');
    expect(await watchAccess.readRelayCredentials()).toBeNull();
    expect(listSecrets()).not.toContain('relay-token-1');
  });

  it('ignores the acknowledgement of a replaced link', async () => {
    const { watchAccess } = await startLinked();
    await watchAccess.enableAccess();
    await watchAccess.acknowledgeHandover('link-1');
    expect(await watchAccess.readRelayCredentials()).toMatchObject({ relayToken: 'relay-token-2' });
  });
});

describe('changes on the phone', () => {
  it('are not sent while there are none', async () => {
    const { server, relaunch } = await startLinked();
    await advanceTimers(MINUTE_MS);
    await relaunch();
    await advanceTimers(MINUTE_MS);
    expect(server.listBodies(PUT_LINK)).toEqual([]);
  });

  it('reach the link in one request, without the password', async () => {
    const { services, server } = await startLinked();
    services.circuitSettings.renameControl('503', 'Waterfall');
    services.stores.preferences.setState({ units: 'C', language: 'fr' });
    await advanceTimers(DEBOUNCE_MS);
    const circuitSettings = expect.objectContaining({
      controls: { 503: expect.objectContaining({ alias: 'Waterfall' }) },
    });
    expect(server.listBodies(PUT_LINK)).toEqual([
      { linkId: 'link-1', settings: { circuitSettings, units: 'C', language: 'fr' } },
    ]);
  });

  it('are sent when the server is back', async () => {
    const { services, server } = await startLinked();
    server.isReachable = false;
    services.stores.preferences.setState({ units: 'C' });
    await advanceTimers(5 * MINUTE_MS);
    server.isReachable = true;
    await advanceTimers(MINUTE_MS);
    expect(server.listBodies(PUT_LINK)).toMatchObject([{ settings: { units: 'C' } }]);
  });

  it('are sent after a restart', async () => {
    const { services, server, relaunch } = await startLinked();
    server.isReachable = false;
    await resaveSettings(services, { password: 'changed' });
    await advanceTimers(DEBOUNCE_MS);
    await relaunch();
    server.isReachable = true;
    await advanceTimers(DEBOUNCE_MS);
    expect(server.listBodies(PUT_LINK)).toMatchObject([{ credentials: { password: 'changed' } }]);
  });

  it('wait for Retry-After', async () => {
    const { services, server } = await startLinked();
    server.replies.set(PUT_LINK, createErrorReply(429, 'rateLimited', { 'retry-after': '600' }));
    services.stores.preferences.setState({ units: 'C' });
    await advanceTimers(9 * MINUTE_MS);
    expect(server.listBodies(PUT_LINK)).toHaveLength(1);
  });

  it('do not repeat a rejected password, also after a restart', async () => {
    const { services, server, relaunch } = await startLinked();
    server.replies.set(PUT_LINK, createErrorReply(502, 'passwordRejected'));
    await resaveSettings(services, { password: 'wrong' });
    await advanceTimers(MINUTE_MS);
    const relaunched = await relaunch();
    await advanceTimers(MINUTE_MS);
    expect(server.listBodies(PUT_LINK)).toHaveLength(1);
    expect(relaunched.stores.watchAccess.getState().link).toMatchObject({ areCredentialsRefused: true });
  });

  it('drop a link that the server no longer has', async () => {
    const { services, server, listSecrets } = await startLinked();
    server.link = null;
    services.stores.preferences.setState({ units: 'C' });
    await advanceTimers(DEBOUNCE_MS);
    expect(services.stores.watchAccess.getState().link).toBeNull();
    expect(listSecrets()).toEqual(['warmside', ACCOUNT_TOKEN]);
  });

  it('wait for a new sign-in after the session has expired', async () => {
    const { services, server, watchAccess } = await startLinked();
    server.isSessionValid = false;
    services.stores.preferences.setState({ units: 'C' });
    await advanceTimers(MINUTE_MS);
    expect(server.listBodies(PUT_LINK)).toHaveLength(1);

    await watchAccess.signIn(EMAIL, SIGN_IN_CODE);
    await advanceTimers(DEBOUNCE_MS);

    expect(server.listBodies(PUT_LINK)).toHaveLength(2);
  });
});

describe('revocation', () => {
  it('follows a change of adapter, whose credentials never reach the link', async () => {
    const { services, server } = await startLinked();
    await resaveSettings(services, { password: 'other pool', isAdapterChange: true });
    await advanceTimers(DEBOUNCE_MS);
    expect(server.link).toBeNull();
    expect(server.listBodies(PUT_LINK)).toEqual([]);
  });

  it('is completed after a restart when the server was unreachable', async () => {
    const { watchAccess, server, relaunch } = await startLinked();
    server.isReachable = false;
    await watchAccess.abandonLink();
    await advanceTimers(MINUTE_MS);
    await relaunch();
    server.isReachable = true;
    await advanceTimers(DEBOUNCE_MS);
    expect(server.link).toBeNull();
  });

  it('is completed at the next sign-in after an offline sign-out', async () => {
    const { watchAccess, server } = await startLinked();
    server.isReachable = false;
    await watchAccess.signOut();
    await advanceTimers(MINUTE_MS);
    server.isReachable = true;
    await watchAccess.signIn(EMAIL, SIGN_IN_CODE);
    await advanceTimers(DEBOUNCE_MS);
    expect(server.link).toBeNull();
  });

  it('includes a link that is still being created', async () => {
    const { watchAccess, server } = await startSignedIn();
    server.delayMs = 3_000;
    void watchAccess.enableAccess();
    void watchAccess.revokeLink();
    await advanceTimers(10_000);
    expect(server.requests.at(-1).route).toBe('DELETE /watch/link');
  });

  it("does not take a captive portal's page for the end of a link", async () => {
    const { services, watchAccess, server } = await startLinked();
    server.replies.set('GET /watch/link/link-1/status', { status: 200, data: '<html></html>' });
    await watchAccess.signOut();
    await advanceTimers(MINUTE_MS);
    expect(services.stores.watchAccess.getState().pendingRevocations).toHaveLength(1);
  });

  it('that is pending waits for a new link, which the server would otherwise cancel', async () => {
    const { watchAccess, server } = await startLinked();
    await watchAccess.abandonLink();
    server.delayMs = 3_000;
    void watchAccess.enableAccess();
    await advanceTimers(2_000);
    expect(server.listBodies('DELETE /watch/link')).toEqual([]);
  });

  it('that release 1.0.0 left pending after a sign-out is completed at the next sign-in', async () => {
    const server = new FakeServer();
    const state = { account: null, link: null, pendingRevocationLinkId: server.createLink().linkId };
    const { services } = await startServices({
      platform: { http: server.http },
      prepareEnvironment: ({ platform }) =>
        platform.storage.values.set('warmside.watchAccess', JSON.stringify({ version: 1, state })),
    });
    await services.watchAccess.signIn(EMAIL, SIGN_IN_CODE);
    await advanceTimers(DEBOUNCE_MS);
    expect(server.link).toBeNull();
  });
});

it('treats a keychain without the account token as an expired session', async () => {
  const { services, watchAccess, platform } = await startLinked();
  platform.secureStorage.values.clear();
  await expect(watchAccess.fetchLink()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(services.stores.watchAccess.getState().account).toEqual({ email: EMAIL, isSessionExpired: true });
});
