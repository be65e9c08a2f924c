import { act, screen } from '@testing-library/react-native';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { advanceTimers, renderApp, renderConnectedApp } from '../../../support/renderApp';

const getRow = (name) => screen.getByRole('button', { name: new RegExp(`^${name}, `) });

async function openCircuits(options = {}, expandedName?: string) {
  const app = await renderConnectedApp(options);
  await app.user.press(screen.getByLabelText('Circuits'));
  if (expandedName) {
    await app.user.press(getRow(expandedName));
  }
  return app;
}

const WITH_ALIAS = { circuitSettings: { controls: { [CIRCUIT.aux3]: { alias: 'Waterfall' } } } };

describe('names', () => {
  it('shows accented, UTF-16 and padded controller names as text', async () => {
    await openCircuits({
      prepareEnvironment: ({ simulator: { panel } }) => {
        panel.updateCircuit(CIRCUIT.aux3, { name: 'Lumière   ' });
        panel.updateCircuit(CIRCUIT.fountain, { name: 'Baño', nameEncoding: 'utf16' });
      },
    });

    expect(getRow('Lumière')).toBeOnTheScreen();
    expect(getRow('Baño')).toBeOnTheScreen();
  });

  it('counts an emoji sequence as one character', async () => {
    const { user } = await openCircuits({}, 'AUX 3');

    await user.paste(screen.getByLabelText('Name'), 'Kids 👨‍👩‍👧');

    expect(screen.getByText('6/24')).toBeOnTheScreen();
  });

  it('restores the controller name when the field is cleared', async () => {
    const { user } = await openCircuits(WITH_ALIAS, 'Waterfall');

    await user.clear(screen.getByLabelText('Name'));

    expect(getRow('AUX 3')).toBeOnTheScreen();
  });

  it('explains a name that is too long, and saves no truncated one', async () => {
    const { user } = await openCircuits(WITH_ALIAS, 'Waterfall');

    await user.type(screen.getByLabelText('Name'), ' by the big rocks');

    expect(screen.getByRole('alert')).toHaveTextContent(/Use 24 characters or fewer/);
    expect(getRow('Waterfall')).toBeOnTheScreen();
  });

  it.each(['waterfall', 'Pool lights'])('says that another control is called "%s"', async (name) => {
    const { user } = await openCircuits(WITH_ALIAS, 'Cleaner');

    await user.paste(screen.getByLabelText('Name'), name);

    expect(screen.getByRole('alert')).toHaveTextContent(new RegExp(`also called “${name}”`, 'i'));
  });

  it('keeps a name that is too long while another row is open', async () => {
    const { user } = await openCircuits({}, 'AUX 3');
    await user.paste(screen.getByLabelText('Name'), 'a'.repeat(25));

    await user.press(getRow('Cleaner'));
    await user.press(screen.getByRole('button', { name: /^AUX 3, New name is too long/ }));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(25));
  });
});

describe('switches', () => {
  it('switches a circuit that is not on the dashboard from its row', async () => {
    const { user, simulator } = await openCircuits();

    await user.press(screen.getByRole('switch', { name: 'AUX 3' }));
    await advanceTimers(2_000);

    expect(simulator.panel.getCircuit(CIRCUIT.aux3).isOn).toBe(true);
    expect(screen.getByRole('switch', { name: 'AUX 3' })).toBeChecked();
  });

  it('disables only the circuit switch while offline', async () => {
    const { simulator } = await openCircuits({}, 'AUX 3');

    simulator.setFault('unplugged');
    await advanceTimers(30_000);

    expect(screen.getByRole('switch', { name: 'AUX 3' })).toBeDisabled();
    expect(screen.getByRole('switch', { name: 'Show on dashboard' })).toBeEnabled();
  });

  it('adds a circuit to the watch', async () => {
    const { user } = await openCircuits({}, 'AUX 3');

    await user.press(screen.getByRole('switch', { name: 'Show on watch' }));

    expect(screen.getByRole('button', { name: /^AUX 3, .*On the watch/ })).toBeOnTheScreen();
  });

  it('has no watch switch without a watch session', async () => {
    await openCircuits({ platform: { watchSession: null } }, 'AUX 3');

    expect(screen.queryByRole('switch', { name: 'Show on watch' })).toBeNull();
  });
});

describe('placement', () => {
  it.each([
    ['Spa jets', 'Dashboard and watch'],
    ['Cleaner', 'On the dashboard'],
    ['AUX 3', 'Only in this list'],
  ])('says of %s "%s"', async (name, expectedText) => {
    await openCircuits();

    expect(getRow(name)).toHaveTextContent(expectedText, { exact: false });
  });
});

describe('assignment', () => {
  it('returns a circuit to the other control when it is ticked and unticked', async () => {
    const circuitSettings = { poolLightsCircuitIds: [CIRCUIT.aux3] };
    const { user } = await openCircuits({ circuitSettings }, 'Spa jets');
    await user.press(screen.getByRole('button', { name: 'Change circuits' }));

    await user.press(screen.getByRole('checkbox', { name: /^AUX 3/ }));
    await user.press(screen.getByRole('checkbox', { name: /^AUX 3/ }));

    expect(screen.getByRole('checkbox', { name: /^AUX 3, .*Now used for Pool lights/ })).not.toBeChecked();
  });

  it('assigns Spa jets on a controller where none were detected', async () => {
    const prepareEnvironment = ({ simulator }) =>
      simulator.panel.updateCircuit(CIRCUIT.jets, { name: 'Air Blower' });
    const { user, simulator, relaunch } = await openCircuits({ prepareEnvironment });

    await user.press(screen.getByRole('button', { name: /^Spa jets, Not set up/ }));
    await user.press(screen.getByRole('checkbox', { name: /^Air Blower/ }));
    await relaunch();
    await user.press(screen.getByRole('switch', { name: 'Spa jets' }));

    expect(simulator.log.writes).toMatchObject([{ circuitId: CIRCUIT.jets, isOn: true }]);
  });

  it('returns to the detected circuits with "Choose automatically"', async () => {
    const circuitSettings = { poolLightsCircuitIds: [CIRCUIT.aux3] };
    const { user } = await openCircuits({ circuitSettings }, 'Pool lights');

    await user.press(screen.getByRole('button', { name: 'Change circuits' }));
    await user.press(screen.getByRole('switch', { name: 'Choose automatically' }));

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^Pool Light/);
  });

  it('keeps a main control expanded when its circuits change', async () => {
    const { services } = await openCircuits({}, 'Pool lights');

    await act(() =>
      services.circuitSettings.assignCircuits('poolLights', [CIRCUIT.poolLight, CIRCUIT.spaLight]),
    );

    expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(/^Pool lights/);
  });
});

describe('before the first state', () => {
  async function openUnplugged() {
    const { user } = await renderApp({
      config: {},
      prepareEnvironment: ({ simulator }) => simulator.setFault('unplugged'),
    });
    await user.press(screen.getByLabelText('Circuits'));
  }

  it('shows a skeleton while connecting', async () => {
    await openUnplugged();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('says that circuits are not loaded when the connection fails', async () => {
    await openUnplugged();

    await advanceTimers(14_000);

    expect(screen.getByText("Circuits aren't loaded yet")).toBeOnTheScreen();
  });
});
