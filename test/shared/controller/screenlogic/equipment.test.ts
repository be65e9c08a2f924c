import { ALARM_FLAG, MESSAGE } from '../../../../dev/simulator/createSimulator';
import { PayloadWriter } from '../../../../dev/simulator/screenlogic/wire';
import { reloadState, runUntilSettled } from '../driverHarness';
import { dropResponse, openInterceptedClient, refuseRequest, replacePayload } from './interceptFrames';

it.each([
  ['refused', refuseRequest],
  ['never answered', dropResponse],
  ['truncated', replacePayload((payload) => payload.subarray(0, 6))],
])('omits a pump whose status is %s, and stays open', async (_, replacer) => {
  const { client, events, replaceResponse } = await openInterceptedClient();
  replaceResponse(MESSAGE.pumpStatus, replacer);

  expect(await runUntilSettled(client.readEquipment())).toMatchObject({
    pumps: [],
    chlorinator: { saltPpm: 3200 },
  });
  expect(events).toEqual([]);
});

it('hides an invalid running state and an unmeasured flow', async () => {
  const { client, replaceResponse } = await openInterceptedClient();
  const payload = new PayloadWriter()
    .writeUint32(2, 0xffffffff, 735, 2300, 0, 255, 255, ...Array(24).fill(0))
    .toBytes();
  replaceResponse(
    MESSAGE.pumpStatus,
    replacePayload(() => payload),
  );

  expect((await runUntilSettled(client.readEquipment())).pumps).toEqual([
    {
      pumpNumber: 1,
      name: null,
      isRunning: null,
      powerWatts: 735,
      speedRpm: 2300,
      flowGpm: null,
      presets: [],
    },
  ]);
});

it('hides the reading of a missing probe', async () => {
  const { simulator, client } = await openInterceptedClient();
  simulator.panel.updateEquipment({ chemistry: { ph: 7.4, orpMillivolts: 0 } });

  expect((await runUntilSettled(client.readEquipment())).chemistry).toEqual({ ph: 7.4, orpMillivolts: null });
});

it('requests nothing for equipment whose flag is clear', async () => {
  const { simulator, client } = await openInterceptedClient();
  simulator.panel.updateEquipment({ equipmentFlags: 0 });
  await reloadState(client);

  const readings = await runUntilSettled(client.readEquipment());

  expect(readings).toEqual({
    pumps: [],
    chlorinator: null,
    chemistry: null,
    chemistryAlarms: [],
    activeDelays: [],
  });
  expect([...simulator.log.requestCounts.keys()]).not.toContain(MESSAGE.pumpStatus);
});

it('reports an unidentified alarm when its details are refused', async () => {
  const { simulator, client, replaceResponse } = await openInterceptedClient();
  replaceResponse(MESSAGE.chemistry, refuseRequest);
  simulator.panel.updateEquipment({ alarmFlags: ALARM_FLAG.phHigh });
  await reloadState(client);

  expect(await runUntilSettled(client.readChemistryAlarms())).toEqual(['unidentified']);
});
