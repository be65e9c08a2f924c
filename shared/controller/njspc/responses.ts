import { z } from 'zod';
import { UNKNOWN_CIRCUIT_ID } from '../../domain/schedules/schedule';

/** The controller's bus has one byte for an id. Each body costs a request. */
const MAX_RECORD_COUNT = 256;
const MAX_BODY_COUNT = 4;

/** njsPC omits unknown values. An invalid value counts as omitted. */
function makeLenient<T extends z.ZodType>(schema: T): z.ZodCatch<z.ZodOptional<T>> {
  return schema.optional().catch(undefined);
}

/** Drops invalid records, so that one of them never fails the whole response. Rejects more than `maxCount`. */
function createListSchema<T>(recordSchema: z.ZodType<T>, maxCount = MAX_RECORD_COUNT): z.ZodType<T[]> {
  return z
    .array(z.unknown())
    .max(maxCount)
    .transform((records) =>
      records.flatMap((record) => {
        const result = recordSchema.safeParse(record);
        return result.success ? [result.data] : [];
      }),
    );
}

const idSchema = z.number().int();
const lenientNumber = makeLenient(z.number());
const lenientString = makeLenient(z.string());
const lenientBoolean = makeLenient(z.boolean());
const flagSchema = z.boolean().catch(false);

/** Under /state an enumeration is `{ val, name, desc }`. Only `name` is the same in every controller family. */
const enumNameSchema = makeLenient(z.object({ name: z.string() }).transform(({ name }) => name));

const bodySchema = z.object({
  id: idSchema,
  circuit: makeLenient(idSchema),
  temp: lenientNumber,
  setPoint: lenientNumber,
  heatMode: enumNameSchema,
  heatStatus: enumNameSchema,
});
export type NjspcBody = z.infer<typeof bodySchema>;

const circuitSchema = z.object({
  id: idSchema,
  name: lenientString,
  isOn: lenientBoolean,
  showInFeatures: z.boolean().catch(true),
  type: makeLenient(z.object({ name: z.string(), isLight: flagSchema })),
});
export type NjspcCircuit = z.infer<typeof circuitSchema>;

const pumpPresetSchema = z.object({
  id: idSchema,
  circuit: z.object({ id: idSchema }),
  units: z.object({ name: z.enum(['rpm', 'gpm']) }),
  speed: lenientNumber,
  flow: lenientNumber,
});

const pumpSchema = z.object({
  id: idSchema,
  name: lenientString,
  type: enumNameSchema,
  rpm: lenientNumber,
  watts: lenientNumber,
  flow: lenientNumber,
  circuits: createListSchema(pumpPresetSchema).catch([]),
});
export type NjspcPump = z.infer<typeof pumpSchema>;

const chlorinatorSchema = z.object({
  id: makeLenient(idSchema),
  saltLevel: lenientNumber,
  poolSetpoint: lenientNumber,
  spaSetpoint: lenientNumber,
  superChlor: lenientBoolean,
  /** Seconds. */
  superChlorRemaining: lenientNumber,
});

const probeSchema = makeLenient(z.object({ level: z.number() }));

const chemControllerSchema = z.object({
  ph: probeSchema,
  orp: probeSchema,
  alarms: z.record(z.string(), enumNameSchema).catch({}),
});

/** GET /state/all. The required keys are those that njsPC sends even while it initializes. */
export const stateSchema = z.object({
  status: z.object({ name: lenientString }),
  mode: enumNameSchema,
  appVersion: lenientString,
  controllerType: lenientString,
  model: lenientString,
  time: z.string().catch(''),
  clockSource: enumNameSchema,
  freeze: lenientBoolean,
  delay: enumNameSchema,
  equipment: makeLenient(z.object({ shared: z.boolean() })),
  temps: z.object({
    units: enumNameSchema,
    air: lenientNumber,
    bodies: createListSchema(bodySchema, MAX_BODY_COUNT).default([]),
  }),
  circuits: createListSchema(circuitSchema),
  features: createListSchema(circuitSchema).catch([]),
  lightGroups: createListSchema(z.object({ id: idSchema })).catch([]),
  pumps: createListSchema(pumpSchema).catch([]),
  chlorinators: createListSchema(chlorinatorSchema).catch([]),
  chemControllers: createListSchema(chemControllerSchema).catch([]),
});
export type NjspcState = z.infer<typeof stateSchema>;

/** GET /state/rs485Port/0. The `screenlogic` value holds a password, so only its presence is kept. */
export const portSchema = z
  .object({
    screenlogic: z.unknown().optional(),
    isOpen: z.boolean().catch(true),
    received: makeLenient(z.object({ success: z.number() })),
  })
  .transform(({ screenlogic, isOpen, received }) => ({
    isClosed: !isOpen,
    usesScreenLogic: screenlogic !== undefined,
    receivedCount: received?.success ?? null,
  }));
export type NjspcPort = z.infer<typeof portSchema>;

/** GET /config/body/:id/heatModes, and the heat sources of a schedule. */
export const heatOptionsSchema = createListSchema(z.object({ val: z.number(), name: z.string() }));
export type NjspcHeatOptions = z.infer<typeof heatOptionsSchema>;

const slotCircuitSchema = idSchema.catch(UNKNOWN_CIRCUIT_ID).refine((circuitId) => circuitId !== 0);

/** A record with a missing field still occupies its slot, so only `id` is required. Circuit 0 is an empty slot. */
const scheduleSchema = z.object({
  id: idSchema,
  circuit: slotCircuitSchema,
  startTime: makeLenient(idSchema),
  endTime: makeLenient(idSchema),
  scheduleDays: idSchema.catch(0),
  scheduleType: lenientNumber,
  startTimeType: lenientNumber,
  endTimeType: lenientNumber,
  heatSource: lenientNumber,
  heatSetpoint: lenientNumber,
  changeHeatSetpoint: flagSchema,
});
export type NjspcSchedule = z.infer<typeof scheduleSchema>;

/** GET /config/options/schedules. `circuits` keeps only the entries that a schedule may switch. */
export const scheduleOptionsSchema = z.object({
  maxSchedules: idSchema,
  schedules: createListSchema(scheduleSchema),
  eggTimers: createListSchema(
    z.object({ id: idSchema, circuit: slotCircuitSchema, runTime: idSchema.catch(0) }),
  ).catch([]),
  circuits: createListSchema(z.object({ id: idSchema, equipmentType: z.enum(['circuit', 'feature']) })),
  bodies: createListSchema(z.object({ circuit: idSchema, heatSources: heatOptionsSchema })).catch([]),
});
export type NjspcScheduleOptions = z.infer<typeof scheduleOptionsSchema>;

/** GET /config/all. */
export const configSchema = z.object({
  pool: makeLenient(z.object({ options: z.object({ adjustDST: z.boolean() }) })),
});

export const anyResponseSchema = z.unknown();
export const createdScheduleSchema = z.object({ id: idSchema });
export const writtenSetpointSchema = z.object({ setPoint: z.number() });
export const writtenClockSchema = z.object({ time: z.string() });
