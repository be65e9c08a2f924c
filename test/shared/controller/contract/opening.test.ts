import { openLocalAdapter } from '@shared/controller/openLocalAdapter';
import { controllerStateSchema } from '@shared/domain/controllerState';
import { CIRCUIT, createSimulator } from '../../../../dev/simulator/createSimulator';
import { createLocalOptions, getErrorCode, runUntilSettled } from '../driverHarness';
import { DRIVERS } from './drivers';

describe.each(DRIVERS)('$adapterType', ({ adapterType, getId, openDriver }) => {
  it('returns the first state with the client', async () => {
    const { snapshot } = await openDriver();

    expect(controllerStateSchema.parse(snapshot)).toMatchObject({
      model: 'EasyTouch2 8',
      controllerUnits: 'F',
      airTemp: 71,
      hasLightShows: true,
      hasEquipmentReadings: true,
      bodies: [
        {
          kind: 'pool',
          circuitId: getId('pool'),
          currentTemp: 79,
          targetTemp: 82,
          heatMode: 'solarPreferred',
        },
        { kind: 'spa', circuitId: getId('spa'), currentTemp: null, targetTemp: 102, heatMode: 'heater' },
      ],
    });
  });

  it('accepts the adapter id of an earlier connection after a circuit is renamed', async () => {
    const { simulator, client, options } = await openDriver();
    simulator.panel.updateCircuit(CIRCUIT.aux3, { name: 'Waterfall' });

    const opening = openLocalAdapter({ ...options, expectedAdapterId: client.adapter.adapterId });

    expect(await getErrorCode(opening)).toBeNull();
  });

  it.each(['unplugged', 'timeout'] as const)(
    'rejects with adapterNotFound for the fault %s',
    async (fault) => {
      const simulator = createSimulator();
      simulator.setFault(fault);

      expect(await getErrorCode(openLocalAdapter(createLocalOptions(simulator, adapterType)))).toBe(
        'adapterNotFound',
      );
      expect(simulator.network.openSocketCount).toBe(0);
    },
  );

  it('rejects another adapter id with adapterMismatch', async () => {
    const options = createLocalOptions(createSimulator(), adapterType, {
      expectedAdapterId: '00-C0-33-FF-FF-FF',
    });

    expect(await getErrorCode(openLocalAdapter(options))).toBe('adapterMismatch');
  });

  it('rejects another controller family with unsupportedSystem', async () => {
    const options = createLocalOptions(createSimulator({ scenario: 'unsupported' }), adapterType);

    expect(await getErrorCode(openLocalAdapter(options))).toBe('unsupportedSystem');
  });

  it.each([0, 40, 120])('rejects with cancelled when aborted after %i ms', async (delayMs) => {
    const simulator = createSimulator({ roundTripMs: 80 });
    const abortController = new AbortController();
    setTimeout(() => abortController.abort(), delayMs);

    const opening = openLocalAdapter(
      createLocalOptions(simulator, adapterType, { signal: abortController.signal }),
    );

    expect(await getErrorCode(opening)).toBe('cancelled');
    expect(simulator.network.openSocketCount).toBe(0);
  });

  it('stays open when the signal aborts after the handshake', async () => {
    const abortController = new AbortController();
    const options = createLocalOptions(createSimulator(), adapterType, { signal: abortController.signal });
    const { client } = await runUntilSettled(
      openLocalAdapter(options).finally(() => abortController.abort()),
    );

    expect(await getErrorCode(client.readSnapshot())).toBeNull();
  });
});
