import { z } from 'zod';
import { eggTimerSchema } from '../circuits/eggTimer';
import { chlorinatorChangeSchema } from '../equipment/chlorinator';
import { pumpSpeedChangeSchema } from '../equipment/pump';
import { lightShowSchema } from '../lightShow';

/** One write of a value that the status does not hold. `createOperationSteps` says how each is read back. */
export const operationRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('cancelDelays') }),
  z.object({ type: z.literal('startLightShow'), lightShow: lightShowSchema }),
  z.object({ type: z.literal('setEggTimer'), circuitId: z.int(), eggTimer: eggTimerSchema }),
  z.object({ type: z.literal('setChlorinator'), change: chlorinatorChangeSchema }),
  z.object({ type: z.literal('setPumpSpeed'), change: pumpSpeedChangeSchema }),
]);
export type OperationRequest = z.infer<typeof operationRequestSchema>;

/** Requests with the same key set the same value, so a later one supersedes an earlier one. */
export function getOperationKey(request: OperationRequest): string {
  switch (request.type) {
    case 'cancelDelays':
    case 'startLightShow':
    case 'setChlorinator':
      return request.type;
    case 'setPumpSpeed':
      return getPumpSpeedKey(request.change.pumpNumber, request.change.preset.presetIndex);
    case 'setEggTimer':
      return `eggTimer:${request.circuitId}`;
  }
}

export function getPumpSpeedKey(pumpNumber: number, presetIndex: number): string {
  return `setPumpSpeed:${pumpNumber}:${presetIndex}`;
}
