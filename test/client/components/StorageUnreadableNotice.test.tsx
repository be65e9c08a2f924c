import { screen } from '@testing-library/react-native';
import { advanceTimers, renderApp } from '../../support/renderApp';

const renderWithUnreadableStorage = () =>
  renderApp({ config: {}, prepareEnvironment: ({ platform }) => void (platform.storage.failsReads = true) });

it('says that the settings cannot be read, instead of offering a new setup', async () => {
  await renderWithUnreadableStorage();

  expect(screen.getByText("Can't read your saved settings")).toBeOnTheScreen();
});

it('gives way to the Dashboard once they can be read', async () => {
  const { platform } = await renderWithUnreadableStorage();

  platform.storage.failsReads = false;
  await advanceTimers(2_000);

  expect(screen.getByRole('switch', { name: 'Pool lights' })).toBeOnTheScreen();
});
