import { CONFIRMATION_TIMEOUT_MS, QUEUE_TIMEOUT_MS } from '@shared/controller/PendingWrite';
import { DAY_MS } from '@shared/domain/time/timeUnits';
import { HEAT_MODE } from '../../dev/simulator/createSimulator';
import { runSoak } from './runSoak';

const SEED = Number(process.env.SOAK_SEED ?? 2027);
const SOAK_TIMEOUT_MS = 10 * 60_000;
const MAX_TRANSIT_MS = 1_000;
const COOL_DOWN_DELAY_MS = 5 * 60_000;

const MAX_STAGE_DURATIONS_MS = {
  queued: QUEUE_TIMEOUT_MS,
  written: CONFIRMATION_TIMEOUT_MS,
  delayed: COOL_DOWN_DELAY_MS + CONFIRMATION_TIMEOUT_MS,
};

function describeValue({ type, circuitId, isOn, body, targetTemp, heatMode }) {
  return JSON.stringify([type, circuitId, isOn, body, targetTemp, HEAT_MODE[heatMode] ?? heatMode]);
}

/** Pairs each write with its own recent command, and returns the writes left over: those late or repeated. */
function findUnexplainedWrites(writes, sentCommands) {
  const unusedCommands = new Set(sentCommands);
  return writes.filter((write) => {
    const command = [...unusedCommands].find((candidate) => {
      const delayMs = write.timeMs - candidate.timeMs;
      const isRecent = delayMs >= 0 && delayMs <= QUEUE_TIMEOUT_MS + MAX_TRANSIT_MS;
      return isRecent && describeValue(candidate) === describeValue(write);
    });
    return !unusedCommands.delete(command);
  });
}

describe(`24 hours of random use with seed ${SEED}`, () => {
  let report;

  beforeAll(async () => {
    report = await runSoak(SEED, DAY_MS);
  }, SOAK_TIMEOUT_MS);

  afterAll(() => jest.restoreAllMocks());

  it('writes no command late or twice', () => {
    expect(report.writes.length).toBeGreaterThan(50);
    expect(findUnexplainedWrites(report.writes, report.sentCommands)).toEqual([]);
  });

  it('keeps no command pending beyond its timeout', () => {
    const overruns = report.stageDurations.filter(
      ({ stage, durationMs }) => durationMs > MAX_STAGE_DURATIONS_MS[stage],
    );

    expect(overruns).toEqual([]);
    expect(report.screenValues.spinnerCount).toBe(0);
  });

  it('shows no failure message that the status contradicts', () => {
    expect(report.reportLines.length).toBeGreaterThan(20);
    expect(report.reportLines.filter(({ isContradicted }) => isContradicted)).toEqual([]);
  });

  it('leaves no socket open in the background', () => {
    expect(Math.max(...report.backgroundSocketCounts)).toBe(0);
  });

  it('leaves no timer running', () => {
    expect(report.remainingTimerCount).toBe(0);
  });

  it('ends with the screen equal to the controller', () => {
    expect(report.screenValues).toMatchObject(report.controllerValues);
  });
});
