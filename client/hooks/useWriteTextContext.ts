import type { WriteTextContext } from '@/lib/writeText';
import { useControllerState } from './useControllerState';
import { useControls } from './useControls';
import { useTemperatureFormatter } from './useTemperatureFormatter';
import { useTranslate } from './useTranslate';

/** Null until the controller has been read once. */
export function useWriteTextContext(): WriteTextContext | null {
  const t = useTranslate();
  const state = useControllerState();
  const controls = useControls();
  const formatTemperature = useTemperatureFormatter();
  return state && { state, controls, t, formatTemperature };
}
