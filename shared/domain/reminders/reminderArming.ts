import type { Command, PendingCommand } from '../command';
import type { TimeInterval } from '../time/timeInterval';
import { MINUTE_MS } from '../time/timeUnits';
import { armReminder, getDelayMs, type Reminder, type ReminderTimer } from './reminder';
import {
  findIntervalAt,
  getLatestStopAt,
  listCircuitRuns,
  listOnIntervals,
  RUN_TOLERANCE_MS,
  type CircuitRun,
} from './reminderRuns';
import { isCommandForReminder, isCommandStartingRun, type ReminderStatus } from './reminderStatus';

/** Equipment that went unobserved for longer after its notification may have been stopped and started again. */
const MAX_UNOBSERVED_MS = 5 * MINUTE_MS;

/** What the app knows at the time `now`, from a live status that is 'ready'. Times are epoch milliseconds. */
export interface ReminderObservation {
  status: ReminderStatus;
  pendingCommands: PendingCommand[];
  runs: CircuitRun[];
  now: number;
  /** The time since the previous status; Infinity without one. */
  gapMs: number;
}

/** Arms `reminder` when `command`, which is about to be written, turns its equipment on. */
export function applyCommand(
  reminder: Reminder,
  command: Command,
  { status, pendingCommands, now }: ReminderObservation,
): Reminder {
  const isAlreadyArmed = status.isOn && reminder.timer !== null;
  const shouldArm =
    reminder.enabled && !isAlreadyArmed && isCommandStartingRun(command, status, pendingCommands);
  return shouldArm ? armReminder(reminder, status, now) : reminder;
}

/** Arms `reminder` when its equipment is on, and cancels it when the equipment is off with no change pending. */
export function applyObservation(storedReminder: Reminder, observation: ReminderObservation): Reminder {
  const { status, now } = observation;
  if (!storedReminder.enabled) {
    return storedReminder;
  }
  const reminder = updateEggTimer(discardInvalidValues(storedReminder, status, now), status);
  if (!status.isOn) {
    return mayTurnOn(observation) ? reminder : cancelRun(reminder, observation);
  }
  if (reminder.timer && isSameRun(reminder, reminder.timer, observation)) {
    return countFromScheduledStart(reminder, reminder.timer, observation);
  }
  if (status.isFreezeProtectionOn) {
    return reminder;
  }
  return armReminder(reminder, status, findScheduledRun(reminder, observation)?.startMs ?? now);
}

/**
 * Arms `reminder` from the start of the scheduled run in progress, if no status has done so. The timer then records
 * whether this run has had its notification, which a change of the delay must neither repeat nor skip.
 */
export function armForScheduledRun(
  reminder: Reminder,
  knowledge: Pick<ReminderObservation, 'status' | 'runs' | 'now'>,
): Reminder {
  const { status, now } = knowledge;
  const run = findScheduledRun(reminder, knowledge);
  if (!reminder.enabled || !run) {
    return reminder;
  }
  const isSurelyInProgress = run.startMs + RUN_TOLERANCE_MS <= now && now < run.endMs;
  const isAlreadyArmed = reminder.timer !== null && reminder.timer.fireAt >= run.startMs;
  return isSurelyInProgress && !isAlreadyArmed ? armReminder(reminder, status, run.startMs) : reminder;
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

/** An egg timer that was written just before the start is reported only after the reminder was armed. */
function updateEggTimer(reminder: Reminder, { startedAt, eggTimerMinutes }: ReminderStatus): Reminder {
  const { timer } = reminder;
  return timer && startedAt !== null ? { ...reminder, timer: { ...timer, eggTimerMinutes } } : reminder;
}

function mayTurnOn({ status, pendingCommands }: ReminderObservation): boolean {
  const isCommandPending = pendingCommands.some(({ command }) => isCommandForReminder(command, status));
  return status.isOn === null || status.mayBeDelayed || isCommandPending;
}

/** Disarms `reminder`, and drops the notification of the scheduled run that was switched off early. */
function cancelRun(reminder: Reminder, { status, runs, now }: ReminderObservation): Reminder {
  // Within RUN_TOLERANCE_MS of its start, a run whose equipment was never on may be about to begin.
  const startedBefore = reminder.timer ? now : now - RUN_TOLERANCE_MS;
  const stoppedRun = listCircuitRuns(reminder, status, runs)
    .filter(({ startMs, endMs }) => startMs <= startedBefore && now < endMs)
    .at(-1);
  const ignoreRunsUntil = stoppedRun ? stoppedRun.startMs + RUN_TOLERANCE_MS : reminder.ignoreRunsUntil;
  return { ...reminder, timer: null, ignoreRunsUntil };
}

/** False when the equipment that is on may have been started again since `timer` was armed. */
function isSameRun(reminder: Reminder, timer: ReminderTimer, observation: ReminderObservation): boolean {
  const { status, runs, now, gapMs } = observation;
  if (now >= getLatestStopAt(timer, status, runs) + RUN_TOLERANCE_MS) {
    return false;
  }
  const unobservedSinceNotificationMs = Math.min(gapMs, now - timer.fireAt);
  const isScheduled =
    findIntervalAt(listOnIntervals(reminder, status, runs, now), timer.armedAt) !== undefined;
  return isScheduled || unobservedSinceNotificationMs <= MAX_UNOBSERVED_MS;
}

/** The schedule list arrives after the first status, so the schedule behind `timer` can become known later. */
function countFromScheduledStart(
  reminder: Reminder,
  timer: ReminderTimer,
  { status, runs, now }: ReminderObservation,
): Reminder {
  const run = findIntervalAt(listOnIntervals(reminder, status, runs, now), timer.armedAt);
  if (!run || run.startMs >= timer.armedAt) {
    return reminder;
  }
  const isDue = now >= Math.min(timer.fireAt, run.startMs + getDelayMs(reminder));
  return isDue ? reminder : armReminder(reminder, status, run.startMs);
}

/** Omits a run whose delay elapsed while `reminder` was disabled: it has had no notification. */
function findScheduledRun(
  reminder: Reminder,
  { status, runs, now }: Pick<ReminderObservation, 'status' | 'runs' | 'now'>,
): TimeInterval | undefined {
  return listOnIntervals(reminder, status, runs, now).find(
    ({ startMs, endMs }) =>
      startMs <= now && now < endMs + RUN_TOLERANCE_MS && startMs + getDelayMs(reminder) > reminder.toggledAt,
  );
}
