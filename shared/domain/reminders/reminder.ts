import { z } from 'zod';
import type { Control } from '../circuits/control';
import { MINUTE_MS } from '../time/timeUnits';

const reminderKindSchema = z.enum(['spaHeat', 'spaMode', 'spaJets']);
export type ReminderKind = z.infer<typeof reminderKindSchema>;
export const REMINDER_KINDS = reminderKindSchema.options;

export const REMINDER_DELAYS = [15, 30, 45, 60, 90, 120, 180] as const;
export type ReminderDelay = (typeof REMINDER_DELAYS)[number];

/** Times are epoch milliseconds. */
const reminderTimerSchema = z.object({
  /** The control that was on. The timer is void once the equipment is assigned to other circuits. */
  controlId: z.string(),
  armedAt: z.number(),
  fireAt: z.number(),
  /** The egg timer with which the run started, or null without one. A later change may not apply to the run. */
  eggTimerMinutes: z.number().nullable().default(null),
});
export type ReminderTimer = z.infer<typeof reminderTimerSchema>;

const reminderSchema = z.object({
  enabled: z.boolean(),
  /** Epoch milliseconds of the latest change to `enabled`. */
  toggledAt: z.number(),
  delayMinutes: z.literal(REMINDER_DELAYS),
  /** Null while disarmed. It remains after `fireAt`, so that one run produces one notification. */
  timer: reminderTimerSchema.nullable(),
  /** Scheduled runs that start at or before this time (epoch milliseconds) produce no notification. */
  ignoreRunsUntil: z.number(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const remindersSchema = z.record(reminderKindSchema, reminderSchema);
export type Reminders = z.infer<typeof remindersSchema>;

const DEFAULT_REMINDER: Reminder = {
  enabled: false,
  toggledAt: 0,
  delayMinutes: 60,
  timer: null,
  ignoreRunsUntil: 0,
};

export const DEFAULT_REMINDERS: Reminders = {
  spaHeat: DEFAULT_REMINDER,
  spaMode: DEFAULT_REMINDER,
  spaJets: DEFAULT_REMINDER,
};

export function getDelayMs(reminder: Reminder): number {
  return reminder.delayMinutes * MINUTE_MS;
}

export function armReminder(
  reminder: Reminder,
  { control, eggTimerMinutes }: { control: Control; eggTimerMinutes: number | null },
  armedAt: number,
): Reminder {
  const fireAt = armedAt + getDelayMs(reminder);
  return { ...reminder, timer: { controlId: control.controlId, armedAt, fireAt, eggTimerMinutes } };
}

export function resetReminder(reminder: Reminder): Reminder {
  return { ...reminder, timer: null, ignoreRunsUntil: 0 };
}

export function setReminderEnabled(reminder: Reminder, enabled: boolean, now: number): Reminder {
  return enabled === reminder.enabled ? reminder : { ...reminder, enabled, toggledAt: now, timer: null };
}

/** Moves a timer that has not fired. When the new delay has already elapsed, the timer fires in one minute. */
export function setReminderDelay(reminder: Reminder, delayMinutes: ReminderDelay, now: number): Reminder {
  const { timer } = reminder;
  if (!timer || timer.fireAt <= now) {
    return { ...reminder, delayMinutes };
  }
  const fireAt = Math.max(timer.armedAt + delayMinutes * MINUTE_MS, now + MINUTE_MS);
  return { ...reminder, delayMinutes, timer: { ...timer, fireAt } };
}
