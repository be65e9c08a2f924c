import type { CircuitStarts } from '@shared/domain/circuits/circuitStarts';
import type { StoreDefinition } from './StoreDefinition';

/** When circuits started, which their egg timers count from. A start does not outlive a gap, so none is stored. */
export const CIRCUIT_STARTS_STORE: StoreDefinition<CircuitStarts> = { scope: 'adapter', initialState: {} };
