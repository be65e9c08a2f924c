import { z } from 'zod';
import type { EggTimer } from '../../domain/circuits/eggTimer';
import { ControllerError } from '../ControllerError';
import { encodeEggTimer } from '../eggTimer';
import type { HttpSession } from './HttpSession';
import { anyResponseSchema } from './responses';
import { awaitPreflight } from './StateReader';

const recordsSchema = z.array(z.looseObject({ id: z.unknown() })).catch([]);
const configSchema = z.object({ circuits: recordsSchema, features: recordsSchema });

/** njsPC writes the whole circuit with its egg timer, and an omitted `freeze` clears freeze protection. */
const preservedFieldsSchema = z.object({
  id: z.int(),
  type: z.int(),
  nameId: z.int(),
  freeze: z.boolean(),
  showInFeatures: z.boolean().optional(),
});

/** Sends the circuit's own configuration back with `eggTimer`. Refuses when njsPC does not report all of it. */
export async function writeEggTimer(
  session: HttpSession,
  circuitId: number,
  eggTimer: EggTimer,
): Promise<void> {
  const { circuits, features } = await awaitPreflight(session.read('/config/all', configSchema));
  const circuit = circuits.find(({ id }) => id === circuitId);
  const feature = features.find(({ id }) => id === circuitId);
  const { data: preservedFields } = preservedFieldsSchema.safeParse(circuit ?? feature);
  if (!preservedFields) {
    const message = `njsPC does not report the type, nameId and freeze of circuitId ${circuitId}`;
    throw new ControllerError('notSupportedByAdapter', message);
  }
  const body = { ...preservedFields, eggTimer: encodeEggTimer(eggTimer), dontStop: eggTimer === 'never' };
  await session.write('PUT', circuit ? '/config/circuit' : '/config/feature', body, anyResponseSchema);
}
