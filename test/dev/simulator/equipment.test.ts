import { MINUTE_MS } from '@shared/domain/time/timeUnits';
import {
  CIRCUIT,
  createSimulator,
  DAY,
  HEAT_MODE,
  SCHEDULE_FLAG,
  type SimulatorOptions,
} from '../../../dev/simulator/createSimulator';

const FRIDAY = { year: 2027, month: 1, day: 15, hour: 18, minute: 0, second: 0 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createPanel(options?: SimulatorOptions) {
  const { panel } = createSimulator(options);
  panel.setClock(FRIDAY);
  return panel;
}

function advanceMinutes(minutes: number) {
  jest.advanceTimersByTime(minutes * MINUTE_MS);
}

describe('water', () => {
  it.each([10, 25, 45])('warms the spa by %i °F in an hour at that rate', (heatingRateFPerHour) => {
    const panel = createPanel();
    panel.setWaterTemp('spa', 50);
    panel.updateBody('spa', { heatingRateFPerHour });
    panel.setCircuit(CIRCUIT.spa, true);

    advanceMinutes(60);

    expect(panel.getBody('spa').reading).toBe(50 + heatingRateFPerHour);
  });

  it('converts the heating rate on a Celsius controller', () => {
    const panel = createPanel({ scenario: 'celsius' });
    panel.setWaterTemp('spa', 20);
    panel.updateBody('spa', { heatingRateFPerHour: 18 });
    panel.setCircuit(CIRCUIT.spa, true);

    advanceMinutes(60);

    expect(panel.getBody('spa').reading).toBe(30);
  });

  it('heats at a quarter of the rate after 12 minutes when the heater slows down', () => {
    const simulator = createSimulator();
    const { panel } = simulator;
    panel.setClock(FRIDAY);
    simulator.setFault('heaterSlowsDown');
    panel.setCircuit(CIRCUIT.spa, true);

    advanceMinutes(72);

    expect(panel.getBody('spa').waterTemp).toBeCloseTo(84 + 5 + 6.25);
  });

  it('holds the spa at its target', () => {
    const panel = createPanel();
    panel.setCircuit(CIRCUIT.spa, true);

    advanceMinutes(300);

    expect(panel.getBody('spa').waterTemp).toBe(102);
  });

  it("repeats the spa's previous reading for 61 s after its start", () => {
    const panel = createPanel();
    panel.setCircuit(CIRCUIT.spa, true);

    jest.advanceTimersByTime(60_999);

    expect(panel.getBody('spa').reading).toBe(84);
  });

  it('reads the pool water in the pipes for the rest of the first two minutes of Spa Mode', () => {
    const panel = createPanel();
    panel.setCircuit(CIRCUIT.spa, true);

    advanceMinutes(1.9);
    expect(panel.getBody('spa').reading).toBe(79);
    advanceMinutes(0.1);
    expect(panel.getBody('spa').reading).toBe(85);
  });

  it('cools unheated water to the air temperature', () => {
    const panel = createPanel();
    panel.updateBody('spa', { heatMode: HEAT_MODE.off });
    panel.setCircuit(CIRCUIT.spa, true);

    advanceMinutes(24 * 60);

    expect(panel.getBody('spa').reading).toBe(71);
  });

  it('keeps a stale pool reading while Spa Mode has the shared pump', () => {
    const panel = createPanel();
    panel.setCircuit(CIRCUIT.spa, true);

    advanceMinutes(600);

    expect(panel.getBody('pool')).toMatchObject({ reading: 79, waterTemp: expect.closeTo(78) });
  });
});

describe('schedules', () => {
  const isCircuitOn = (panel: ReturnType<typeof createPanel>, circuitId: number) =>
    panel.getCircuit(circuitId).isOn;

  it('switch nothing unless runsSchedules is set', () => {
    const panel = createPanel();

    advanceMinutes(61);

    expect(isCircuitOn(panel, CIRCUIT.poolLight)).toBe(false);
  });

  it("start and end by the controller's clock", () => {
    const panel = createPanel({ runsSchedules: true });

    const states = [59, 1, 239, 1].map((minutes) => {
      advanceMinutes(minutes);
      return isCircuitOn(panel, CIRCUIT.poolLight);
    });

    expect(states).toEqual([false, true, true, false]);
  });

  it('end on the next day when they cross midnight', () => {
    const panel = createPanel({ runsSchedules: true });
    panel.putSchedule({ circuitId: CIRCUIT.aux3, startMinute: 23 * 60, endMinute: 60, days: DAY.fri });

    advanceMinutes(6.5 * 60);
    expect(isCircuitOn(panel, CIRCUIT.aux3)).toBe(true);
    advanceMinutes(30);
    expect(isCircuitOn(panel, CIRCUIT.aux3)).toBe(false);
  });

  it('apply their heat fields at the start', () => {
    const panel = createPanel({ runsSchedules: true });
    const heat = { flags: SCHEDULE_FLAG.applySetpoint, heatMode: HEAT_MODE.solar, heatSetpoint: 99 };
    panel.putSchedule({ circuitId: CIRCUIT.spa, startMinute: 18 * 60 + 5, ...heat });

    advanceMinutes(5);

    expect(panel.getBody('spa')).toMatchObject({ heatMode: HEAT_MODE.solar, targetTemp: 99 });
  });

  it('remove a run-once record when it starts', () => {
    const panel = createPanel({ runsSchedules: true, hasSchedules: false });
    panel.putSchedule({ circuitId: CIRCUIT.aux3, startMinute: 18 * 60 + 5, flags: SCHEDULE_FLAG.runOnce });

    advanceMinutes(5);

    expect([isCircuitOn(panel, CIRCUIT.aux3), panel.getSchedules()]).toEqual([true, []]);
  });

  it('never run beyond the last slot', () => {
    const panel = createPanel({ runsSchedules: true });
    panel.updateEquipment({ slotCount: 4 });
    panel.putSchedule({ circuitId: CIRCUIT.aux3, startMinute: 18 * 60 + 5 });

    advanceMinutes(10);

    expect(isCircuitOn(panel, CIRCUIT.aux3)).toBe(false);
  });

  it('pause in service mode', () => {
    const simulator = createSimulator({ runsSchedules: true });
    simulator.panel.setClock(FRIDAY);
    simulator.setFault('serviceMode');

    advanceMinutes(61);

    expect(isCircuitOn(simulator.panel, CIRCUIT.poolLight)).toBe(false);
  });

  it('end a manual run after its egg timer', () => {
    const panel = createPanel({ runsSchedules: true });
    panel.setCircuit(CIRCUIT.jets, true);

    advanceMinutes(29);
    expect(isCircuitOn(panel, CIRCUIT.jets)).toBe(true);
    advanceMinutes(1);
    expect(isCircuitOn(panel, CIRCUIT.jets)).toBe(false);
  });
});

it('has 40 circuits and 99 schedules in the IntelliTouch scenario', () => {
  const { circuits, schedules } = createPanel({ scenario: 'intelliTouch' }).getEquipment();

  expect([circuits.length, schedules.length]).toEqual([40, 99]);
});
