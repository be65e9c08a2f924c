import { getCommandKey, isCommandApplied, isCommandDelayed } from '@shared/domain/command';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { CIRCUIT } from '../../dev/simulator/createSimulator';
import { advanceTimers, renderConnectedApp } from '../support/renderApp';
import { createRandom } from './createRandom';

const TILE_CIRCUIT_IDS = {
  'Pool circulation': CIRCUIT.pool,
  'Spa Mode': CIRCUIT.spa,
  'Spa jets': CIRCUIT.jets,
  'Pool lights': CIRCUIT.poolLight,
};

const COMMAND_KEYS_BY_NAME = {
  ...Object.fromEntries(Object.entries(TILE_CIRCUIT_IDS).map(([name, id]) => [name, `setCircuit:${id}`])),
  'Pool target': 'setTarget:pool',
  'Spa target': 'setTarget:spa',
  'Pool heat': 'setHeatMode:pool',
  'Spa heat': 'setHeatMode:spa',
};

const FAULTS = [
  ...['latency', 'timeout', 'unplugged', 'localUnreachable', 'localLoginTimeout', 'booting', 'splitFrames'],
  ...['dispatcherTimeout', 'resetAfterLookup', 'ignoreCommands', 'synchronizing', 'serviceMode'],
  ...['valveDelay', 'coolDownDelay'],
];

/** Records each command at the moment that the app queues it. */
function recordCommands(services) {
  const sentCommands = [];
  const seenWrites = new WeakSet();
  services.stores.writes.subscribe(({ records }) => {
    for (const { write } of Object.values(records).filter(({ write }) => !seenWrites.has(write))) {
      seenWrites.add(write);
      sentCommands.push({ ...write, timeMs: Date.now() });
    }
  });
  return sentCommands;
}

/** Returns the report lines on screen, each with whether the live status shows the value that it calls missing. */
function listReportLines(services, sentCommands) {
  const snapshot = services.connection.controller.getSnapshot();
  if (snapshot?.status !== 'ready') {
    return [];
  }
  const lines = screen
    .queryAllByText(/Change not sent|Not known yet|Still o|is still/)
    .flatMap(({ props }) => props.children.split('\n'));
  return Object.entries(COMMAND_KEYS_BY_NAME).flatMap(([name, key]) => {
    const command = sentCommands.findLast((candidate) => getCommandKey(candidate) === key);
    return lines
      .filter((line) => line.includes(name))
      .map((line) => ({
        line,
        isContradicted: isCommandApplied(command, snapshot) && !isCommandDelayed(command, snapshot),
      }));
  });
}

/** Records for how long each pending command stayed in each stage. */
function recordStageDurations(services) {
  const stageDurations = [];
  const currentStages = new Map();
  services.stores.connection.subscribe(({ pendingCommands }) => {
    for (const [key, { command, stage, startMs }] of currentStages) {
      if (!pendingCommands.some((pending) => pending.command === command && pending.stage === stage)) {
        stageDurations.push({ stage, durationMs: Date.now() - startMs });
        currentStages.delete(key);
      }
    }
    for (const { command, stage } of pendingCommands) {
      if (!currentStages.has(getCommandKey(command))) {
        currentStages.set(getCommandKey(command), { command, stage, startMs: Date.now() });
      }
    }
  });
  return stageDurations;
}

function createActions({ services, simulator, platform }, random) {
  const tapTile = () =>
    fireEvent.press(screen.getByLabelText(random.pickItem(Object.keys(TILE_CIRCUIT_IDS))));
  const pickBody = () => random.pickItem(['pool', 'spa']);
  const clearFaults = () => FAULTS.forEach((fault) => simulator.clearFault(fault));
  const userActions = [
    ...Array(6).fill(tapTile),
    () => void services.commands.stepTarget(pickBody(), random.pickItem([1, -1])),
    () => void services.commands.setHeatMode(pickBody(), random.pickItem(['off', 'heater', 'solar'])),
    () => void services.spaSequence.warmSpa(),
    () => void services.spaSequence.finishSpa(),
    () => void services.connection.refresh(),
  ];
  const disturbances = [
    ...Array(3).fill(clearFaults),
    () => simulator.setFault(random.pickItem(FAULTS)),
    () => simulator.setFault(random.pickItem(FAULTS)),
    () => simulator.dropConnections(),
    () => simulator.silenceConnections(),
    () => simulator.panel.setCircuit(CIRCUIT.poolLight, random.pickItem([true, false])),
    () => platform.setNetworkType(random.pickItem(['lan', 'lan', 'cellular', 'none'])),
  ];
  return { userActions, disturbances, clearFaults };
}

function readScreenValues() {
  const cardLabels = [/^Pool,/, /^Spa,/].map(
    (name) => screen.getByRole('button', { name }).props.accessibilityLabel,
  );
  return {
    switchedOnTiles: Object.keys(TILE_CIRCUIT_IDS).filter((name) =>
      screen.queryByRole('switch', { name, checked: true }),
    ),
    targetTemps: cardLabels.map((label) => Number(/Target (\d+)°/.exec(label)[1])),
    spinnerCount: screen.queryAllByRole('switch', { busy: true }).length,
  };
}

function readControllerValues({ panel }) {
  return {
    switchedOnTiles: Object.keys(TILE_CIRCUIT_IDS).filter(
      (name) => panel.getCircuit(TILE_CIRCUIT_IDS[name]).isOn,
    ),
    targetTemps: [panel.getBody('pool').targetTemp, panel.getBody('spa').targetTemp],
  };
}

/** Uses the rendered app in random sessions, with the app in the background between them, for `durationMs`. */
export async function runSoak(seed: number, durationMs: number) {
  const random = createRandom(seed);
  jest.spyOn(Math, 'random').mockImplementation(createRandom(seed + 1).nextFraction);
  const app = await renderConnectedApp({ simulator: { roundTripMs: 80, runsSchedules: true } });
  const { services, simulator, platform } = app;
  const sentCommands = recordCommands(services);
  const stageDurations = recordStageDurations(services);
  const backgroundSocketCounts = [];
  const reportLines = [];
  const { userActions, disturbances, clearFaults } = createActions(app, random);

  const endMs = Date.now() + durationMs;
  while (Date.now() < endMs) {
    platform.setForeground(true);
    await advanceTimers(random.pickItem([0, 1_000, 5_000]));
    for (let actionCount = random.nextInteger(1, 20); actionCount > 0; actionCount -= 1) {
      await act(async () => random.pickItem(random.nextFraction() < 0.7 ? userActions : disturbances)());
      await advanceTimers(random.pickItem([0, 30, 100, 300, 1_000, 4_000, 12_000, 60_000]));
      reportLines.push(...listReportLines(services, sentCommands));
    }
    platform.setForeground(false);
    await advanceTimers(random.nextInteger(1, 50) * 60_000);
    backgroundSocketCounts.push(simulator.network.openSocketCount);
  }

  clearFaults();
  platform.setNetworkType('lan');
  platform.setForeground(true);
  await advanceTimers(10 * 60_000);
  const screenValues = readScreenValues();
  const controllerValues = readControllerValues(simulator);

  app.forceQuit();
  simulator.dispose();
  await advanceTimers(1_000);
  return {
    writes: simulator.log.writes,
    sentCommands,
    stageDurations,
    reportLines,
    backgroundSocketCounts,
    screenValues,
    controllerValues,
    remainingTimerCount: jest.getTimerCount(),
  };
}
