import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { startSimulatorServer } from './node/startSimulatorServer';
import { DEFAULT_PORTS } from './ports';
import { createWatchPanel } from './watchPanel';

const { values } = parseArgs({ options: { host: { type: 'string' }, ephemeral: { type: 'boolean' } } });

try {
  const { simulator, endpoints, consoleUrl } = await startSimulatorServer({
    host: values.host,
    ports: values.ephemeral ? {} : DEFAULT_PORTS,
    pageDirectory: fileURLToPath(new URL('console', import.meta.url)),
    panels: [createWatchPanel(fileURLToPath(new URL('watchPanelPage.js', import.meta.url)), values.host)],
    runsSchedules: true,
    advertisesNjspc: true,
    roundTripMs: 20,
  });
  const { adapter, njspc, dispatcher } = endpoints;
  console.log(`Simulator console: ${consoleUrl}`);
  console.log(
    `ScreenLogic adapter ${adapter.host}:${adapter.port}, njsPC ${njspc.host}:${njspc.port}, ` +
      `dispatcher ${dispatcher.host}:${dispatcher.port}`,
  );
  console.log(`System name "${simulator.systemName}", password "${simulator.settings.password}"`);
} catch (error) {
  console.error(`The simulator did not start: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
