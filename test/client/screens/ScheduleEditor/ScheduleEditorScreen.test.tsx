import { act, screen } from '@testing-library/react-native';
import { CIRCUIT, DAY, HEAT_MODE, SCHEDULE_FLAG } from '../../../../dev/simulator/createSimulator';
import { advanceTimers } from '../../../support/renderApp';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { selectOption } from '../../../support/selectOption';
import { pickDateTime, pressButton } from '../../../support/userActions';
import { LIGHT_RECORD } from '../../services/schedules/scheduleScenario';
import {
  enterLightSchedule,
  isEditorOpen,
  LIGHT_ROW,
  renderSchedules,
  saveSchedule,
} from '../Schedules/scheduleActions';

const SPA_RECORD = {
  ...LIGHT_RECORD,
  circuitId: CIRCUIT.spa,
  flags: SCHEDULE_FLAG.applySetpoint,
  heatMode: HEAT_MODE.heater,
  heatSetpoint: 101,
};

async function openEditor(record = LIGHT_RECORD, options = {}) {
  const app = await renderSchedules([record], options);
  await pressButton(app.user, / · Fri, Sat/);
  return app;
}

describe('bad input', () => {
  it('names a missing circuit and missing days, and writes nothing', async () => {
    const app = await renderSchedules();
    await pressButton(app.user, 'Add schedule');

    await saveSchedule(app);

    expect(screen.getByRole('alert', { name: 'Choose a circuit.' })).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: 'Choose at least one day.' })).toBeOnTheScreen();
    expect(app.simulator.log.writes).toEqual([]);
  });

  it('names equal times, and writes nothing', async () => {
    const app = await openEditor();

    await pickDateTime(app, 'End', '19:00');
    await saveSchedule(app);

    expect(screen.getByText('Start and end must be different times.')).toBeOnTheScreen();
    expect(app.simulator.log.writes).toEqual([]);
  });

  it('names the limits for an out-of-range target, and writes nothing', async () => {
    const app = await openEditor({ ...SPA_RECORD, heatSetpoint: 110 });

    await saveSchedule(app);

    expect(screen.getByText('Choose a target from 40° to 104°.')).toBeOnTheScreen();
    expect(app.simulator.log.writes).toEqual([]);
  });
});

describe('heat', () => {
  it('keeps an untouched °F target while the app shows °C', async () => {
    const app = await openEditor(SPA_RECORD, { preferences: { units: 'C' } });

    await pickDateTime(app, 'End', '22:00');
    await saveSchedule(app);

    expect(app.simulator.panel.getSchedules()).toMatchObject([{ ...SPA_RECORD, endMinute: 22 * 60 }]);
  });

  it("steps in the display unit and writes in the controller's", async () => {
    const app = await openEditor(SPA_RECORD, { preferences: { units: 'C' } });

    await pressButton(app.user, 'Increase Target');
    expect(screen.getByText('39°')).toBeOnTheScreen();
    await saveSchedule(app);

    expect(app.simulator.panel.getSchedules()).toMatchObject([{ heatSetpoint: 102 }]);
  });

  it("does not carry the spa's heat over to the pool", async () => {
    const app = await openEditor(SPA_RECORD);

    await selectOption(app.user, 'Circuit', 'Pool circulation');
    await saveSchedule(app);

    expect(app.simulator.panel.getSchedules()).toMatchObject([
      { circuitId: CIRCUIT.pool, flags: 0, heatMode: HEAT_MODE.unchanged },
    ]);
  });

  it("says so when heat depends on the adapter's computer", async () => {
    const app = await openEditor({ ...LIGHT_RECORD, circuitId: CIRCUIT.spa }, { config: NJSPC_CONFIG });

    await selectOption(app.user, 'Heat mode', 'Heater');

    expect(screen.getByText(/only while its computer is running/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('shows progress, then the list, for a write that takes 20 s to appear', async () => {
    const app = await renderSchedules([], { simulator: { scheduleWriteDelayMs: 20_000 } });
    await enterLightSchedule(app);

    await saveSchedule(app, 19_000);
    expect(screen.getByText('Saving to the controller…')).toBeOnTheScreen();
    await advanceTimers(3_000);

    expect(screen.getByRole('button', { name: LIGHT_ROW })).toBeOnTheScreen();
  });

  it('keeps the form after a failure, and saves one schedule on the next attempt', async () => {
    const app = await renderSchedules();
    await enterLightSchedule(app);
    await act(async () => app.simulator.setFault('scheduleUpdateRefused'));
    await saveSchedule(app);
    expect(screen.getByText("Couldn't save the schedule")).toBeOnTheScreen();

    await act(async () => app.simulator.clearFault('scheduleUpdateRefused'));
    await saveSchedule(app);

    expect(app.simulator.panel.getSchedules()).toMatchObject([LIGHT_RECORD]);
  });

  it('asks about a record that changed elsewhere, and applies only the edited field', async () => {
    const app = await openEditor();
    await pickDateTime(app, 'End', '22:00');
    await act(async () => void app.simulator.panel.putSchedule({ ...LIGHT_RECORD, id: 700, days: DAY.sun }));

    await saveSchedule(app);
    expect(app.simulator.log.writes).toEqual([]);
    await app.nativeUi.answerDialog('Apply my changes');
    await advanceTimers(1_000);

    expect(app.simulator.panel.getSchedules()).toMatchObject([{ days: DAY.sun, endMinute: 22 * 60 }]);
  });
});

describe('deleting', () => {
  it.each([
    ['Delete', 0],
    ['Cancel', 1],
  ])('after the answer "%s" leaves %i schedules', async (answer, expectedCount) => {
    const app = await openEditor();

    await pressButton(app.user, 'Delete schedule');
    await app.nativeUi.answerDialog(answer);
    await advanceTimers(1_000);

    expect(app.simulator.panel.getSchedules()).toHaveLength(expectedCount);
  });
});

describe('leaving', () => {
  it('closes an unedited form without asking', async () => {
    const app = await openEditor();

    await pressButton(app.user, 'Cancel');

    expect(app.nativeUi.dialog).toBeNull();
    expect(isEditorOpen()).toBe(false);
  });

  it.each([
    ['Keep editing', true],
    ['Discard', false],
  ])('after the answer "%s" has the editor open: %s', async (answer, expected) => {
    const app = await openEditor();
    await app.user.press(screen.getByRole('checkbox', { name: 'Monday' }));

    await pressButton(app.user, 'Cancel');
    await app.nativeUi.answerDialog(answer);

    expect(isEditorOpen()).toBe(expected);
  });

  it('asks when the native back gesture is used', async () => {
    const app = await openEditor();
    await app.user.press(screen.getByRole('checkbox', { name: 'Monday' }));

    const [editorScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });
    await act(async () => editorScreen.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));

    expect(app.nativeUi.dialog).toMatchObject({ title: 'Discard your changes?' });
  });
});

it("lists the weekdays from the device's first day", async () => {
  await openEditor(LIGHT_RECORD, { device: { firstWeekday: 1 } });

  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Sunday');
});

describe('a save that is not confirmed', () => {
  const FAILURE_DELAY_MS = 60_000;

  async function startSave() {
    const app = await openEditor();
    app.simulator.setFault('ignoreCommands');
    await pickDateTime(app, 'End', '22:00');
    await saveSchedule(app);
    return app;
  }

  it('is reported once, inside the editor', async () => {
    await startSave();

    await advanceTimers(FAILURE_DELAY_MS);

    expect(screen.getByText("Controller didn't confirm", { includeHiddenElements: true })).toBeVisible();
  });

  it('is reported by a toast after the user has left', async () => {
    const app = await startSave();
    await pressButton(app.user, 'Cancel');
    await pressButton(app.user, 'Leave');

    const toast = await screen.findByRole(
      'alert',
      { name: /Controller didn't confirm/ },
      { timeout: FAILURE_DELAY_MS, interval: 1_000 },
    );

    expect(toast).toBeOnTheScreen();
  });
});
