import { findBody, findCircuit } from '@shared/domain/controllerState';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { reloadState, requireReady, runUntilSettled } from '../driverHarness';
import { DRIVERS } from './drivers';

describe.each(DRIVERS)('$adapterType', ({ getId, openDriver }) => {
  it('classifies the circuits', async () => {
    const state = requireReady((await openDriver()).snapshot);

    expect(findCircuit(state, getId('jets'))).toMatchObject({ function: 'jets', eggTimerMinutes: 30 });
    expect(findCircuit(state, getId('poolLight'))).toMatchObject({ function: 'light', isColorLight: true });
    expect(findCircuit(state, getId('cleaner'))).toMatchObject({ function: 'other', isCleaner: true });
  });

  it('stops the pool circulating while the spa has the shared pump', async () => {
    const { simulator, client } = await openDriver();
    simulator.panel.setCircuit(CIRCUIT.spa, true);

    expect((await reloadState(client)).bodies).toMatchObject([
      { kind: 'pool', isCirculating: false, currentTemp: null, lastTemp: 79 },
      { kind: 'spa', isCirculating: true, heating: true, heatSource: 'heater' },
    ]);
  });

  it.each([
    ['synchronizing', 'synchronizing'],
    ['serviceMode', 'service'],
  ] as const)('reports no values for the fault %s', async (fault, status) => {
    const { simulator, client } = await openDriver();
    simulator.setFault(fault);

    expect(await runUntilSettled(client.readSnapshot())).toEqual({ status });
  });

  it('reports freeze protection with a negative air temperature', async () => {
    const { simulator, client } = await openDriver();
    simulator.panel.updateEquipment({ airTemp: -3 });
    simulator.setFault('freezeProtection');

    expect(await reloadState(client)).toMatchObject({ isFreezeProtectionOn: true, airTemp: -3 });
  });

  it('lists one body on a pool-only model', async () => {
    const { snapshot } = await openDriver({ scenario: 'poolOnly' });

    expect(snapshot).toMatchObject({ bodies: [{ kind: 'pool' }] });
  });

  it('offers the solar modes for a heat pump', async () => {
    const state = requireReady((await openDriver({ scenario: 'heatPump' })).snapshot);

    expect(state.hasHeatPump).toBe(true);
    expect(findBody(state, 'pool')?.supportedHeatModes).toEqual(['off', 'heater', 'solarPreferred', 'solar']);
  });

  it('shows a change of unit after a reload', async () => {
    const { simulator, client } = await openDriver();
    simulator.panel.setUnit('C');

    const state = await reloadState(client);

    expect(state.controllerUnits).toBe('C');
    expect(findBody(state, 'spa')).toMatchObject({ targetTemp: 39, maxTarget: 40 });
  });

  it('reads the pump and the chlorinator', async () => {
    const { client } = await openDriver();

    expect(await runUntilSettled(client.readEquipment())).toMatchObject({
      pumps: [{ pumpNumber: 1, isRunning: true, speedRpm: expect.any(Number) }],
      chlorinator: { saltPpm: 3200, poolOutputPercent: 50, spaOutputPercent: 10 },
      activeDelays: [],
    });
  });
});
