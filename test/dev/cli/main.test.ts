import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { startSimulatorServer, type SimulatorServer } from '../../../dev/simulator/node/startSimulatorServer';

let server: SimulatorServer;

beforeEach(async () => {
  server = await startSimulatorServer();
});
afterEach(() => server.close());

function runGetState(endpointName: 'adapter' | 'njspc') {
  const { host, port } = server.endpoints[endpointName];
  const commandLine = [
    '--import',
    'tsx',
    'dev/cli/main.ts',
    'get-state',
    '--host',
    host,
    '--port',
    String(port),
  ];
  return promisify(execFile)(process.execPath, commandLine);
}

it.each(['adapter', 'njspc'] as const)(
  'prints the state of the %s endpoint and exits',
  async (endpointName) => {
    const { stdout } = await runGetState(endpointName);

    expect(JSON.parse(stdout)).toMatchObject({ status: 'ready', model: 'EasyTouch2 8' });
  },
);

it('exits 1 with the error code for a response above 2 MB', async () => {
  server.simulator.setFault('njspcOversizedResponse');

  await expect(runGetState('njspc')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching('^adapterNotFound: '),
  });
});
