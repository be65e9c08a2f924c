import { appState } from '@/platform/appState';
import { AppState } from 'react-native';

jest.mock('react-native', () => ({ AppState: { currentState: 'active', addEventListener: jest.fn() } }));

it("treats the iOS state 'inactive' as the foreground", () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitChange] = (AppState.addEventListener as jest.Mock).mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'].forEach((status) =>
    emitChange(status),
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
