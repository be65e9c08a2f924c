import { getControlName } from '@/lib/displayNames';
import { buildControls, type Control } from '@shared/domain/circuits/control';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useControllerState } from './useControllerState';
import { useServices } from './useServices';
import { useTranslate } from './useTranslate';

export interface NamedControl extends Control {
  /** The alias, the translated name of the role or the controller's name. */
  name: string;
}

/** Lists every control, main ones first. Empty before the first state. */
export function useControls(): NamedControl[] {
  const t = useTranslate();
  const state = useControllerState();
  const settings = useStore(useServices().stores.circuitSettings);
  return useMemo(() => {
    const controls = state ? buildControls(state, settings) : [];
    return controls.map((control) => ({ ...control, name: getControlName(control, t) }));
  }, [state, settings, t]);
}
