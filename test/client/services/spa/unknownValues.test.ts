import { CIRCUIT, HEAT_MODE } from '../../../../dev/simulator/createSimulator';
import { NJSPC_CONFIG } from '../../../support/seedStorage';
import { advanceTimers, startServices } from '../../../support/startServices';

const POLL_TIME_MS = 12_000;

/** Connects to njsPC with the spa's heat mode Off. `editState` changes every later /state/all response. */
async function startOnNjspc() {
  const app = await startServices({
    config: NJSPC_CONFIG,
    prepareEnvironment: ({ simulator }) => simulator.panel.updateBody('spa', { heatMode: HEAT_MODE.off }),
  });
  await advanceTimers(POLL_TIME_MS);
  /** Returns a function that ends the editing. */
  const editState = (edit) => {
    const { response: interceptors } = app.platform.http.interceptors;
    const interceptorId = interceptors.use((response) => {
      if (response.config.url.endsWith('/state/all')) {
        const state = JSON.parse(response.data);
        edit(state);
        response.data = JSON.stringify(state);
      }
      return response;
    });
    return () => interceptors.eject(interceptorId);
  };
  return { ...app, editState };
}

async function startWarmingSpa() {
  const app = await startOnNjspc();
  await app.services.reminders.setEnabled('spaHeat', true);
  void app.services.spaSequence.warmSpa();
  await advanceTimers(POLL_TIME_MS);
  return app;
}

describe.each([
  ['heat mode', ({ temps }) => delete temps.bodies[1].heatMode],
  ['record', ({ temps }) => temps.bodies.pop()],
])("while njsPC omits the spa's %s", (_, omitValue) => {
  it('Done sets the heat mode back to Off', async () => {
    const { services, simulator, editState } = await startWarmingSpa();
    const stopEditing = editState(omitValue);
    await advanceTimers(POLL_TIME_MS);
    stopEditing();

    void services.spaSequence.finishSpa();
    await advanceTimers(POLL_TIME_MS);

    expect(simulator.panel.getBody('spa').heatMode).toBe(HEAT_MODE.off);
  });

  it('the heat reminder stays scheduled', async () => {
    const { platform, editState } = await startWarmingSpa();

    editState(omitValue);
    await advanceTimers(POLL_TIME_MS);

    expect(await platform.notifier.listScheduled()).toMatchObject([
      { id: expect.stringContaining('spaHeat') },
    ]);
  });

  it('the heat is not reported as off', async () => {
    const { services, editState } = await startWarmingSpa();

    editState((state) => {
      delete state.temps.bodies[1].heatStatus;
      omitValue(state);
    });
    await advanceTimers(POLL_TIME_MS);

    expect(services.stores.spaReadiness.getState().readiness.phase).not.toBe('heatOff');
  });
});

it('keeps the reminder of Manual Heat while the heat status is unknown', async () => {
  const { services, simulator, editState } = await startOnNjspc();
  simulator.panel.updateEquipment({ hasManualHeat: true });
  simulator.panel.setCircuit(CIRCUIT.spa, true);
  await services.reminders.setEnabled('spaHeat', true);
  await advanceTimers(POLL_TIME_MS);

  editState(({ temps }) => delete temps.bodies[1].heatStatus);
  await advanceTimers(POLL_TIME_MS);

  expect(services.stores.reminders.getState().spaHeat.timer).not.toBeNull();
});

it('does not report a command as ineffective while its value is unknown', async () => {
  const { services, editState } = await startOnNjspc();
  editState(({ circuits }) => delete circuits[1].isOn);

  void services.commands.sendCommand({ type: 'setCircuit', circuitId: 2, isOn: true }, 'control');
  await advanceTimers(2 * POLL_TIME_MS);

  expect(Object.values(services.stores.writes.getState().records)).toMatchObject([{ status: 'unknown' }]);
});
