import { CIRCUIT, createSimulator, MESSAGE, type Simulator } from '../../../dev/simulator/createSimulator';
import {
  buildFrame,
  PayloadWriter,
  RequestBuffer,
  type RequestFrame,
} from '../../../dev/simulator/screenlogic/wire';

const ZERO_BLOCK = '00'.repeat(16);
const SUBSCRIBER_ID = 40_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openClient(
  simulator: Simulator,
  endpoint = simulator.settings.localEndpoint,
  block = ZERO_BLOCK,
) {
  const buffer = new RequestBuffer();
  const frames: RequestFrame[] = [];
  const onClose = jest.fn();
  const onData = (bytes: Uint8Array) => {
    buffer.append(bytes);
    for (let frame = buffer.takeFrame(); frame; frame = buffer.takeFrame()) {
      frames.push(frame);
    }
  };
  const socket = await simulator.connectTcp(endpoint, { onData, onClose }, new AbortController().signal);
  async function send(messageId: number, payload: PayloadWriter) {
    socket.write(buildFrame(7, messageId, payload.toBytes()));
    await jest.advanceTimersByTimeAsync(0);
    return frames.pop();
  }
  const request = (messageId: number, ...fields: number[]) =>
    send(messageId, new PayloadWriter().writeUint32(0, ...fields));
  socket.write(Buffer.from('CONNECTSERVERHOST\r\n\r\n'));
  const login = await send(
    MESSAGE.login,
    new PayloadWriter()
      .writeUint32(348, 0)
      .writeString('Android')
      .writeByteArray(Buffer.from(block, 'hex'))
      .writeUint32(2),
  );
  return { socket, frames, onClose, request, loginResponseId: login?.messageId };
}

describe('login', () => {
  it.each([
    ['', ZERO_BLOCK],
    ['1234', '0ec63908b60dabd07e9a7a68cb82d3e5'],
    ['été', '94403ad748743509744c35944cbbb137'],
    ['abcdefghijklmnopq', '8a89ce84bdd636593f83094f1203ce2c'],
  ])('accepts the block of password "%s" on the remote path', async (password, block) => {
    const simulator = createSimulator({ password });

    expect((await openClient(simulator, simulator.settings.remoteEndpoint, block)).loginResponseId).toBe(28);
  });

  it('closes the connection on the frame after a rejection', async () => {
    const simulator = createSimulator();
    const client = await openClient(simulator, simulator.settings.remoteEndpoint);

    await client.request(MESSAGE.status);

    expect(client.loginResponseId).toBe(MESSAGE.loginRejected);
    expect(client.onClose).toHaveBeenCalledTimes(1);
  });

  it('closes three connections after a reboot', async () => {
    const simulator = createSimulator();
    simulator.reboot();

    const responseIds = [];
    for (let attempt = 0; attempt < 4; attempt += 1) {
      responseIds.push((await openClient(simulator)).loginResponseId);
    }

    expect(responseIds).toEqual([undefined, undefined, undefined, 28]);
  });
});

describe('requests', () => {
  it.each([
    ['an unknown message', 9999, [], MESSAGE.unknownRequest],
    ['an unknown circuit', MESSAGE.setCircuit, [599, 1], MESSAGE.badParameter],
    ['a truncated payload', MESSAGE.setCircuit, [CIRCUIT.jets], MESSAGE.badParameter],
  ])('answers %s with an error that has the tag', async (_, messageId, fields, expectedId) => {
    const client = await openClient(createSimulator());

    expect(await client.request(messageId, ...fields)).toMatchObject({ tag: 7, messageId: expectedId });
  });

  it('pushes the status under the subscriber id when a command applies', async () => {
    const client = await openClient(createSimulator());
    await client.request(MESSAGE.subscribe, SUBSCRIBER_ID);
    await client.request(MESSAGE.setCircuit, CIRCUIT.jets, 1);

    await jest.advanceTimersByTimeAsync(199);
    expect(client.frames).toEqual([]);
    await jest.advanceTimersByTimeAsync(1);
    expect(client.frames).toMatchObject([{ tag: SUBSCRIBER_ID, messageId: MESSAGE.statusPush }]);
  });

  it('counts a light show up to 15 and ends with 0 within 20 seconds', async () => {
    const client = await openClient(createSimulator());
    await client.request(MESSAGE.subscribe, SUBSCRIBER_ID);
    await client.request(MESSAGE.lightCommand, 5);

    await jest.advanceTimersByTimeAsync(20_000);

    const pushes = client.frames.filter((frame) => frame.messageId === MESSAGE.lightProgressPush);
    const progress = pushes.map(({ payload }) => [payload.readUint32(), payload.readUint32()].join());
    expect([progress.length, ...progress.slice(-2)]).toEqual([16, '5,15', '0,0']);
  });

  it('keeps the spa on for five minutes during a cool-down delay', async () => {
    const simulator = createSimulator({ applyDelayMs: 0 });
    simulator.panel.setCircuit(CIRCUIT.spa, true);
    simulator.setFault('coolDownDelay');
    await (await openClient(simulator)).request(MESSAGE.setCircuit, CIRCUIT.spa, 0);

    await jest.advanceTimersByTimeAsync(299_000);
    expect(simulator.panel.getCircuit(CIRCUIT.spa)).toMatchObject({
      isOn: true,
      delay: { kind: 'coolDown' },
    });
    await jest.advanceTimersByTimeAsync(1_000);
    expect(simulator.panel.getCircuit(CIRCUIT.spa)).toMatchObject({ isOn: false, delay: null });
  });

  it('completes a delayed switch when delays are cancelled', async () => {
    const simulator = createSimulator({ applyDelayMs: 0 });
    simulator.setFault('valveDelay');
    const client = await openClient(simulator);
    await client.request(MESSAGE.setCircuit, CIRCUIT.spa, 1);

    await client.request(MESSAGE.cancelDelays);

    expect(simulator.panel.getCircuit(CIRCUIT.spa)).toMatchObject({ isOn: true, delay: null });
  });

  it('lists added schedules after scheduleWriteDelayMs, each with its own id', async () => {
    const simulator = createSimulator({ hasSchedules: false, scheduleWriteDelayMs: 20_000 });
    const client = await openClient(simulator);
    await client.request(MESSAGE.addSchedule, 0);
    await client.request(MESSAGE.addSchedule, 0);

    expect(simulator.panel.getSchedules()).toEqual([]);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(simulator.panel.getSchedules()).toMatchObject([{ id: 700 }, { id: 701 }]);
  });

  it('leaves the default record when the connection drops after an add', async () => {
    const simulator = createSimulator({ hasSchedules: false });
    simulator.setFault('dropAfterScheduleAdd');
    const client = await openClient(simulator);

    await client.request(MESSAGE.addSchedule, 0);

    expect(client.onClose).toHaveBeenCalledTimes(1);
    expect(simulator.panel.getSchedules()).toMatchObject([
      { circuitId: 505, startMinute: 480, endMinute: 1020 },
    ]);
  });
});

describe('network', () => {
  const handlers = { onData: jest.fn(), onClose: jest.fn() };

  it('connects after one round trip', async () => {
    const simulator = createSimulator({ roundTripMs: 80 });
    void simulator.connectTcp(simulator.settings.localEndpoint, handlers, new AbortController().signal);

    await jest.advanceTimersByTimeAsync(79);
    expect(simulator.network.openSocketCount).toBe(0);
    await jest.advanceTimersByTimeAsync(1);
    expect(simulator.network.openSocketCount).toBe(1);
  });

  it('never answers at an unknown address', async () => {
    const abortController = new AbortController();
    const connecting = createSimulator().connectTcp(
      { host: '192.168.1.99', port: 80 },
      handlers,
      abortController.signal,
    );

    await jest.advanceTimersByTimeAsync(60_000);
    abortController.abort();

    await expect(connecting).rejects.toThrow('aborted');
  });

  it('routes the old address to a second simulator after a move', async () => {
    const simulator = createSimulator();
    const oldEndpoint = simulator.settings.localEndpoint;
    simulator.moveAdapter('192.168.1.77');
    const other = createSimulator({ network: simulator.network, macAddress: '00-C0-33-AA-BB-CC' });

    await openClient(simulator, oldEndpoint);

    expect([simulator.log.logins.length, other.log.logins.length]).toEqual([0, 1]);
  });

  it('leaves no timer or socket after its subscriber closes', async () => {
    const simulator = createSimulator();
    const client = await openClient(simulator);
    await client.request(MESSAGE.subscribe, SUBSCRIBER_ID);

    client.socket.close();
    await jest.advanceTimersByTimeAsync(0);

    expect([jest.getTimerCount(), simulator.network.openSocketCount]).toEqual([0, 0]);
  });

  it('leaves no timer after dispose', async () => {
    const simulator = createSimulator();
    const client = await openClient(simulator);
    await client.request(MESSAGE.subscribe, SUBSCRIBER_ID);
    await client.request(MESSAGE.lightCommand, 5);

    simulator.dispose();

    expect(jest.getTimerCount()).toBe(0);
  });
});
