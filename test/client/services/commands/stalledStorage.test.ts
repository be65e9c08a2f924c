import { CIRCUIT, HEAT_MODE } from '../../../../dev/simulator/createSimulator';
import { ADAPTERS } from '../../../support/adapters';
import { createLockablePhone } from '../../../support/createLockablePhone';
import { advanceTimers, startServices } from '../../../support/startServices';
import { buildRequest } from '../schedules/scheduleScenario';

describe.each(ADAPTERS)('with a storage that stops answering, on %s', (_, config, idOffset) => {
  /** The storage stops once the adapter has received `writeCount` writes. */
  async function startPhone(writeCount: number) {
    const app = await startServices({ config, simulator: { roundTripMs: 80, hasSchedules: false } });
    const { simulator, platform } = app;
    simulator.panel.updateBody('spa', { heatMode: HEAT_MODE.off });
    await advanceTimers(6_000);
    const setItem = platform.storage.setItem.bind(platform.storage);
    platform.storage.setItem = (key, value) =>
      simulator.log.writes.length < writeCount ? setItem(key, value) : new Promise(() => undefined);
    return { ...app, ...createLockablePhone(app) };
  }
  const createSchedule = ({ schedules }) =>
    schedules.createSchedule(buildRequest({ circuitId: CIRCUIT.poolLight + idOffset }), 'draft');

  it('sends every write of a warm-up from a locked phone', async () => {
    const { services, simulator, lock } = await startPhone(0);

    void services.spaSequence.warmSpa({ eggTimer: 240, targetTemp: 99 });
    lock();
    await advanceTimers(10_000);

    expect(simulator.panel.getCircuit(CIRCUIT.spa).isOn).toBe(true);
  });

  it('refuses a new schedule before its add', async () => {
    const { services, simulator } = await startPhone(0);

    const creation = createSchedule(services).catch(() => 'rejected');
    await advanceTimers(10_000);

    expect([await creation, simulator.log.writes]).toEqual(['rejected', []]);
  });

  it('finishes a new schedule after its add', async () => {
    const { services, simulator } = await startPhone(1);

    const creation = createSchedule(services);
    await advanceTimers(20_000);
    await creation;

    expect(simulator.panel.getEquipment().schedules).toMatchObject([{ circuitId: CIRCUIT.poolLight }]);
  });
});
