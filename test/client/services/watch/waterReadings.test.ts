import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { advanceTimers, startServices } from '../../../support/startServices';

it("does not give the watch the spa's water in the pipes as the pool's", async () => {
  const { simulator, platform } = await startServices();
  simulator.panel.setCircuit(CIRCUIT.spa, true);
  simulator.panel.setWaterTemp('spa', 102);
  await advanceTimers(3 * MINUTE_MS);

  simulator.panel.setCircuit(CIRCUIT.spa, false);
  await advanceTimers(1.5 * MINUTE_MS);

  const { state } = JSON.parse(platform.watchSession.context.getState().json);
  expect(state.readings.bodies).toContainEqual(
    expect.objectContaining({ kind: 'pool', currentTemp: null, lastTemp: 79 }),
  );
});
