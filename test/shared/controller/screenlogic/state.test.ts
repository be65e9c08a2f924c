import { findCircuit } from '@shared/domain/controllerState';
import { CIRCUIT, MESSAGE } from '../../../../dev/simulator/createSimulator';
import { getErrorCode, openClient, reloadState, requireReady, runUntilSettled } from '../driverHarness';
import { createInterceptedAdapter, openInterceptedClient } from './interceptFrames';

describe('models', () => {
  it.each([
    [13, 4, { model: 'EasyTouch2', bodies: [{ kind: 'pool' }, { kind: 'spa' }] }],
    [14, 3, { model: 'EasyTouch1 4P', bodies: [{ kind: 'pool' }] }],
    [13, 7, { model: 'EasyTouch2 PL4', bodies: [{ kind: 'pool' }] }],
    [4, 0, { model: 'IntelliTouch i9+3S', hasDualSetpoints: true }],
    [5, 1, { model: 'IntelliTouch i10+3D', hasSharedEquipment: false }],
  ])('describes controller type %i with hardware type %i', async (controllerType, hardwareType, expected) => {
    const { simulator, client } = await openInterceptedClient();
    simulator.panel.updateEquipment({ controllerType, hardwareType });

    expect(await reloadState(client)).toMatchObject(expected);
  });

  it.each([7, 10, 11, 12, 15, 255])('refuses controller type %i', async (controllerType) => {
    const { simulator, client } = await openInterceptedClient();
    simulator.panel.updateEquipment({ controllerType });

    expect(await getErrorCode(client.reloadSnapshot())).toBe('unsupportedSystem');
  });

  it('lets both bodies circulate on separate equipment', async () => {
    const { simulator, client } = await openInterceptedClient();
    simulator.panel.updateEquipment({ controllerType: 5 });
    simulator.panel.setCircuit(CIRCUIT.spa, true);

    expect((await reloadState(client)).bodies).toMatchObject([
      { isCirculating: true },
      { isCirculating: true },
    ]);
  });

  it('lists only the spa when the status has no pool record', async () => {
    const { simulator, client } = await openInterceptedClient();
    simulator.setFault('spaOnlyStatus');

    expect((await reloadState(client)).bodies).toMatchObject([{ kind: 'spa', targetTemp: 102 }]);
  });

  it.each([
    [13, 0, 12],
    [13, 6, 4],
    [1, 0, 99],
  ])(
    'gives controller type %i with hardware type %i %i slots',
    async (controllerType, hardwareType, totalSlotCount) => {
      const { simulator, client } = await openInterceptedClient();
      simulator.panel.updateEquipment({ controllerType, hardwareType });

      expect(await runUntilSettled(client.listSchedules())).toMatchObject({ totalSlotCount });
    },
  );
});

describe('the configuration', () => {
  it('is not read again by a poll', async () => {
    const { simulator, client } = await openInterceptedClient();

    await runUntilSettled(client.readSnapshot());

    expect(simulator.log.requestCounts.get(MESSAGE.config)).toBe(1);
  });

  it('is read again when it was first read while synchronizing', async () => {
    const { simulator, options } = createInterceptedAdapter();
    simulator.setFault('synchronizing');
    const { client } = await openClient(options);
    simulator.panel.updateEquipment({ hardwareType: 2 });
    simulator.clearFault('synchronizing');

    expect(await runUntilSettled(client.readSnapshot())).toMatchObject({ model: 'EasyTouch2 4' });
  });

  it('is read again when the status has another circuit', async () => {
    const { simulator, client } = await openInterceptedClient();
    simulator.panel.addCircuit(510, 'Slide');

    const state = requireReady(await runUntilSettled(client.readSnapshot()));

    expect(findCircuit(state, 510)?.controllerName).toBe('Slide');
  });

  it('is read again when the setpoints imply another unit', async () => {
    const { simulator, client } = await openInterceptedClient();
    simulator.panel.setUnit('C');

    expect(await runUntilSettled(client.readSnapshot())).toMatchObject({ controllerUnits: 'C' });
  });

  it('is read again when an egg timer changes', async () => {
    const { simulator, client } = await openInterceptedClient();
    simulator.panel.updateCircuit(CIRCUIT.jets, { eggTimerMinutes: 1620 });

    const state = requireReady(await runUntilSettled(client.readSnapshot()));

    expect(findCircuit(state, CIRCUIT.jets)?.eggTimerMinutes).toBeNull();
  });
});

it("marks a newly allocated schedule as the adapter's default record", async () => {
  const { client } = await openInterceptedClient({ hasSchedules: false, applyDelayMs: 0 });
  const definition = {
    circuitId: 502,
    days: [],
    startMinute: 0,
    endMinute: 1,
    heatMode: null,
    heatSetpoint: null,
  };

  await runUntilSettled(client.addSchedule(definition));

  expect((await runUntilSettled(client.listSchedules())).schedules).toMatchObject([
    { isDefaultRecord: true },
  ]);
});
