import { executeWatchCommand } from '@shared/controller/executeWatchCommand';
import { DEFAULT_CIRCUIT_SETTINGS } from '@shared/domain/circuits/circuitSettings';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { advanceTimers, startServices } from '../../../support/startServices';
import { buildRequest, waitForOutcome } from '../schedules/scheduleScenario';
import { sendTracked } from './sendTracked';

it('turns several stepper taps into one write', async () => {
  const { services, simulator } = await startServices();

  for (let tapCount = 0; tapCount < 3; tapCount += 1) {
    void services.commands.stepTarget('pool', 1);
    await advanceTimers(300);
  }
  await advanceTimers(2_000);

  expect(simulator.log.writes).toMatchObject([{ type: 'setTarget', body: 'pool', targetTemp: 85 }]);
});

it('stops stepping at 104 °F', async () => {
  const { services, simulator } = await startServices();

  for (let tapCount = 0; tapCount < 5; tapCount += 1) {
    void services.commands.stepTarget('spa', 1);
  }
  await advanceTimers(2_000);

  expect(simulator.panel.getBody('spa').targetTemp).toBe(104);
});

it('refuses a °F target after the controller has changed to °C', async () => {
  const { services, simulator } = await startServices();
  const result = sendTracked(
    services,
    { type: 'setTarget', body: 'pool', targetTemp: 40, unit: 'F' },
    { debounceMs: 100 },
  );

  simulator.panel.setUnit('C');
  await advanceTimers(2_000);

  expect(result).toEqual({ outcome: 'notWritten', errorCode: 'unitMismatch' });
  expect(simulator.log.writes).toEqual([]);
});

describe('a Celsius controller', () => {
  const simulatorOptions = { scenario: 'celsius' };

  it('keeps the target 28 when the heat mode changes', async () => {
    const { services, simulator } = await startServices({ simulator: simulatorOptions });
    simulator.panel.updateBody('pool', { targetTemp: 28 });

    void services.commands.setHeatMode('pool', 'off');
    await advanceTimers(2_000);

    expect(simulator.log.writes).toMatchObject([{ type: 'setHeatMode' }]);
    expect(simulator.panel.getBody('pool').targetTemp).toBe(28);
  });

  it('refuses the target 100 in a schedule', async () => {
    const { services, simulator } = await startServices({ simulator: simulatorOptions });
    const request = { ...buildRequest({ circuitId: CIRCUIT.spa, heatSetpoint: 100 }), unit: 'C' };

    const outcome = await waitForOutcome(services.schedules.createSchedule(request, 'draft'));

    expect([outcome, simulator.log.writes]).toEqual(['targetOutOfRange', []]);
  });

  it('refuses the target 100 from the watch', async () => {
    const { services } = await startServices({ simulator: simulatorOptions });

    const result = await executeWatchCommand(
      { version: 1, type: 'setTarget', body: 'spa', targetTemp: 100, unit: 'C' },
      {
        connection: services.connection.controller,
        circuitSettings: DEFAULT_CIRCUIT_SETTINGS,
        sentAt: Date.now(),
        receivedAt: performance.now(),
      },
    );

    expect(result).toEqual({ outcome: 'notWritten', errorCode: 'targetOutOfRange' });
  });

  it('refuses the target 100', async () => {
    const { services } = await startServices({ simulator: simulatorOptions });

    const result = sendTracked(services, { type: 'setTarget', body: 'spa', targetTemp: 100, unit: 'C' });
    await advanceTimers(0);

    expect(result).toEqual({ outcome: 'notWritten', errorCode: 'targetOutOfRange' });
  });
});

it('leaves an unknown heat mode alone when the target changes', async () => {
  const { services, simulator } = await startServices();
  simulator.panel.updateBody('pool', { heatMode: 5 });

  void services.commands.stepTarget('pool', 1);
  await advanceTimers(2_000);

  expect(simulator.panel.getBody('pool')).toMatchObject({ targetTemp: 83, heatMode: 5 });
});

it('refuses a heat mode that the equipment lacks', async () => {
  const { services } = await startServices({
    prepareEnvironment: ({ simulator }) => simulator.panel.updateEquipment({ equipmentFlags: 0x18 }),
  });

  const result = sendTracked(services, { type: 'setHeatMode', body: 'spa', heatMode: 'solar' });
  await advanceTimers(0);

  expect(result).toEqual({ outcome: 'notWritten', errorCode: 'unsupportedHeatMode' });
});
