import { mayBeDelayed } from '@shared/domain/circuits/delays';
import { findBody } from '@shared/domain/controllerState';
import { CIRCUIT, HEAT_MODE } from '../../../../dev/simulator/createSimulator';
import { reloadState, runUntilSettled } from '../driverHarness';
import { DRIVERS } from './drivers';

describe.each(DRIVERS)('$adapterType', ({ getId, openDriver }) => {
  it('switches a circuit', async () => {
    const { simulator, client, applyWrite } = await openDriver();

    await applyWrite(client.writeCommand({ type: 'setCircuit', circuitId: getId('jets'), isOn: true }));

    expect(simulator.log.writes).toMatchObject([{ type: 'setCircuit', circuitId: CIRCUIT.jets, isOn: true }]);
  });

  it('sets a target', async () => {
    const { simulator, client, applyWrite } = await openDriver();

    await applyWrite(client.writeCommand({ type: 'setTarget', body: 'spa', targetTemp: 99, unit: 'F' }));

    expect(simulator.log.writes).toMatchObject([{ type: 'setTarget', body: 'spa', targetTemp: 99 }]);
  });

  it.each(['off', 'heater', 'solarPreferred', 'solar'] as const)(
    'sets the heat mode %s',
    async (heatMode) => {
      const { simulator, client, applyWrite } = await openDriver();

      await applyWrite(client.writeCommand({ type: 'setHeatMode', body: 'spa', heatMode }));

      expect(simulator.panel.getBody('spa').heatMode).toBe(HEAT_MODE[heatMode]);
      expect(findBody(await reloadState(client), 'spa')?.heatMode).toBe(heatMode);
    },
  );

  it('starts a light show', async () => {
    const { simulator, client, applyWrite } = await openDriver();

    await applyWrite(client.startLightShow('caribbean'));

    expect(simulator.log.writes).toMatchObject([{ type: 'lightCommand', command: 7 }]);
  });

  it('reports a valve delay until it is cancelled', async () => {
    const { simulator, client, applyWrite } = await openDriver();
    simulator.setFault('valveDelay');
    await applyWrite(client.writeCommand({ type: 'setCircuit', circuitId: getId('spa'), isOn: true }));
    expect(mayBeDelayed(await reloadState(client), getId('spa'))).toBe(true);

    await applyWrite(client.cancelDelays());

    expect(mayBeDelayed(await reloadState(client), getId('spa'))).toBe(false);
  });

  it('writes the clock on a whole minute', async () => {
    const { client, applyWrite } = await openDriver();
    const time = { year: 2027, month: 3, day: 31, hour: 14, minute: 5, second: 0 };

    await applyWrite(client.writeClock({ time: { ...time, second: 50 }, adjustsForDst: true }));

    expect((await runUntilSettled(client.readClock())).time).toEqual(time);
  });
});
