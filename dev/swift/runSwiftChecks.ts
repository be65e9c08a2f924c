import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { spawnDevServer } from '../../server/dev/spawnDevServer';
import { CIRCUIT } from '../simulator/createSimulator';
import { startSimulatorServer } from '../simulator/node/startSimulatorServer';

const TARGETS_DIRECTORY = fileURLToPath(new URL('../../targets', import.meta.url));

/** Asynchronous, because the simulator in this process must keep answering. */
async function runCommand(command: string, commandArguments: string[], env = process.env): Promise<void> {
  const child = spawn(command, commandArguments, { cwd: TARGETS_DIRECTORY, env, stdio: 'inherit' });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`${command} ${commandArguments[0]} exited with code ${exitCode}`);
  }
}

function listSwiftFiles(directory: string): string[] {
  return readdirSync(path.join(TARGETS_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.swift'))
    .map((file) => path.join(directory, file));
}

/** Runs the Swift tests, with a real server and a simulator for acceptance check 11. */
async function runTests(): Promise<void> {
  const simulatorServer = await startSimulatorServer({});
  try {
    const server = await spawnDevServer({ dispatcherPort: simulatorServer.endpoints.dispatcher.port });
    try {
      const { accountToken, linkId, relayToken } = await server.createLink();
      const link = { accountToken, credentials: { linkId, relayUrl: server.url, relayToken } };
      await runCommand('swift', ['test'], { ...process.env, WATCH_ACCEPTANCE_LINK: JSON.stringify(link) });
    } finally {
      await server.close();
    }
    const { panel, log } = simulatorServer.simulator;
    assert.ok(panel.getCircuit(CIRCUIT.poolLight).isOn, 'acceptance check 11: the simulated light is off');
    assert.equal(log.writes.length, 1, `acceptance check 11: expected 1 write, got ${log.writes.length}`);
  } finally {
    await simulatorServer.close();
  }
}

try {
  const appFiles = listSwiftFiles('watch');
  const allFiles = ['Package.swift', ...appFiles, ...listSwiftFiles('WatchCoreTests')];
  // The views and the platform wrappers need Apple's SDK, so only their syntax can be checked.
  await runCommand('swiftc', ['-parse', ...appFiles]);
  await runCommand('swift', ['format', 'lint', '--strict', ...allFiles]);
  await runTests();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
