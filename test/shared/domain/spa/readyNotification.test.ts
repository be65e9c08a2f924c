import { getReadyNotificationTime } from '@shared/domain/spa/readyNotification';
import { MINUTE_MS } from '@shared/domain/time/timeUnits';

const FIRE_AT = 30 * MINUTE_MS;
const buildWarming = (minute) => ({ phase: 'warming', readyAt: minute * MINUTE_MS });

it.each([
  ['stays for a change of one minute', buildWarming(31), 10, 30],
  ['moves for a change of two minutes', buildWarming(32), 10, 32],
  ['stays when the spa is ready on time', { phase: 'ready' }, 29, 30],
  ['stays during the valve delay of a start', { phase: 'delayed', isStarting: true }, 1, 30],
  ['stays while a doubtful reading is measured', { phase: 'measuring' }, 20, 30],
  ['is cancelled by a cool-down', { phase: 'delayed', isStarting: false }, 10, null],
  ['is cancelled when the spa is ready early', { phase: 'ready' }, 20, null],
  ['is cancelled by a stall', { phase: 'stalled' }, 29, null],
  ['is cancelled when the spa is off', { phase: 'off' }, 29, null],
  ['is not repeated for a slow last degree', buildWarming(36), 35, 30],
  ['stays in the past while the heat pauses', { phase: 'heaterIdle' }, 35, 30],
  ['is repeated when it came far too early', buildWarming(55), 31, 55],
  ['is reset for the next warm-up once the spa is ready', { phase: 'ready' }, 31, null],
])('a notification for minute 30 %s', (_, readiness, nowMinute, expectedMinute) => {
  const fireAt = getReadyNotificationTime(FIRE_AT, readiness, null, nowMinute * MINUTE_MS);

  expect(fireAt).toBe(expectedMinute && expectedMinute * MINUTE_MS);
});

it('schedules nothing for a spa that stops before it is ready', () => {
  expect(getReadyNotificationTime(null, buildWarming(30), { at: 20 * MINUTE_MS }, 0)).toBeNull();
});
