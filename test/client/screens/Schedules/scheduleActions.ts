import { screen } from '@testing-library/react-native';
import type { EnvironmentOptions } from '../../../support/createTestEnvironment';
import { renderConnectedApp } from '../../../support/renderApp';
import { selectOption } from '../../../support/selectOption';
import { pickDateTime, pressButton } from '../../../support/userActions';

/** Matches the row of LIGHT_RECORD. */
export const LIGHT_ROW = /^Pool lights, 7:00\sPM – 11:00\sPM · Fri, Sat/;

/** Opens the Schedules tab of a controller that holds only the simulator records `records`. */
export async function renderSchedules(records = [], options: EnvironmentOptions = {}) {
  const app = await renderConnectedApp({
    ...options,
    simulator: { hasSchedules: false, ...options.simulator },
    prepareEnvironment: (environment) => {
      records.forEach((record) => environment.simulator.panel.putSchedule(record));
      return options.prepareEnvironment?.(environment);
    },
  });
  await app.user.press(screen.getByLabelText('Schedules'));
  return app;
}

/** Opens the editor and enters Pool lights, Friday and Saturday, 19:00 to 23:00. */
export async function enterLightSchedule(app) {
  await pressButton(app.user, 'Add schedule');
  await selectOption(app.user, 'Circuit', 'Pool lights');
  await app.user.press(screen.getByRole('checkbox', { name: 'Friday' }));
  await app.user.press(screen.getByRole('checkbox', { name: 'Saturday' }));
  await pickDateTime(app, 'Start', '19:00');
  await pickDateTime(app, 'End', '23:00');
}

export async function saveSchedule(app, durationMs = 1_000) {
  await pressButton(app.user, 'Save', durationMs);
}

export function isEditorOpen() {
  return screen.queryByRole('checkbox', { name: 'Friday' }) !== null;
}
