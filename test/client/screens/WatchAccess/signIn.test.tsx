import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorReply, EMAIL, SIGN_IN_CODE } from '../../../support/FakeServer';
import { advanceTimers } from '../../../support/renderApp';
import { QUERY_DELAY_MS, renderWatchAccess } from '../../../support/renderWatchAccess';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { fillField } from '../../../support/userActions';

async function renderCodeForm() {
  const app = await renderWatchAccess('signedOut');
  await fillField('Email', ' Owner@Example.com ');
  await app.press('Send code');
  return app;
}

async function submitCode(code: string) {
  await fillField('Six-digit code', code);
  await advanceTimers(QUERY_DELAY_MS);
}

/** The native stack reports the back button and the swipe gesture as a dismissal. */
async function leaveCodeForm() {
  fireEvent(screen.getByLabelText('Six-digit code'), 'dismissed', { nativeEvent: { dismissCount: 1 } });
  await advanceTimers(0);
}

it('signs in with the email and the code as people type them', async () => {
  const { server } = await renderCodeForm();
  await submitCode('123 456');
  expect(server.listBodies('POST /auth/verify')).toEqual([{ email: EMAIL, code: SIGN_IN_CODE }]);
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

it('explains an invalid email without a request', async () => {
  const { press, server } = await renderWatchAccess('signedOut');
  await fillField('Email', 'owner@example');
  await press('Send code');
  expect(screen.getByRole('alert', { name: /Enter an email address/ })).toBeVisible();
  expect(server.requests).toEqual([]);
});

it.each([
  [/Can't reach the Warmside server/, { status: 502, data: 'Bad Gateway' }],
  [/couldn't send the email/, createErrorReply(503, 'mailUnavailable')],
  [/Try again in 42 minutes/, createErrorReply(429, 'rateLimited', { 'retry-after': '2500' })],
])('keeps the email and says %s', async (message, reply) => {
  const { press, server } = await renderWatchAccess('signedOut');
  server.replies.set('POST /auth/code', reply);
  await fillField('Email', EMAIL);
  await press('Send code');
  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

it('explains an incomplete code without a request', async () => {
  const { press, server } = await renderCodeForm();
  await fillField('Six-digit code', '12345');
  await press('Sign in');
  expect(screen.getByRole('alert', { name: /Enter the six digits/ })).toBeVisible();
  expect(server.listBodies('POST /auth/verify')).toEqual([]);
});

it('says that a code is wrong', async () => {
  await renderCodeForm();
  await submitCode('654321');
  expect(screen.getByRole('alert', { name: /That code isn't right/ })).toBeVisible();
});

it('replaces an expired code with a new one', async () => {
  const { press, server } = await renderCodeForm();
  server.replies.set('POST /auth/verify', createErrorReply(400, 'codeExpired'));
  await submitCode(SIGN_IN_CODE);
  expect(screen.getByRole('alert', { name: /That code has expired/ })).toBeVisible();

  await press('Send a new code');

  expect(server.listBodies('POST /auth/code')).toEqual(Array(2).fill({ email: EMAIL, language: 'en' }));
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('signs in to the same account again after the session has expired, and keeps the link', async () => {
  const { press } = await renderWatchAccess('linked', {
    prepareServer: (server) => (server.isSessionValid = false),
  });
  expect(screen.getByText('Sign in again')).toBeVisible();

  await press('Send code');
  await submitCode(SIGN_IN_CODE);

  expect(screen.getByRole('button', { name: 'Revoke' })).toBeVisible();
});

it('keeps the code form when the user goes back and returns', async () => {
  const { press } = await renderCodeForm();
  await leaveCodeForm();
  await press(/^Watch access/);
  expect(screen.getByLabelText('Six-digit code')).toBeVisible();
});

it('asks for the email again when the user returns after the code has expired', async () => {
  const { press } = await renderCodeForm();
  await leaveCodeForm();
  jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await press(/^Watch access/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

it('accepts a code that arrives although its request has failed', async () => {
  const { press, server } = await renderWatchAccess('signedOut');
  server.replies.set('POST /auth/code', createErrorReply(503, 'mailUnavailable'));
  await fillField('Email', EMAIL);
  await press('Send code');

  await press('Enter a code I received');
  await submitCode(SIGN_IN_CODE);

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

it("signs in with another email after the session has expired, and reports the first account's link", async () => {
  const { press } = await renderWatchAccess('linked', {
    prepareServer: (server) => (server.isSessionValid = false),
  });
  await press('Send code');
  await press('Use another email');
  await fillField('Email', 'neighbour@example.com');
  await press('Send code');
  await submitCode(SIGN_IN_CODE);

  expect(screen.getByText(/Sign in as owner@example.com to revoke it/)).toBeVisible();
});

it('reaches an existing account with an adapter without remote access', async () => {
  const { press } = await renderWatchAccess('signedOut', { config: NJSPC_CONFIG, platform: {} });
  await press('Manage an existing account');
  expect(screen.getByLabelText('Email')).toBeVisible();
});

it('offers no sign-in for an adapter without remote access', async () => {
  await renderWatchAccess('signedOut', { config: NJSPC_CONFIG, platform: {} });
  expect(screen.getByText('Not available with this adapter')).toBeVisible();
  expect(screen.queryByLabelText('Email')).toBeNull();
});
