import axios from 'axios';
import { CIRCUIT, createSimulator, DAY, type SimulatorOptions } from '../../../dev/simulator/createSimulator';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createClient(options: SimulatorOptions = { applyDelayMs: 0 }) {
  const simulator = createSimulator(options);
  const { host, port } = simulator.settings.njspcEndpoint;
  const http = axios.create({ baseURL: `http://${host}:${port}`, adapter: simulator.httpAdapter });
  const getJson = async (path: string) => (await http.get(path)).data;
  return { simulator, panel: simulator.panel, http, getJson };
}

it('serves the same equipment as the ScreenLogic adapter', async () => {
  const { getJson } = createClient();

  expect((await getJson('/state/all')).temps).toMatchObject({
    air: 71,
    bodies: [
      { id: 1, circuit: 6, isOn: true, temp: 79, setPoint: 82, heatMode: { name: 'solarpref' } },
      { id: 2, circuit: 1, isOn: false, setPoint: 102, heatMode: { name: 'heater' } },
    ],
  });
});

it('answers a refused Fahrenheit setpoint with 200 and the old value', async () => {
  const { http } = createClient();

  expect(await http.put('/state/body/setPoint', { id: 2, heatSetpoint: 110 })).toMatchObject({
    status: 200,
    data: { setPoint: 102 },
  });
});

it('loses the second of two concurrent body writes', async () => {
  const { http, panel } = createClient({ applyDelayMs: 200 });

  const responses = Promise.all(
    [1, 2].map((id) => http.put('/state/body/setPoint', { id, heatSetpoint: 90 })),
  );
  await jest.advanceTimersByTimeAsync(200);

  expect(await responses).toMatchObject([{ status: 200 }, { status: 200 }]);
  expect([panel.getBody('pool').targetTemp, panel.getBody('spa').targetTemp]).toEqual([90, 102]);
});

it('turns the spa off when asked to turn the pool on', async () => {
  const { http, panel } = createClient();
  panel.setCircuit(CIRCUIT.spa, true);

  await http.put('/state/circuit/setState', { id: 6, state: true });

  expect(panel.getCircuit(CIRCUIT.spa).isOn).toBe(false);
});

it('reports ready without circuits during a false ready', async () => {
  const { simulator, getJson } = createClient();
  simulator.setFault('njspcFalseReady');

  expect(await getJson('/state/all')).toMatchObject({ status: { name: 'ready' }, circuits: [] });
});

it('serves the last values and counter while the controller is silent', async () => {
  const { simulator, panel, getJson } = createClient();
  const readAll = () => Promise.all([getJson('/state/all'), getJson('/state/rs485Port/0')]);
  const expected = await readAll();
  simulator.setFault('njspcStaleData');

  panel.setCircuit(CIRCUIT.jets, true);
  await jest.advanceTimersByTimeAsync(300_000);

  expect(await readAll()).toEqual(expected);
});

it('reports a wrong date when the previous month lacks the new day', async () => {
  const { http, panel, getJson } = createClient();
  panel.setClock({ year: 2027, month: 2, day: 28, hour: 9, minute: 0, second: 0 });

  await http.put('/config/dateTime', { year: 27, month: 3, date: 31, hour: 9, min: 0, dow: 8 });

  expect([panel.getClock().day, (await getJson('/state/all')).time.slice(0, 10)]).toEqual([31, '2027-03-03']);
});

it('converts the Sunday-first day mask of a new schedule', async () => {
  const { http, panel } = createClient({ hasSchedules: false });

  await http.put('/config/schedule', { circuit: 3, startTime: 60, endTime: 120, scheduleDays: 1 | 2 });

  expect(panel.getSchedules()).toMatchObject([{ circuitId: CIRCUIT.poolLight, days: DAY.sun | DAY.mon }]);
});

it('drops a schedule from its list after a rejected update, while the controller keeps it', async () => {
  const { http, panel, getJson } = createClient();

  await expect(http.put('/config/schedule', { id: 1, circuit: 77 })).rejects.toMatchObject({ status: 400 });

  expect((await getJson('/config/options/schedules')).schedules).toMatchObject([
    { id: 2 },
    { id: 3 },
    { id: 4 },
  ]);
  expect(panel.getSchedules()).toHaveLength(4);
});

it('keeps showing the freeze protection that a circuit write without it has cleared', async () => {
  const { http, panel, getJson } = createClient({ applyDelayMs: 0 });

  await http.put('/config/circuit', { id: 6, eggTimer: 60 });

  expect(panel.getCircuit(CIRCUIT.pool).hasFreezeProtection).toBe(false);
  expect((await getJson('/config/all')).circuits[5]).toMatchObject({ id: 6, freeze: true });
});

it('refuses a new schedule when schedules and egg timers fill the slots', async () => {
  const { http, panel } = createClient();
  panel.updateEquipment({ slotCount: 4 });

  await expect(
    http.put('/config/schedule', { circuit: 3, startTime: 60, endTime: 120 }),
  ).rejects.toMatchObject({
    response: { data: { name: 'InvalidEquipmentId' } },
  });
});

it("applies a request's timeout when the host is unreachable", async () => {
  const { simulator, http } = createClient();
  simulator.setFault('localUnreachable');

  const errorCode = http.get('/state/all', { timeout: 3_000 }).catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(3_000);

  expect(await errorCode).toBe('ECONNABORTED');
});
