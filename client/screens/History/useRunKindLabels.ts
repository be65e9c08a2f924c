import type { IconName } from '@/components/Icon';
import type { Tone } from '@/constants/theme';
import { useControllerState } from '@/hooks/useControllerState';
import { useControls } from '@/hooks/useControls';
import { useTranslate } from '@/hooks/useTranslate';
import { getBodyName, getControlName } from '@/lib/displayNames';
import { findCircuitControl } from '@shared/domain/circuits/control';
import { findBody, type BodyKind } from '@shared/domain/controllerState';
import type { RunKind } from '@shared/domain/history/history';

export interface RunKindLabel {
  /** "Pool circulation" */
  name: string;
  /** "Pool" */
  shortName: string;
  icon: IconName;
  tone: Tone;
}

/** A body takes the name that the owner gave its circuit, and 'solar' is a heat pump where one is installed. */
export function useRunKindLabels(): Record<RunKind, RunKindLabel> {
  const t = useTranslate();
  const state = useControllerState();
  const controls = useControls();
  const getBodyNames = (kind: BodyKind, defaultName: string): Pick<RunKindLabel, 'name' | 'shortName'> => {
    const body = state && findBody(state, kind);
    const control = body?.circuitId ? findCircuitControl(controls, body.circuitId) : undefined;
    return {
      name: control ? getControlName(control, t) : defaultName,
      shortName: body ? getBodyName(body, state, controls, t) : t(`bodies.${kind}`),
    };
  };
  const getNames = (
    key: 'heater' | 'solar' | 'heatPump' | 'lights',
  ): Pick<RunKindLabel, 'name' | 'shortName'> => {
    const name = t(`history:runs.${key}`);
    return { name, shortName: name };
  };
  return {
    pool: { ...getBodyNames('pool', t('controls.poolCirculation')), icon: 'material:pump', tone: 'primary' },
    spa: { ...getBodyNames('spa', t('controls.spaMode')), icon: 'material:hot-tub', tone: 'heat' },
    heater: { ...getNames('heater'), icon: 'material:fire', tone: 'heat' },
    solar: state?.hasHeatPump
      ? { ...getNames('heatPump'), icon: 'material:heat-pump', tone: 'water' }
      : { ...getNames('solar'), icon: 'material:white-balance-sunny', tone: 'light' },
    lights: { ...getNames('lights'), icon: 'material:lightbulb-on', tone: 'light' },
  };
}
