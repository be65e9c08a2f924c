import { ALARM_FLAG, CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { reloadState, runUntilSettled } from '../driverHarness';
import { DRIVERS } from './drivers';

describe.each(DRIVERS)('$adapterType', ({ getId, openDriver }) => {
  it("lists a pump's presets, each in its own unit", async () => {
    const { client } = await openDriver();

    expect((await runUntilSettled(client.readEquipment())).pumps[0].presets).toEqual([
      { presetIndex: 0, circuitId: getId('pool'), value: 2350, unit: 'rpm' },
      { presetIndex: 1, circuitId: getId('spa'), value: 2950, unit: 'rpm' },
      { presetIndex: 2, circuitId: getId('fountain'), value: 55, unit: 'gpm' },
      { presetIndex: 3, condition: 'freeze', value: 1000, unit: 'rpm' },
    ]);
  });

  it.each(Object.entries(ALARM_FLAG))('reports the alarm %s', async (alarm, alarmFlags) => {
    const { simulator, client } = await openDriver();
    simulator.panel.updateEquipment({ alarmFlags });

    expect((await reloadState(client)).hasChemistryAlarm).toBe(true);
    expect(await runUntilSettled(client.readChemistryAlarms())).toEqual([alarm]);
  });

  it('does not count "no flow" while nothing circulates', async () => {
    const { simulator, client } = await openDriver();
    simulator.panel.updateEquipment({ alarmFlags: ALARM_FLAG.noFlow | ALARM_FLAG.probeFault });
    simulator.panel.setCircuit(CIRCUIT.pool, false);

    expect((await runUntilSettled(client.readEquipment())).chemistryAlarms).toEqual(['probeFault']);
  });

  it('reads an impossible chlorinator output as unknown', async () => {
    const { simulator, client } = await openDriver();
    simulator.panel.getEquipment().chlorinator.spaOutputPercent = 255;

    expect(await runUntilSettled(client.readChlorinatorSettings())).toMatchObject({ spaOutputPercent: null });
  });
});
