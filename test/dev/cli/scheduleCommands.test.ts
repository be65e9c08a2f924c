import { runCli } from '../../../dev/cli/runCli';
import { LIGHT_RECORD, SETTLE_TIME_MS } from '../../client/services/schedules/scheduleScenario';
import { createTestEnvironment } from '../../support/createTestEnvironment';

const SCREENLOGIC_HOST = '192.168.1.50';

async function createCli(host = SCREENLOGIC_HOST) {
  const { simulator, platform } = await createTestEnvironment({ simulator: { hasSchedules: false } });
  const runCommand = async (commandLine) => {
    const result = runCli([...commandLine.split(' '), '--host', host], platform);
    await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
    return result;
  };
  return { simulator, runCommand };
}

describe.each([
  { name: 'ScreenLogic', host: SCREENLOGIC_HOST, circuitId: 502 },
  { name: 'njsPC', host: '192.168.1.60:4200', circuitId: 3 },
])('through $name', ({ host, circuitId }) => {
  it('add-schedule prints the list with the new schedule', async () => {
    const { runCommand } = await createCli(host);

    const { stdout } = await runCommand(`add-schedule ${circuitId} Fri,Sat 19:00 23:00`);

    expect(JSON.parse(stdout)).toMatchObject([{ ...LIGHT_RECORD, circuitId, days: ['Fri', 'Sat'] }]);
  });

  it('delete-schedule removes an id that list-schedules printed', async () => {
    const { simulator, runCommand } = await createCli(host);
    simulator.panel.putSchedule(LIGHT_RECORD);
    const [{ controllerScheduleId }] = JSON.parse((await runCommand('list-schedules')).stdout);

    const { stdout } = await runCommand(`delete-schedule ${controllerScheduleId}`);

    expect([JSON.parse(stdout), simulator.panel.getSchedules()]).toEqual([[], []]);
  });

  it("get-clock prints the controller's date and time", async () => {
    const { runCommand } = await createCli(host);

    const { stdout } = await runCommand('get-clock');

    expect(JSON.parse(stdout)).toMatchObject({ dateTime: '2026-07-10T18:42:00', weekday: 'Fri' });
  });
});

it.each([
  ['add-schedule 502 Fri 19:00 7pm', 'invalidArgument'],
  ['add-schedule 599 Fri 19:00 23:00', 'unknownCircuit'],
  ['delete-schedule 777', 'scheduleNotFound'],
])('"%s" fails with %s and writes nothing', async (commandLine, code) => {
  const { simulator, runCommand } = await createCli();

  const { exitCode, stderr } = await runCommand(commandLine);

  expect([exitCode, stderr.split(':')[0], simulator.log.writes]).toEqual([1, code, []]);
});

it('add-schedule leaves exactly its schedule when the connection drops after the add', async () => {
  const { simulator, runCommand } = await createCli();
  simulator.setFault('dropAfterScheduleAdd');

  const { exitCode } = await runCommand('add-schedule 502 Fri,Sat 19:00 23:00');

  expect([exitCode, simulator.panel.getSchedules()]).toMatchObject([0, [LIGHT_RECORD]]);
});
