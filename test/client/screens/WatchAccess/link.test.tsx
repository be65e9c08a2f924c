import { act, screen } from '@testing-library/react-native';
import { createErrorReply } from '../../../support/FakeServer';
import { advanceTimers } from '../../../support/renderApp';
import { renderWatchAccess } from '../../../support/renderWatchAccess';
import { resaveSettings } from '../../../support/resaveSettings';

const ENABLE = 'Enable independent watch access';

describe('before linking', () => {
  it('says what is sent to the server', async () => {
    await renderWatchAccess('signedIn');
    expect(screen.getByText('Your system name, remote password and adapter ID')).toBeVisible();
  });

  it('asks for remote access first', async () => {
    await renderWatchAccess('signedIn', { config: { mode: 'local', systemName: '' } });
    expect(screen.getByText('Remote access needed')).toBeVisible();
    expect(screen.queryByRole('button', { name: ENABLE })).toBeNull();
  });

  it('says that no watch is paired', async () => {
    await renderWatchAccess('signedIn', {
      prepareEnvironment: ({ platform }) => platform.watchSession.pairing.setState({ isPaired: false }),
    });
    expect(screen.getByText('Pair an Apple Watch with this phone')).toBeVisible();
  });

  it('shows progress, then waits for the watch', async () => {
    const { press, server } = await renderWatchAccess('signedIn');
    server.delayMs = 3_000;
    await press(ENABLE);
    expect(screen.getByRole('button', { name: ENABLE })).toBeBusy();
    await advanceTimers(3_000);
    expect(screen.getByText('Open Warmside on your watch to finish')).toBeVisible();
  });

  it('says that the remote password was rejected', async () => {
    const { press, server } = await renderWatchAccess('signedIn');
    server.replies.set('POST /watch/link', createErrorReply(502, 'passwordRejected'));
    await press(ENABLE);
    expect(screen.getByText(/^Remote password rejected/)).toBeVisible();
  });

  it('shows the link of a request whose reply was lost', async () => {
    const { press, server } = await renderWatchAccess('signedIn');
    server.lostReplyRoute = 'POST /watch/link';
    await press(ENABLE);
    expect(screen.getByText('Already linked')).toBeVisible();
  });

  it('revokes a link from another phone', async () => {
    const { press, answerDialog, server } = await renderWatchAccess('signedIn', {
      prepareServer: (server) => server.createLink(),
    });
    await press('Revoke');
    await answerDialog('Revoke');
    expect(server.link).toBeNull();
    expect(screen.queryByText('Already linked')).toBeNull();
  });
});

describe('while linked', () => {
  it('shows the last contact', async () => {
    await renderWatchAccess('linked', {
      prepareServer: (server) => (server.link.lastContactAt = new Date(Date.now() - 150_000).toISOString()),
    });
    expect(screen.getByText('Last contact 2 minutes ago')).toBeVisible();
  });

  it('recovers from an unreachable server with Retry', async () => {
    const { press, server } = await renderWatchAccess('linked', {
      prepareServer: (server) => (server.isReachable = false),
    });
    expect(screen.getByText(/Can't reach the Warmside server/)).toBeVisible();
    server.isReachable = true;
    await press('Retry');
    expect(screen.queryByText(/Can't reach the Warmside server/)).toBeNull();
  });

  it('sends the password again on Retry after the relay has reported a rejection', async () => {
    const { press } = await renderWatchAccess('linked', {
      prepareServer: (server) => (server.link.isPasswordRejected = true),
    });
    await press('Retry');
    expect(screen.queryByText('Remote password rejected')).toBeNull();
  });

  it('stops reporting unsent changes after a successful Retry', async () => {
    const { press, server, services } = await renderWatchAccess('linked', {
      prepareServer: (server) => (server.link.isPasswordRejected = true),
    });
    server.replies.set('PUT /watch/link', createErrorReply(502, 'adapterUnreachable'));
    await act(() => resaveSettings(services, { password: 'warmside 2' }));
    await advanceTimers(2_000);
    expect(screen.getByText(/haven't reached the server yet/)).toBeVisible();

    server.replies.clear();
    await press('Retry');

    expect(screen.queryByText(/haven't reached the server yet/)).toBeNull();
  });

  it('links again for a watch that has lost its token', async () => {
    const { press, answerDialog, services } = await renderWatchAccess('linked');
    await act(() => services.watchAccess.acknowledgeHandover('link-1'));
    await press('Link watch again');
    await answerDialog('Link watch again');
    expect(await services.watchAccess.readRelayCredentials()).toMatchObject({ relayToken: 'relay-token-2' });
  });

  it('says that a revocation is pending until the server is back', async () => {
    const { press, answerDialog, server } = await renderWatchAccess('linked');
    server.isReachable = false;
    await press('Revoke');
    await answerDialog('Revoke');
    expect(screen.getByText('Not revoked yet')).toBeVisible();

    server.isReachable = true;
    await advanceTimers(2_000);

    expect(server.link).toBeNull();
    expect(screen.queryByText('Not revoked yet')).toBeNull();
  });

  it.each(['Sign out', 'Delete account'])('"%s" removes the link and the account token', async (label) => {
    const { press, answerDialog, server, platform } = await renderWatchAccess('linked');
    await press(label);
    await answerDialog(label);
    expect(server).toMatchObject({ link: null, isSessionValid: false });
    expect([...platform.secureStorage.values.keys()]).toEqual(['warmside.remotePassword']);
    expect(screen.getByLabelText('Email')).toBeVisible();
  });

  it('stays linked when the user cancels a sign-out that cannot reach the server', async () => {
    const { press, answerDialog, server, nativeUi } = await renderWatchAccess('linked');
    server.isReachable = false;
    await press('Sign out');
    await answerDialog('Sign out');
    expect(nativeUi.dialog).toMatchObject({ title: 'Server unreachable', confirmLabel: 'Continue anyway' });
    await answerDialog('Cancel');
    expect(screen.getByRole('button', { name: 'Revoke' })).toBeVisible();
  });
});
