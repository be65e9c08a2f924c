import { listControlChanges, type ControlForecast } from '@shared/domain/schedules/upcomingChanges';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useCanControl } from './useConnection';
import { useControllerState } from './useControllerState';
import { useControllerTime } from './useControllerTime';
import type { NamedControl } from './useControls';
import { useListWithPlan } from '@/hooks/useSpaPlan';
import { useServices } from './useServices';

export interface Forecasts {
  /** One for each control. Every `changes` is empty unless the state is live and the schedules are known. */
  forecasts: ControlForecast<NamedControl>[];
  controllerMs: number;
}

export function useForecasts(controls: NamedControl[]): Forecasts {
  const { clock, stores } = useServices();
  const isLive = useCanControl();
  const state = useControllerState();
  const scheduleList = useListWithPlan();
  const starts = useStore(stores.circuitStarts);
  const controllerMs = useControllerTime();
  return useMemo(() => {
    const clockOffset = clock.getOffset();
    const input = isLive &&
      state &&
      scheduleList && { state, scheduleList, starts, clockOffset, controllerMs };
    const forecasts = controls.map((control) => ({
      control,
      changes: input ? listControlChanges(control, input) : [],
    }));
    return { forecasts, controllerMs };
  }, [clock, controls, isLive, state, scheduleList, starts, controllerMs]);
}
