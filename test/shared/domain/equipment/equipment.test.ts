import { classifyLevel, getRangePosition } from '@shared/domain/equipment/chemistry';
import { stepOutputPercent } from '@shared/domain/equipment/chlorinator';
import { omitUnreadDevices } from '@shared/domain/equipment/equipmentReadings';

it.each([
  ['ph', 7.19, 'low'],
  ['ph', 7.2, 'usual'],
  ['ph', 7.8, 'usual'],
  ['ph', 7.81, 'high'],
  ['orpMillivolts', 649, 'low'],
  ['orpMillivolts', 801, 'high'],
  ['saltPpm', 2850, 'low'],
  ['saltPpm', 4200, 'usual'],
])('classifies %s %d as %s', (quantity, value, expected) => {
  expect(classifyLevel(quantity, value)).toBe(expected);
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
    presets: [],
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

it.each([
  [0, -1, null],
  [10, 1, 11],
  [20, 1, 25],
  [25, -1, 20],
  [52, 1, 55],
  [52, -1, 50],
  [100, 1, null],
])('steps an output of %i percent by %i to %s', (percent, direction, expected) => {
  expect(stepOutputPercent(percent, direction)).toBe(expected);
});
