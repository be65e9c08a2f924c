import axios from 'axios';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { createBridgeClient } from '../../../dev/simulator/bridge/createBridgeClient';
import { startSimulatorServer, type SimulatorServer } from '../../../dev/simulator/node/startSimulatorServer';
import { TEST_LOGIN } from '../../../dev/simulator/testLogin';
import { connectNodeTcp } from '../../../server/src/net/connectNodeTcp';
import {
  openLocalScreenLogic,
  openRemoteScreenLogic,
} from '../../../shared/controller/screenlogic/openScreenLogic';

const PROBE = Uint8Array.of(1, 0, 0, 0, 0, 0, 0, 0);
const login = { ...TEST_LOGIN, expectedAdapterId: null, signal: new AbortController().signal };
const http = axios.create({ validateStatus: null, proxy: false });

let server: SimulatorServer;

// Node 20 has no global WebSocket, which the bridge client takes from the browser or React Native.
beforeAll(() => Object.assign(globalThis, { WebSocket }));
beforeEach(async () => {
  server = await startSimulatorServer({ pageDirectory: 'dev/simulator/console' });
});
afterEach(() => server.close());

describe('loopback ports', () => {
  it('lead from the dispatcher to the remote endpoint', async () => {
    const { dispatcher } = server.endpoints;

    const { client } = await openRemoteScreenLogic({ ...login, connectTcp: connectNodeTcp, dispatcher });
    client.close();

    expect(server.simulator.log.logins).toMatchObject([{ path: 'remote', isAccepted: true }]);
  });

  it("answer a discovery probe with the adapter's port", async () => {
    const { discovery, adapter } = server.endpoints;
    const socket = createSocket('udp4');
    await once(socket.bind(0, '127.0.0.1'), 'listening');

    socket.send(PROBE, discovery.port, discovery.host);
    const [reply] = await once(socket, 'message');
    socket.close();

    expect([reply.readUInt16LE(8), reply.toString('ascii', 12, 29)]).toEqual([
      adapter.port,
      TEST_LOGIN.systemName,
    ]);
  });

  it('serve the njsPC API', async () => {
    const { host, port } = server.endpoints.njspc;

    expect((await http.get(`http://${host}:${port}/state/all`)).data.model).toBe('EasyTouch2 8');
  });

  it('are reported when already in use', async () => {
    const ports = { console: server.endpoints.console.port };

    await expect(startSimulatorServer({ ports })).rejects.toMatchObject({ code: 'EADDRINUSE' });
  });
});

describe('bridge', () => {
  it('leads to the ScreenLogic adapter at its address', async () => {
    const { connectTcp } = createBridgeClient(server.consoleUrl);

    const { client, snapshot } = await openLocalScreenLogic({
      ...login,
      connectTcp,
      endpoint: server.simulator.settings.localEndpoint,
    });
    client.close();

    expect(snapshot).toMatchObject({ status: 'ready', airTemp: 71 });
  });

  it('leads through the dispatcher to the remote endpoint', async () => {
    const { client } = await openRemoteScreenLogic({ ...login, ...createBridgeClient(server.consoleUrl) });
    client.close();

    expect(server.simulator.log.logins).toMatchObject([{ path: 'remote', isAccepted: true }]);
  });

  it('leads to njsPC at its address', async () => {
    const { httpAdapter } = createBridgeClient(server.consoleUrl);

    const { data } = await http.get('http://192.168.1.60:4200/state/temps', { adapter: httpAdapter });

    expect(data.air).toBe(71);
  });

  it('leads to no adapter at another address', async () => {
    const { httpAdapter } = createBridgeClient(server.consoleUrl);

    const response = http.get('http://192.168.1.61:4200/state/temps', { adapter: httpAdapter, timeout: 200 });

    await expect(response).rejects.toThrow('timeout');
  });

  it('reports a dropped connection', async () => {
    const { connectTcp } = createBridgeClient(server.consoleUrl);
    const { client } = await openLocalScreenLogic({
      ...login,
      connectTcp,
      endpoint: server.endpoints.adapter,
    });
    const event = new Promise((resolve) => client.setEventListener(resolve));

    server.simulator.dropConnections();

    expect(await event).toMatchObject({ type: 'closed' });
  });

  it('carries discovery datagrams', async () => {
    const onDatagram = jest.fn();
    const sourceHost = new Promise((resolve) => onDatagram.mockImplementation((_, host) => resolve(host)));
    const socket = await createBridgeClient(server.consoleUrl).openUdpSocket(onDatagram);

    socket.send(PROBE, { host: '255.255.255.255', port: 1444 });

    expect(await sourceHost).toBe('192.168.1.50');
  });

  it("refuses another site's page", async () => {
    const url = `${server.consoleUrl.replace('http', 'ws')}/bridge`;

    const [error] = await once(new WebSocket(url, { origin: 'https://other.test' }), 'error');

    expect(error.message).toContain('403');
  });
});

describe('console', () => {
  const action = { type: 'setFault', fault: 'unplugged', isActive: true };
  const postAction = (body: unknown, headers = {}) =>
    http.post(`${server.consoleUrl}/api/actions`, body, { headers });

  it('serves its page', async () => {
    expect((await http.get(server.consoleUrl)).data).toContain('<title>Warmside simulator</title>');
  });

  it('sets a fault for its own page', async () => {
    await postAction(action, { Origin: server.consoleUrl });

    expect([...server.simulator.context.faults]).toEqual(['unplugged']);
  });

  it.each([{ Origin: 'https://other.test' }, { Host: 'other.test', Origin: 'http://other.test' }])(
    'refuses an action with the headers %j',
    async (headers) => {
      const { status } = await postAction(action, headers);

      expect([status, server.simulator.context.faults.size]).toEqual([403, 0]);
    },
  );

  it('refuses an unknown fault', async () => {
    expect((await postAction({ ...action, fault: 'unknown' })).status).toBe(400);
  });
});
