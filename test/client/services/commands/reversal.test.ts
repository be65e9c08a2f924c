import { CIRCUIT } from '../../../../dev/simulator/createSimulator';
import { ADAPTERS } from '../../../support/adapters';
import { advanceTimers, startServices } from '../../../support/startServices';

const listRecords = ({ stores }) => Object.values(stores.writes.getState().records);

describe.each(ADAPTERS)('with Done dropped straight after Warm has been sent, on %s', (_, config) => {
  async function warmAndFinish(fault?) {
    const { services, simulator, platform } = await startServices({ config, simulator: { roundTripMs: 80 } });
    await advanceTimers(6_000);
    if (fault) {
      simulator.setFault(fault);
    }
    void services.spaSequence.warmSpa();
    await advanceTimers(50);
    void services.spaSequence.finishSpa();
    platform.setNetworkType('lan');
    await advanceTimers(15_000);
    return { services, simulator };
  }

  it('reports the spa that has started', async () => {
    const { services, simulator } = await warmAndFinish();

    expect(simulator.panel.getCircuit(CIRCUIT.spa).isOn).toBe(true);
    expect(listRecords(services)).toMatchObject([{ write: { isOn: false }, status: 'notWritten' }]);
  });

  it('reports nothing when the spa has stayed off', async () => {
    const { services } = await warmAndFinish('ignoreCommands');

    expect(listRecords(services)).toEqual([]);
  });
});
