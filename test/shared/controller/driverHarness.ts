import type { ControllerClient, ControllerEvent } from '@shared/controller/ControllerClient';
import { openLocalAdapter, type LocalAdapterOptions } from '@shared/controller/openLocalAdapter';
import type { AdapterType } from '@shared/domain/adapter';
import type { ControllerSnapshot, ReadySnapshot } from '@shared/domain/controllerState';
import axios from 'axios';
import {
  createSimulator,
  type Simulator,
  type SimulatorOptions,
} from '../../../dev/simulator/createSimulator';

const MAX_TIMER_STEP_COUNT = 1_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

/** Advances the fake timers until `promise` settles, and no further. */
export async function runUntilSettled<T>(promise: Promise<T>): Promise<T> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await jest.advanceTimersByTimeAsync(0);
  for (let stepCount = 0; !isSettled; stepCount += 1) {
    if (stepCount === MAX_TIMER_STEP_COUNT) {
      throw new Error(`promise was still pending after ${MAX_TIMER_STEP_COUNT} timers`);
    }
    await jest.advanceTimersToNextTimerAsync();
  }
  return promise;
}

/** Returns the `code` with which `promise` rejects, or null when it resolves. */
export function getErrorCode(promise: Promise<unknown>) {
  return runUntilSettled(promise).then(
    () => null,
    (error) => error.code ?? Promise.reject(error),
  );
}

export function createLocalOptions(
  simulator: Simulator,
  adapterType: AdapterType,
  overrides: Partial<LocalAdapterOptions> = {},
): LocalAdapterOptions {
  const { localEndpoint, njspcEndpoint } = simulator.settings;
  return {
    connectTcp: simulator.connectTcp,
    http: axios.create({ adapter: simulator.httpAdapter }),
    endpoint: adapterType === 'njspc' ? njspcEndpoint : localEndpoint,
    password: '',
    adapterType,
    expectedAdapterId: null,
    signal: new AbortController().signal,
    ...overrides,
  };
}

/** Opens a client, and collects its events. */
export async function openClient(options: LocalAdapterOptions) {
  const { client, snapshot } = await runUntilSettled(openLocalAdapter(options));
  const events: ControllerEvent[] = [];
  client.setEventListener((event) => events.push(event));
  return { client, snapshot, events };
}

export async function openSimulatedClient(adapterType: AdapterType, simulatorOptions?: SimulatorOptions) {
  const simulator = createSimulator(simulatorOptions);
  const options = createLocalOptions(simulator, adapterType);
  return { simulator, options, ...(await openClient(options)) };
}

export function requireReady(snapshot: ControllerSnapshot): ReadySnapshot {
  if (snapshot.status !== 'ready') {
    throw new Error(`snapshot.status is ${snapshot.status}`);
  }
  return snapshot;
}

export async function reloadState(client: ControllerClient) {
  return requireReady(await runUntilSettled(client.reloadSnapshot()));
}
