import { z } from 'zod';
import { heatModeSchema } from '../controllerState';

const weekdaySchema = z.enum(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']);
export type Weekday = z.infer<typeof weekdaySchema>;
export const WEEKDAYS = weekdaySchema.options;

/** The `circuitId` of a record whose circuit the adapter does not report. No circuit has it. */
export const UNKNOWN_CIRCUIT_ID = -1;

/** 'unrecognized' is a record that the app cannot represent. */
const scheduleKindSchema = z.enum(['recurring', 'runOnce', 'eggTimer', 'unrecognized']);

/** The fields of a schedule that the app writes. */
export const scheduleDefinitionSchema = z.object({
  /** Defaults to 'recurring'. Only the spa plan writes another kind, 'runOnce'. */
  kind: scheduleKindSchema.optional(),
  circuitId: z.number().int(),
  /** Start weekdays, Monday first. */
  days: z.array(weekdaySchema),
  startMinute: z.number().int(),
  /** A value at or below `startMinute` ends on the next day. */
  endMinute: z.number().int(),
  /** Null leaves the body's heat mode unchanged; always null for a circuit that is not a body. */
  heatMode: heatModeSchema.nullable(),
  /** In controller units. Null leaves the body's target unchanged. */
  heatSetpoint: z.number().nullable(),
});
export type ScheduleDefinition = z.infer<typeof scheduleDefinitionSchema>;

export const scheduleSchema = scheduleDefinitionSchema.extend({
  /** A ScreenLogic egg timer has no schedule id and uses its circuit id, which never collides with one. */
  controllerScheduleId: z.number().int(),
  kind: scheduleKindSchema,
  /** True for every kind but 'recurring'. */
  isSpecial: z.boolean(),
  /** Equal to `isSpecial`. */
  readOnly: z.boolean(),
  /** Set for kind 'eggTimer' unless the circuit never stops. An egg timer has no days and both minutes 0. */
  eggTimerMinutes: z.number().int().nullable(),
  /** The record equals the one that the adapter stores in a newly allocated slot. */
  isDefaultRecord: z.boolean(),
  /** The wall-clock midnight of the day on which a run-once record starts. No adapter reports it. */
  runDayMs: z.number().optional(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export const scheduleListSchema = z.object({
  /** Each entry occupies one slot. */
  schedules: z.array(scheduleSchema),
  totalSlotCount: z.number().int(),
});
export type ScheduleList = z.infer<typeof scheduleListSchema>;
