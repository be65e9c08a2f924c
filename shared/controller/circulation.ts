import { isAnyCircuitOn, type BodyKind, type Circuit } from '../domain/controllerState';

/** Returns null when a circuit that decides it has an unknown state. A shared pump serves the spa first. */
export function isBodyCirculating(
  kind: BodyKind,
  circuits: Pick<Circuit, 'function' | 'isOn'>[],
  hasSharedEquipment: boolean,
): boolean | null {
  const isBodyOn = (bodyKind: BodyKind): boolean | null =>
    isAnyCircuitOn(circuits.filter((circuit) => circuit.function === bodyKind));
  const isOn = isBodyOn(kind);
  if (kind === 'spa' || !hasSharedEquipment || isOn === false) {
    return isOn;
  }
  const isSpaOn = isBodyOn('spa');
  return isSpaOn === null ? null : !isSpaOn && isOn;
}
