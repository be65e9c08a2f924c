import { SATURATED_BODIES, type BodyPalette } from '@/constants/theme';
import type { Body } from '@shared/domain/controllerState';
import { useIsUnreachable } from './useIsUnreachable';
import { useTheme } from './useTheme';

/** Saturated while `body` circulates, pale otherwise, and grey when the controller has stopped reporting. */
export function useBodyPalette({ kind, isCirculating }: Body): BodyPalette {
  const { idleBodies } = useTheme();
  if (useIsUnreachable()) {
    return SATURATED_BODIES.offline;
  }
  return isCirculating ? SATURATED_BODIES[kind] : idleBodies[kind];
}
