import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import { ADAPTERS } from '../../../support/adapters';
import { advanceTimers, startServices } from '../../../support/startServices';

const listRecords = ({ stores }) => Object.values(stores.writes.getState().records);

describe.each(ADAPTERS)('with Done straight after Warm has been sent, on %s', (_, config) => {
  async function warmAndFinish(fault?) {
    const app = await startServices({ config, simulator: { roundTripMs: 80 } });
    await advanceTimers(6_000);
    if (fault) {
      app.simulator.setFault(fault);
    }
    void app.services.spaSequence.warmSpa();
    await advanceTimers(50);
    void app.services.spaSequence.finishSpa();
    return app;
  }

  it('reports the spa that has started when the network changes', async () => {
    const { services, platform } = await warmAndFinish();

    platform.setNetworkType('lan');
    await advanceTimers(15_000);

    expect(listRecords(services)).toMatchObject([{ write: { isOn: false }, status: 'notWritten' }]);
  });

  it('reports the spa that has started when the process is suspended during a poll', async () => {
    const { services, platform } = await warmAndFinish();

    platform.setForeground(false);
    await advanceTimers(60);
    jest.setSystemTime(Date.now() + 5 * MINUTE_MS);
    await advanceTimers(100);
    platform.setForeground(true);
    await advanceTimers(15_000);

    expect(listRecords(services)).toMatchObject([{ write: { isOn: false }, status: 'notWritten' }]);
  });

  it('reports nothing when the spa has stayed off', async () => {
    const { services, platform } = await warmAndFinish('ignoreCommands');

    platform.setNetworkType('lan');
    await advanceTimers(15_000);

    expect(listRecords(services)).toEqual([]);
  });
});
