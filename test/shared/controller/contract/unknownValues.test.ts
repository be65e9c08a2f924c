import { findBody } from '@shared/domain/controllerState';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { reloadState, runUntilSettled } from '../driverHarness';
import { DRIVERS } from './drivers';

describe.each(DRIVERS)('$adapterType', ({ openDriver }) => {
  it('has no reading from a shorted sensor', async () => {
    const { simulator, client } = await openDriver();
    simulator.panel.setCircuit(CIRCUIT.spa, true);
    simulator.setFault('shortedSensor');

    const spa = findBody(await reloadState(client), 'spa');

    expect(spa).toMatchObject({ isCirculating: true, currentTemp: null, lastTemp: null });
  });

  it.each([
    ['easyTouch', 0, null],
    ['easyTouch', 33, 33],
    ['easyTouch', 110, 110],
    ['easyTouch', 180, null],
    ['celsius', -40, null],
    ['celsius', 0, 0],
    ['celsius', 43, 43],
    ['celsius', 102, null],
  ] as const)('in scenario %s reads water at %i as %s', async (scenario, waterTemp, currentTemp) => {
    const { simulator, client } = await openDriver({ scenario });
    simulator.panel.setWaterTemp('pool', waterTemp);

    expect(findBody(await reloadState(client), 'pool')).toMatchObject({ currentTemp });
  });

  it.each([
    ['easyTouch', 2147483647, null],
    ['easyTouch', -2147483648, null],
    ['easyTouch', 255, null],
    ['easyTouch', 0, 0],
    ['easyTouch', 120, 120],
    ['celsius', -20, -20],
    ['celsius', 120, null],
  ] as const)('in scenario %s reads air at %i as %s', async (scenario, airTemp, expectedTemp) => {
    const { simulator, client } = await openDriver({ scenario });
    simulator.panel.updateEquipment({ airTemp });

    expect((await reloadState(client)).airTemp).toBe(expectedTemp);
  });

  it.each([
    ['easyTouch', 255, null],
    ['easyTouch', 0, null],
    ['easyTouch', 38, null],
    ['easyTouch', 106, 106],
    ['celsius', 0, null],
    ['celsius', 100, null],
  ] as const)('in scenario %s reads the target %i as %s', async (scenario, targetTemp, expectedTemp) => {
    const { simulator, client } = await openDriver({ scenario });
    simulator.panel.updateBody('spa', { targetTemp });

    expect(findBody(await reloadState(client), 'spa')?.targetTemp).toBe(expectedTemp);
  });

  it('locks a schedule with an impossible setpoint', async () => {
    const { simulator, client } = await openDriver({ hasSchedules: false });
    simulator.panel.putSchedule({ circuitId: CIRCUIT.spa, flags: 0x2, heatSetpoint: 255 });

    const { schedules } = await runUntilSettled(client.listSchedules());

    expect(schedules).toMatchObject([{ kind: 'unrecognized', heatSetpoint: null }]);
  });
});
