import { screen } from '@testing-library/react-native';
import { advanceTimers, renderConnectedApp } from '../../../support/renderApp';

export async function openEquipment(user) {
  await user.press(screen.getByRole('button', { name: /^Equipment/ }));
  await advanceTimers(0);
}

export async function renderEquipment(options = {}) {
  const app = await renderConnectedApp(options);
  await openEquipment(app.user);
  return app;
}
