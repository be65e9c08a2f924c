import { showToast } from '@/lib/toast';
import { act, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { advanceTimers, renderApp } from '../../support/renderApp';

function showFailures(...titles: string[]) {
  act(() => titles.forEach((title) => showToast({ type: 'error', title })));
}

it('keeps a toast on screen when another follows it', async () => {
  await renderApp();
  showFailures('Spa heat is still on');
  await advanceTimers(2_000);

  showFailures('Still off: Spa jets');

  expect(screen.getByRole('alert', { name: 'Spa heat is still on' })).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: 'Still off: Spa jets' })).toBeOnTheScreen();
});

it('shows every toast of one render', async () => {
  await renderApp();

  showFailures('First', 'Second');

  expect(screen.getAllByRole('alert')).toHaveLength(2);
});

it('shows a repeated toast once', async () => {
  await renderApp();

  showFailures('Repeated', 'Repeated');

  expect(screen.getAllByRole('alert')).toHaveLength(1);
});

it('does not bring back a toast that has expired', async () => {
  await renderApp();
  showFailures('First');
  await advanceTimers(6_000);

  showFailures('Second');

  expect(screen.getByRole('alert')).toHaveTextContent(/Second/);
});

it('shows a toast above an open sheet', async () => {
  const { user } = await renderApp();
  await user.press(screen.getByRole('button', { name: /compatible/ }));

  showFailures('Failure');

  expect(within(screen.UNSAFE_getByType(Modal)).getByRole('alert')).toHaveTextContent(/Failure/);
});
