import { z } from 'zod';
import type { StoredValueDefinition } from './StoreDefinition';

const envelopeSchema = z.object({ version: z.int().positive(), state: z.unknown() });

export function serializeState<State>({ version }: StoredValueDefinition<State>, state: State): string {
  return JSON.stringify({ version, state });
}

/** Migrates an older version. Returns null when `json` is invalid or has a newer version. */
export function parseState<State>(definition: StoredValueDefinition<State>, json: string): State | null {
  try {
    const { version, state } = envelopeSchema.parse(JSON.parse(json));
    if (version > definition.version) {
      return null;
    }
    const isCurrent = version === definition.version;
    return definition.schema.parse(isCurrent ? state : definition.migrateState?.(state, version));
  } catch {
    return null;
  }
}
