import { getErrorCode } from '../driverHarness';
import { DRIVERS } from './drivers';

describe.each(DRIVERS)('$adapterType', ({ openDriver }) => {
  it('rejects an outstanding read with connectionClosed', async () => {
    const { client } = await openDriver({ roundTripMs: 80 });
    const read = client.readSnapshot();

    client.close();

    expect(await getErrorCode(read)).toBe('connectionClosed');
  });

  it('rejects a later write with offline, and sends nothing', async () => {
    const { simulator, client } = await openDriver();
    client.close();

    expect(await getErrorCode(client.cancelDelays())).toBe('offline');
    expect(simulator.log.writes).toEqual([]);
  });

  it('leaves no socket, timer or event', async () => {
    const { simulator, client, events } = await openDriver();

    client.close();
    await jest.advanceTimersByTimeAsync(0);
    simulator.dispose();

    expect([simulator.network.openSocketCount, jest.getTimerCount(), events]).toEqual([0, 0, []]);
  });
});
