import { appState, showPermissionPrompt } from '@/platform/appState';
import { AppState, Platform } from 'react-native';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() }, Platform: {} }));

function subscribeOn(os) {
  Platform.OS = os;
  AppState.currentState = 'active';
  const listener = jest.fn();
  appState.subscribe(listener);
  return listener;
}

function emitStates(...states) {
  const [, emitChange] = (AppState.addEventListener as jest.Mock).mock.lastCall;
  for (const state of states) {
    AppState.currentState = state;
    emitChange(state);
  }
}

it("treats the iOS state 'inactive' as the foreground", () => {
  const listener = subscribeOn('ios');

  emitStates('inactive', 'active', 'inactive', 'background', 'inactive', 'active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it("stays in the foreground behind Android's permission prompt", async () => {
  const listener = subscribeOn('android');

  await showPermissionPrompt(async () => emitStates('background', 'active'));

  expect(listener).not.toHaveBeenCalled();
});

it('reports the background again after a prompt has failed', async () => {
  const listener = subscribeOn('android');
  await showPermissionPrompt(() => Promise.reject(new Error('No activity'))).catch(() => undefined);

  emitStates('background');

  expect(listener.mock.calls).toEqual([[false]]);
});

it('reports an iPhone that is locked during a prompt', async () => {
  const listener = subscribeOn('ios');

  await showPermissionPrompt(async () => emitStates('inactive', 'background'));

  expect(listener.mock.calls).toEqual([[false]]);
});
