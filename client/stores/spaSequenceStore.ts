import { heatOverrideSchema, type HeatOverride } from '@shared/domain/spa/spaHeatOverride';
import type { SpaSequenceKind, SpaStep } from '@shared/domain/spa/spaSequence';
import { z } from 'zod';
import type { PersistedStoreDefinition, StoreDefinition } from './StoreDefinition';

export const SPA_HEAT_OVERRIDE_STORE: PersistedStoreDefinition<{ override: HeatOverride | null }> = {
  name: 'spaHeatOverride',
  scope: 'adapter',
  version: 1,
  schema: z.object({ override: heatOverrideSchema.nullable() }),
  initialState: { override: null },
};

interface SpaSequenceState {
  /** `step` is the first one that is still pending. */
  running: { kind: SpaSequenceKind; step: SpaStep } | null;
}

export const SPA_SEQUENCE_STORE: StoreDefinition<SpaSequenceState> = {
  scope: 'adapter',
  initialState: { running: null },
};
