import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { DEFAULT_PORTS } from '../simulator/ports';
import { TEST_LOGIN } from '../simulator/testLogin';
import { EXPO_ENVIRONMENT, getExpoCommand, PREVIEW_URL } from './expoCommand';
import { METRO_PORT, SERVER_PORT } from './ports';

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((info) => info?.family === 'IPv4' && !info.internal)?.address;
  if (!lanAddress) {
    throw new Error('--lan needs a network interface with an IPv4 address');
  }
  return lanAddress;
}

function listCommands(host: string, isLan: boolean): ConcurrentlyCommandInput[] {
  const commands: ConcurrentlyCommandInput[] = [
    { name: 'simulator', command: `npx tsx dev/simulator/main.ts --host ${host}` },
    {
      name: 'expo',
      command: getExpoCommand(isLan ? 'lan' : 'localhost'),
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_HOST: host },
    },
  ];
  if (existsSync('server/node_modules')) {
    const env = { HOST: host, PORT: SERVER_PORT, DISPATCHER_HOST: host };
    commands.push({ name: 'server', command: 'npm --silent --prefix server run dev', env });
  } else {
    console.log('The server is not started: run `npm ci --prefix server`. Only Watch access needs it.\n');
  }
  return commands;
}

function printAddresses(host: string, isLan: boolean): void {
  console.log(`
  Preview            ${isLan ? `http://${host}:${METRO_PORT}` : PREVIEW_URL} (the first load takes about a minute)
  Expo Go            exp://${host}:${METRO_PORT}
  Simulator console  http://${host}:${DEFAULT_PORTS.console}
  Simulated adapter  ${host}:${DEFAULT_PORTS.adapter} (ScreenLogic), ${host}:${DEFAULT_PORTS.njspc} (nodejs-poolController)
  Test login         system name "${TEST_LOGIN.systemName}", password "${TEST_LOGIN.password}"

  In the preview, choose "Set up connection", pick the adapter that it finds, and save.
`);
}

const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
const host = isLan ? findLanAddress() : '127.0.0.1';
printAddresses(host, isLan);
// A process that exits leaves the others running, and concurrently prints its exit code.
concurrently(listCommands(host, isLan), {
  prefix: 'name',
  prefixColors: ['cyan', 'magenta', 'yellow'],
}).result.catch(() => (process.exitCode = 1));
