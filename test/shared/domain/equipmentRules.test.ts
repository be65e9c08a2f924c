import { classifyChemistry, getRangePosition, omitUnreadDevices } from '@shared/domain/equipmentRules';

it.each([
  ['ph', 7.19, 'low'],
  ['ph', 7.2, 'usual'],
  ['ph', 7.8, 'usual'],
  ['ph', 7.81, 'high'],
  ['orpMillivolts', 649, 'low'],
  ['orpMillivolts', 801, 'high'],
])('classifies %s %d as %s', (quantity, value, expected) => {
  expect(classifyChemistry(quantity, value)).toBe(expected);
});

it.each([
  [7.5, 0.5],
  [2, 0],
  [12, 1],
])('puts pH %d at position %d of the scale', (value, expected) => {
  expect(getRangePosition('ph', value)).toBeCloseTo(expected);
});

it('omits a device without any valid value, and keeps one whose values are 0', () => {
  const unreadPump = {
    pumpNumber: 1,
    name: null,
    isRunning: null,
    speedRpm: null,
    powerWatts: null,
    flowGpm: null,
  };
  const stoppedPump = { ...unreadPump, pumpNumber: 2, speedRpm: 0 };
  const chlorinator = {
    saltPpm: null,
    poolOutputPercent: null,
    spaOutputPercent: null,
    isSuperChlorinating: false,
  };

  const readings = omitUnreadDevices({
    pumps: [unreadPump, stoppedPump],
    chlorinator,
    chemistry: null,
    activeDelays: [],
  });

  expect(readings).toMatchObject({ pumps: [stoppedPump], chlorinator: null });
});
