import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { TEST_LOGIN } from '../../dev/simulator/testLogin';
import { DEFAULT_CIRCUIT_SETTINGS } from '../../shared/domain/circuits/circuitSettings';
import type { WatchSettings } from '../../shared/domain/watch/watchState';

export const DEFAULT_WATCH_SETTINGS: WatchSettings = {
  circuitSettings: DEFAULT_CIRCUIT_SETTINGS,
  units: 'controller',
  language: 'en',
};

export interface DevServerOptions {
  /** The simulator's dispatcher, on 127.0.0.1. */
  dispatcherPort: number;
  /** The path of server/ from the working directory. Playwright loads this file without `import.meta`. */
  serverDirectory?: string;
  /** Replaces the arguments that run dev/main.ts from source. */
  nodeArguments?: string[];
  /** Without DATABASE_URL here, the server uses a temporary database. */
  environment?: Record<string, string>;
}

export interface DevLink {
  accountToken: string;
  linkId: string;
  relayToken: string;
}

export interface DevServer {
  url: string;
  pid: number;
  /** Resolves with the next code that is mailed to `email`. Call it before requesting the code. */
  waitForCode(email: string): Promise<string>;
  /** Signs in and links the simulator's test login, as the phone does. */
  createLink(email?: string, settings?: WatchSettings): Promise<DevLink>;
  close(): Promise<void>;
}

/** Runs the dev entry in its own process on an ephemeral port. Imports no package, so the app's tools can use it. */
export async function spawnDevServer({
  dispatcherPort,
  serverDirectory = 'server',
  nodeArguments = ['--import', 'tsx', 'dev/main.ts'],
  environment = {},
}: DevServerOptions): Promise<DevServer> {
  const flags = environment.DATABASE_URL ? [] : ['--temporary-database'];
  const child = spawn(process.execPath, [...nodeArguments, ...flags], {
    cwd: serverDirectory,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      DISPATCHER_PORT: `${dispatcherPort}`,
      ...environment,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const output = createInterface(child.stdout);

  /** Resolves with the rest of the next line that starts with `prefix`. */
  const waitForLine = (prefix: string): Promise<string> =>
    new Promise((resolve, reject) => {
      output.on('line', (line) => line.startsWith(prefix) && resolve(line.slice(prefix.length)));
      exit.then(() => reject(new Error(`The server exited before printing "${prefix}"`)), reject);
    });

  const url = await waitForLine('Server listening on ');
  const waitForCode = (email: string): Promise<string> => waitForLine(`Sign-in code for ${email}: `);

  return {
    url,
    pid: Number(child.pid),
    waitForCode,
    createLink: async (email = 'owner@example.com', settings = DEFAULT_WATCH_SETTINGS) => {
      const [code] = await Promise.all([waitForCode(email), postJson(`${url}/auth/code`, { email })]);
      const { accountToken } = (await postJson(`${url}/auth/verify`, { email, code })) as DevLink;
      const credentials = { systemName: TEST_LOGIN.systemName, password: TEST_LOGIN.password };
      const link = (await postJson(`${url}/watch/link`, { credentials, settings }, accountToken)) as DevLink;
      return { ...link, accountToken };
    },
    close: async () => {
      child.kill('SIGTERM');
      await exit;
    },
  };
}

async function postJson(url: string, body: object, token?: string): Promise<unknown> {
  const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
  if (!response.ok) {
    throw new Error(`POST ${url} failed with status ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? null : response.json();
}
