import { z } from 'zod';
import { eggTimerSchema } from '../circuits/eggTimer';
import { lightShowSchema } from '../lightShow';

/** One write of a value that the status does not hold. `createOperationSteps` says how each is read back. */
export const operationRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('cancelDelays') }),
  z.object({ type: z.literal('startLightShow'), lightShow: lightShowSchema }),
  z.object({ type: z.literal('setEggTimer'), circuitId: z.int(), eggTimer: eggTimerSchema }),
]);
export type OperationRequest = z.infer<typeof operationRequestSchema>;

/** Requests with the same key set the same value, so a later one supersedes an earlier one. */
export function getOperationKey(request: OperationRequest): string {
  switch (request.type) {
    case 'cancelDelays':
    case 'startLightShow':
      return request.type;
    case 'setEggTimer':
      return `eggTimer:${request.circuitId}`;
  }
}
