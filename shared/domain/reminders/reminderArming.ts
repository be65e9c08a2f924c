import type { Command, PendingCommand } from '../command';
import type { TimeInterval } from '../time/timeInterval';
import { MINUTE_MS } from '../time/timeUnits';
import { armReminder, getDelayMs, type Reminder, type ReminderTimer } from './reminder';
import {
  findIntervalAt,
  listCircuitRuns,
  listOnIntervals,
  RUN_TOLERANCE_MS,
  type CircuitRun,
} from './reminderRuns';
import { isCommandForReminder, isCommandStartingRun, type ReminderStatus } from './reminderStatus';

/** What the app knows at the time `now`, from a live status that is 'ready'. */
export interface ReminderObservation {
  /** Undefined when the controller lacks the reminder's equipment. */
  status: ReminderStatus | undefined;
  pendingCommands: PendingCommand[];
  isFreezeProtectionOn: boolean;
  runs: CircuitRun[];
  now: number;
}

/** Arms `reminder` when `command`, which is about to be written, turns its equipment on. */
export function applyCommand(
  reminder: Reminder,
  command: Command,
  observation: ReminderObservation,
): Reminder {
  const { status, pendingCommands, now } = observation;
  if (!reminder.enabled || !status || !isCommandStartingRun(command, status, pendingCommands)) {
    return reminder;
  }
  const isSameRun = status.isOn && reminder.timer !== null;
  return isSameRun ? reminder : armReminder(reminder, status.control.controlId, now);
}

/** Arms `reminder` when its equipment is on, and cancels it when the equipment is off with no command pending. */
export function applyObservation(reminder: Reminder, observation: ReminderObservation): Reminder {
  const { status, pendingCommands } = observation;
  if (!reminder.enabled || !status) {
    return { ...reminder, timer: null };
  }
  const validReminder = discardInvalidValues(reminder, status, observation.now);
  if (status.isOn) {
    return applyOnStatus(validReminder, status, observation);
  }
  const isChangePending =
    status.mayBeDelayed || pendingCommands.some(({ command }) => isCommandForReminder(command, status));
  return isChangePending || status.isOn === null
    ? validReminder
    : applyOffStatus(validReminder, status, observation);
}

/**
 * Arms `reminder` from the start of the scheduled run in progress, if no status has done so. The timer then records
 * whether this run has had its notification, which a change of the delay must neither repeat nor skip.
 */
export function armForScheduledRun(
  reminder: Reminder,
  status: ReminderStatus,
  runs: CircuitRun[],
  now: number,
): Reminder {
  const interval = listNotifyingIntervals(reminder, status, runs, now).find(
    ({ startMs, endMs }) => startMs + RUN_TOLERANCE_MS <= now && now < endMs,
  );
  if (!reminder.enabled || !interval || (reminder.timer && reminder.timer.fireAt >= interval.startMs)) {
    return reminder;
  }
  return armReminder(reminder, status.control.controlId, interval.startMs);
}

/** Discards a timer for other circuits, and the times in the future that a wrong date on the phone has left. */
function discardInvalidValues(reminder: Reminder, status: ReminderStatus, now: number): Reminder {
  const { timer, ignoreRunsUntil, toggledAt } = reminder;
  const latestValidTime = now + RUN_TOLERANCE_MS;
  const isTimerValid = timer?.controlId === status.control.controlId && timer.armedAt <= latestValidTime;
  return {
    ...reminder,
    timer: isTimerValid ? timer : null,
    ignoreRunsUntil: ignoreRunsUntil <= latestValidTime ? ignoreRunsUntil : 0,
    toggledAt: Math.min(toggledAt, now),
  };
}

/** Omits the intervals whose delay elapsed while `reminder` was disabled: they have had no notification. */
function listNotifyingIntervals(
  reminder: Reminder,
  status: ReminderStatus,
  runs: CircuitRun[],
  now: number,
): TimeInterval[] {
  return listOnIntervals(reminder, status, runs, now).filter(
    ({ startMs }) => startMs + getDelayMs(reminder) > reminder.toggledAt,
  );
}

function applyOnStatus(
  reminder: Reminder,
  status: ReminderStatus,
  observation: ReminderObservation,
): Reminder {
  const { runs, now, isFreezeProtectionOn } = observation;
  const { timer } = reminder;
  const intervals = listOnIntervals(reminder, status, runs, now);
  const timerInterval = timer ? findIntervalAt(intervals, timer.armedAt) : undefined;
  if (timer && now < getLatestEndAt(timer, status, timerInterval?.endMs)) {
    // The schedule list arrives after the first status, so the schedule behind a timer can become known later.
    const startMs = timerInterval?.startMs ?? timer.armedAt;
    const shouldRetime =
      startMs < timer.armedAt && now < Math.min(timer.fireAt, startMs + getDelayMs(reminder));
    return shouldRetime ? armReminder(reminder, timer.controlId, startMs) : reminder;
  }
  if (isFreezeProtectionOn) {
    return reminder;
  }
  const currentInterval = listNotifyingIntervals(reminder, status, runs, now).find(
    ({ startMs, endMs }) => startMs <= now && now < endMs + RUN_TOLERANCE_MS,
  );
  return armReminder(reminder, status.control.controlId, currentInterval?.startMs ?? now);
}

/** Returns the time after which equipment that is on must have been started again since `timer` was armed. */
function getLatestEndAt(
  timer: ReminderTimer,
  status: ReminderStatus,
  scheduledEndAt: number | undefined,
): number {
  const eggTimerEndAt = timer.armedAt + status.eggTimerMinutes * MINUTE_MS;
  const endMs = scheduledEndAt ?? Math.max(eggTimerEndAt, timer.fireAt);
  return endMs + RUN_TOLERANCE_MS;
}

function applyOffStatus(
  reminder: Reminder,
  status: ReminderStatus,
  { runs, now }: ReminderObservation,
): Reminder {
  // Within RUN_TOLERANCE_MS of its start, a run whose equipment was never on may be about to begin.
  const startedBefore = reminder.timer ? now : now - RUN_TOLERANCE_MS;
  const stoppedRun = listCircuitRuns(reminder, status, runs)
    .filter(({ startMs, endMs }) => startMs <= startedBefore && now < endMs)
    .at(-1);
  const ignoreRunsUntil = stoppedRun ? stoppedRun.startMs + RUN_TOLERANCE_MS : reminder.ignoreRunsUntil;
  return { ...reminder, timer: null, ignoreRunsUntil };
}
