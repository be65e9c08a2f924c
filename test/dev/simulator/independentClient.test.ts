import axios from 'axios';
import { UnitConnection } from 'node-screenlogic';
import { CIRCUIT, DAY } from '../../../dev/simulator/createSimulator';
import { SCENARIOS } from '../../../dev/simulator/equipment/scenarios';
import { startSimulatorServer, type SimulatorServer } from '../../../dev/simulator/node/startSimulatorServer';
import { TEST_LOGIN } from '../../../dev/simulator/testLogin';
import { connectNodeTcp } from '../../../server/src/net/connectNodeTcp';
import type { ControllerClient } from '../../../shared/controller/ControllerClient';
import { openLocalAdapter } from '../../../shared/controller/openLocalAdapter';

// node-screenlogic subtracts 499 from circuit ids and 699 from schedule ids.

let server: SimulatorServer;
let unit: UnitConnection;

beforeEach(async () => {
  server = await startSimulatorServer({ applyDelayMs: 0 });
  unit = new UnitConnection();
});

afterEach(async () => {
  await unit.closeAsync();
  await server.close();
});

function connectUnit(endpointName: 'adapter' | 'remote' = 'adapter', password = '') {
  const { host, port } = server.endpoints[endpointName];
  unit.init(TEST_LOGIN.systemName, host, port, password);
  return unit.connectAsync();
}

describe('node-screenlogic', () => {
  it.each([
    ['adapter', ''],
    ['remote', TEST_LOGIN.password],
  ] as const)('switches a circuit at the %s endpoint with password "%s"', async (endpointName, password) => {
    await connectUnit(endpointName, password);

    await unit.circuits.setCircuitStateAsync(CIRCUIT.jets - 499, true);

    expect(server.simulator.panel.getCircuit(CIRCUIT.jets).isOn).toBe(true);
  });

  it('is rejected with a wrong password', async () => {
    await expect(connectUnit('remote', 'wrong')).rejects.toBeDefined();

    expect(server.simulator.log.logins).toMatchObject([{ path: 'remote', isAccepted: false }]);
  });

  it('reads the config', async () => {
    await connectUnit();

    expect(await unit.equipment.getControllerConfigAsync()).toMatchObject({
      controllerType: 13,
      degC: false,
      maxSetPoint: [104, 104],
      circuitArray: expect.arrayContaining([
        expect.objectContaining({ circuitId: 2, name: 'Jets', eggTimer: 30 }),
      ]),
    });
  });

  it('reads the status', async () => {
    await connectUnit();

    expect(await unit.equipment.getEquipmentStateAsync()).toMatchObject({
      airTemp: 71,
      saltPPM: 3200,
      bodies: [
        { currentTemp: 79, setPoint: 82, heatMode: 2 },
        { setPoint: 102, heatMode: 3 },
      ],
    });
  });

  it('reads the equipment config', async () => {
    await connectUnit();

    expect(await unit.equipment.getEquipmentConfigurationAsync()).toMatchObject({ controllerType: 13 });
  });

  it('sets an egg timer', async () => {
    await connectUnit();

    await unit.circuits.setCircuitRuntimebyIdAsync(CIRCUIT.spa - 499, 240);

    expect(server.simulator.log.writes).toMatchObject([{ circuitId: CIRCUIT.spa, minutes: 240 }]);
  });

  it('lists a newly added run-once slot with its own default record', async () => {
    await connectUnit();

    await unit.schedule.addNewScheduleEventAsync(1);

    const { data } = await unit.schedule.getScheduleDataAsync(1);
    expect(data.at(-1)).toMatchObject({ startTime: '0800', stopTime: '1100', days: ['Mon'], flags: 1 });
  });

  it('creates a schedule', async () => {
    await connectUnit();

    const { val: slot } = await unit.schedule.addNewScheduleEventAsync(0);
    await unit.schedule.setScheduleEventByIdAsync(slot, CIRCUIT.aux3 - 499, 600, 660, DAY.sun, 0, 4, 70);

    expect(server.simulator.panel.getSchedules()[4]).toMatchObject({
      id: 704,
      circuitId: CIRCUIT.aux3,
      startMinute: 600,
      days: DAY.sun,
    });
  });
});

describe('node-screenlogic and the driver', () => {
  let client: ControllerClient;

  beforeEach(async () => {
    await connectUnit();
    ({ client } = await openLocalAdapter({
      connectTcp: connectNodeTcp,
      http: axios.create({ adapter: server.simulator.httpAdapter }),
      endpoint: server.endpoints.adapter,
      password: '',
      adapterType: 'screenlogic',
      expectedAdapterId: null,
      signal: new AbortController().signal,
    }));
  });

  afterEach(() => client.close());

  it('read the chlorinator settings that the driver wrote', async () => {
    await client.writeChlorinator({
      poolOutputPercent: 65,
      spaOutputPercent: 4,
      isSuperChlorinating: true,
      superChlorinationHours: 12,
    });

    expect(await unit.chlor.getIntellichlorConfigAsync()).toMatchObject({
      poolSetPoint: 65,
      spaSetPoint: 4,
      flags: 0x81,
      superChlorTimer: 12,
    });
  });

  it('read the preset that the driver wrote', async () => {
    await client.writePumpPreset({ pumpNumber: 1, presetIndex: 2, value: 40, unit: 'gpm' });

    const { pumpCircuits } = await unit.pump.getPumpStatusAsync(1);

    expect(pumpCircuits[2]).toEqual({ circuitId: CIRCUIT.fountain - 499, speed: 40, isRPMs: false });
  });

  it('write the same bytes for a preset', async () => {
    await client.writePumpPreset({ pumpNumber: 1, presetIndex: 1, value: 3100, unit: 'rpm' });
    await unit.pump.setPumpSpeedAsync(1, 1, 3100, true);

    const [driverWrite, independentWrite] = server.simulator.log.writes;

    expect(driverWrite).toEqual({ ...independentWrite, timeMs: driverWrite.timeMs });
  });

  it.each(['easyTouch', 'intelliTouch', 'celsius'] as const)('read the same %s state', async (scenario) => {
    server.simulator.panel.updateEquipment(SCENARIOS[scenario].createEquipment());
    const config = await unit.equipment.getControllerConfigAsync();
    const state = await unit.equipment.getEquipmentStateAsync();

    expect(await client.reloadSnapshot()).toMatchObject({
      controllerUnits: config.degC ? 'C' : 'F',
      airTemp: state.airTemp,
      bodies: state.bodies.map((body) => ({
        lastTemp: body.currentTemp,
        targetTemp: body.setPoint,
        heating: body.heatStatus !== 0,
      })),
      circuits: config.circuitArray.map((circuit, index) => ({
        controllerId: circuit.circuitId + 499,
        controllerName: circuit.name,
        isOn: Boolean(state.circuitArray[index].state),
      })),
    });
  });

  it('read the same schedules', async () => {
    const toMinute = (text: string) => Number(text.slice(0, 2)) * 60 + Number(text.slice(2));
    const { data } = await unit.schedule.getScheduleDataAsync(0);

    const { schedules } = await client.listSchedules();

    expect(data).toHaveLength(3);
    expect(schedules.filter(({ kind }) => kind === 'recurring')).toMatchObject(
      data.map((record) => ({
        controllerScheduleId: record.scheduleId + 699,
        circuitId: record.circuitId + 499,
        startMinute: toMinute(record.startTime),
        endMinute: toMinute(record.stopTime),
        days: record.days,
      })),
    );
  });

  it('read the same clock', async () => {
    const time = { year: 2027, month: 3, day: 14, hour: 19, minute: 11 };
    server.simulator.panel.setClock({ ...time, second: 0 }, false);

    expect(await unit.equipment.getSystemTimeAsync()).toMatchObject({ ...time, adjustForDST: false });
    expect(await client.readClock()).toMatchObject({ time, adjustsForDst: false });
  });

  it('read the same pump, chlorinator and chemistry', async () => {
    const pump = await unit.pump.getPumpStatusAsync(1);
    const chlorinator = await unit.chlor.getIntellichlorConfigAsync();
    const chemistry = await unit.chem.getChemicalDataAsync();

    expect(await client.readEquipment()).toMatchObject({
      pumps: [
        { isRunning: true, speedRpm: pump.pumpRPMs, powerWatts: pump.pumpWatts, flowGpm: pump.pumpGPMs },
      ],
      chlorinator: { saltPpm: chlorinator.salt, poolOutputPercent: chlorinator.poolSetPoint },
      chemistry: { ph: chemistry.pH, orpMillivolts: chemistry.orp },
    });
  });
});
