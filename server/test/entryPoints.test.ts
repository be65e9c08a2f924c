import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { startSimulatorServer } from '../../dev/simulator/node/startSimulatorServer';
import { createTemporaryDatabase, getDatabaseUrl } from '../dev/devDatabase';
import { spawnDevServer } from '../dev/spawnDevServer';

/** Runs in test/, so that no .env file is in the working directory. */
function runEntry(path: string, env: Record<string, string>) {
  return promisify(execFile)(process.execPath, ['--import', 'tsx', path], { cwd: 'test', env });
}

it('the production entry refuses to start without its secrets', async () => {
  await expect(runEntry('../src/main.ts', {})).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/HASH_KEY.*ENCRYPTION_KEYS/),
  });
});

it('the dev entry prints one line that names DATABASE_URL when PostgreSQL refuses the login', async () => {
  const url = new URL(getDatabaseUrl());
  url.username = 'warmside_missing_role';
  await expect(runEntry('../dev/main.ts', { DATABASE_URL: url.href })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^.*DATABASE_URL.*\n$/),
  });
});

it('the dev entry creates a missing database and links the simulator over real sockets', async () => {
  const simulatorServer = await startSimulatorServer();
  onTestFinished(simulatorServer.close);
  const database = await createTemporaryDatabase();
  await database.drop();

  const server = await spawnDevServer({
    dispatcherPort: simulatorServer.endpoints.dispatcher.port,
    serverDirectory: '.',
    environment: { DATABASE_URL: database.url },
  });
  onTestFinished(() => server.close().then(database.drop));

  expect(await server.createLink()).toMatchObject({ relayToken: expect.any(String) });
});
