import { z } from 'zod';
import { bodyKindSchema, heatModeSchema } from '../controllerState';
import { temperatureUnitSchema } from '../temperature';
import { WATCH_FORMAT_VERSION, watchStateSchema } from './watchState';

/** No write starts later than this after the command's `sentAt`, or after its receipt. */
export const WATCH_COMMAND_EXPIRY_MS = 6_000;

const MAX_CONTROL_ID_LENGTH = 256;

const version = z.literal(WATCH_FORMAT_VERSION);

/** A command carries an absolute value, never a toggle or a step. */
export const watchCommandSchema = z
  .discriminatedUnion('type', [
    z.object({
      version,
      type: z.literal('setControl'),
      controlId: z.string().max(MAX_CONTROL_ID_LENGTH),
      isOn: z.boolean(),
    }),
    z.object({
      version,
      type: z.literal('setTarget'),
      body: bodyKindSchema,
      targetTemp: z.number().int(),
      unit: temperatureUnitSchema,
    }),
    z.object({ version, type: z.literal('setHeatMode'), body: bodyKindSchema, heatMode: heatModeSchema }),
  ])
  .meta({ id: 'WatchCommand' });
export type WatchCommand = z.infer<typeof watchCommandSchema>;

export const relayCommandSchema = watchCommandSchema
  .and(z.object({ sentAt: z.number().meta({ description: "The watch's time, in epoch milliseconds" }) }))
  .meta({ id: 'RelayCommand' });
export type RelayCommand = z.infer<typeof relayCommandSchema>;

export const watchCommandReplySchema = z
  .object({
    /** 'unconfirmed' was written and may still take effect. 'notWritten' has no effect, now or later. */
    outcome: z.enum(['confirmed', 'unconfirmed', 'notWritten']),
    /** A ControllerErrorCode; null when confirmed. */
    errorCode: z.string().nullable(),
    /** The state after the command. */
    state: watchStateSchema,
  })
  .meta({ id: 'WatchCommandReply' });
export type WatchCommandReply = z.infer<typeof watchCommandReplySchema>;
