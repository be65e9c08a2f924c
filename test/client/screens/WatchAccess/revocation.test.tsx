import { act, screen } from '@testing-library/react-native';
import { EMAIL, SIGN_IN_CODE, type FakeServer } from '../../../support/FakeServer';
import { advanceTimers } from '../../../support/renderApp';
import {
  QUERY_DELAY_MS,
  renderSettingsWithServer,
  renderWatchAccess,
} from '../../../support/renderWatchAccess';
import { fillField } from '../../../support/userActions';

const SYNC_DELAY_MS = 2_000;

function deleteAccountElsewhere(server: FakeServer) {
  server.link = null;
  server.isSessionValid = false;
}

async function signOutOffline({ press, answerDialog, server }) {
  server.isReachable = false;
  await press('Sign out');
  await answerDialog('Sign out');
  await answerDialog('Continue anyway');
  server.isReachable = true;
}

describe('a link that this installation does not have', () => {
  const prepareServer = (server: FakeServer) => server.createLink();

  it('is revoked by "Sign out"', async () => {
    const { press, answerDialog, server } = await renderWatchAccess('signedIn', { prepareServer });
    await press('Sign out');
    await answerDialog('Sign out');
    expect(server.link).toBeNull();
  });

  it('is revoked by "Forget controller", although the phone has never seen it', async () => {
    const { press, answerDialog, server } = await renderSettingsWithServer('signedIn');
    server.createLink();
    await press('Forget controller');
    await answerDialog('Forget');
    expect(server.link).toBeNull();
  });

  it('is reported after a sign-out that cannot reach the server', async () => {
    await signOutOffline(await renderWatchAccess('signedIn', { prepareServer }));
    expect(screen.getByText('Not revoked yet')).toBeVisible();
  });
});

describe('"Not revoked yet"', () => {
  it('stays when another email signs in', async () => {
    const app = await renderWatchAccess('linked');
    await signOutOffline(app);
    await act(() => app.services.watchAccess.signIn('neighbour@example.com', SIGN_IN_CODE));
    await advanceTimers(SYNC_DELAY_MS);
    expect(screen.getByText('Not revoked yet')).toBeVisible();
  });

  it('ends without a sign-in when another phone has deleted the account', async () => {
    const app = await renderWatchAccess('linked');
    await signOutOffline(app);
    deleteAccountElsewhere(app.server);
    await advanceTimers(SYNC_DELAY_MS);
    expect(screen.queryByText('Not revoked yet')).toBeNull();
  });

  it('does not follow a sign-out from an account that another phone has deleted', async () => {
    const { press } = await renderWatchAccess('linked', { prepareServer: deleteAccountElsewhere });
    await press('Sign out');
    expect(screen.queryByText(/^(Not revoked yet|Sign in again)$/)).toBeNull();
  });
});

describe('the Settings row', () => {
  it.each([
    ['Online', () => undefined],
    ['Off', (server) => (server.link = null)],
    ['Needs attention', (server) => (server.link.isPasswordRejected = true)],
    ['Linked elsewhere', (server) => server.createLink()],
    ['Sign in again', (server) => (server.isSessionValid = false)],
    ["Can't check", (server) => (server.isReachable = false)],
  ])('says "%s" as the server does, when the tab is opened again', async (status, changeServer) => {
    const { server, user } = await renderSettingsWithServer('linked');
    await user.press(screen.getByLabelText('Circuits'));
    changeServer(server);
    await user.press(screen.getByLabelText('Settings'));
    await advanceTimers(QUERY_DELAY_MS);
    expect(screen.getByRole('button', { name: `Watch access, ${status}` })).toBeVisible();
  });

  it('does not say "Off" after a reinstall, when the link may still work', async () => {
    await renderSettingsWithServer('signedOut');
    expect(screen.getByRole('button', { name: 'Watch access, Not signed in' })).toBeVisible();
  });

  it('says that a revocation has not arrived', async () => {
    const { server, services } = await renderSettingsWithServer('linked');
    server.isReachable = false;
    await act(() => services.watchAccess.revokeOrAbandonLink());
    expect(screen.getByRole('button', { name: 'Watch access, Not revoked yet' })).toBeVisible();
  });
});

describe('removing the remote login', () => {
  async function removeRemoteLogin(labels = ['System name', 'Remote password']) {
    const app = await renderSettingsWithServer('linked');
    await app.press(/^Connection,/);
    for (const label of labels) {
      await fillField(label, '');
    }
    await app.press('Save');
    await advanceTimers(SYNC_DELAY_MS);
    return app;
  }

  it.each([
    ['Revoke', null],
    ['Keep access', expect.objectContaining({ linkId: 'link-1' })],
  ])('offers "%s"', async (label, expectedLink) => {
    const { answerDialog, server } = await removeRemoteLogin();
    await answerDialog(label);
    expect(server.link).toEqual(expectedLink);
  });

  it('offers to revoke when only the password is removed', async () => {
    const { answerDialog, server } = await removeRemoteLogin(['Remote password']);
    await answerDialog('Revoke');
    expect(server.link).toBeNull();
  });

  it('leaves no copy of the password in the keychain, although access is kept', async () => {
    const { answerDialog, platform } = await removeRemoteLogin();
    await answerDialog('Keep access');
    await advanceTimers(SYNC_DELAY_MS);
    expect([...platform.secureStorage.values.values()].join()).not.toContain('warmside');
  });
});

describe('"Forget controller"', () => {
  it('says that it revokes watch access', async () => {
    const { press, nativeUi } = await renderSettingsWithServer('linked');
    await press('Forget controller');
    expect(nativeUi.dialog.message).toContain('revokes watch access');
  });

  it('names the account of a link that it cannot revoke', async () => {
    const { press, nativeUi, services } = await renderSettingsWithServer('linked');
    await act(() => services.watchAccess.signOut());
    await press('Forget controller');
    expect(nativeUi.dialog.message).toContain(`Sign in as ${EMAIL} to revoke it`);
  });

  it('leaves no link and no session on the server', async () => {
    const { press, answerDialog, server } = await renderSettingsWithServer('linked');
    await press('Forget controller');
    await answerDialog('Forget');
    expect(server).toMatchObject({ link: null, isSessionValid: false });
  });

  it('empties the keychain', async () => {
    const { press, answerDialog, platform } = await renderSettingsWithServer('linked');
    await press('Forget controller');
    await answerDialog('Forget');
    expect(platform.secureStorage.values.size).toBe(0);
  });

  it.each(['Revoke', 'Delete account'])(
    'without the server leaves "%s" reachable from Welcome',
    async (label) => {
      const { press, answerDialog, server } = await renderSettingsWithServer('linked');
      server.isReachable = false;
      await press('Forget controller');
      await answerDialog('Forget');
      await answerDialog('Continue anyway');
      server.isReachable = true;

      await press('Watch access');
      await fillField('Email', EMAIL);
      await press('Send code');
      await fillField('Six-digit code', SIGN_IN_CODE);
      await advanceTimers(QUERY_DELAY_MS);
      await press(label);
      await answerDialog(label);

      expect(server.link).toBeNull();
    },
  );
});
