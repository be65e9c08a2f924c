import { isLightName, isSpaJetsName } from '../domain/circuits/circuitName';
import type { CircuitFunction } from '../domain/controllerState';

/** Returns the function of a circuit that the controller marks as generic: no function code means "jets". */
export function classifyGenericCircuit(name: string): CircuitFunction {
  if (isLightName(name)) {
    return 'light';
  }
  return isSpaJetsName(name) ? 'jets' : 'generic';
}
