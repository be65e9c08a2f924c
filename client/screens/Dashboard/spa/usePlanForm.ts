import { useControllerTime } from '@/hooks/useControllerTime';
import { useEggTimer } from '@/hooks/useEggTimer';
import { useServices } from '@/hooks/useServices';
import { useWarmUpEstimate } from '@/hooks/useWarmUpEstimate';
import type { EggTimer } from '@shared/domain/circuits/eggTimer';
import type { ControllerState } from '@shared/domain/controllerState';
import type { Weekday } from '@shared/domain/schedules/schedule';
import { getNextDayStartMs } from '@shared/domain/schedules/scheduleTimeline';
import type { Spa } from '@shared/domain/spa/spa';
import { planSpaRun, type SpaPlanDraft, type SpaPlanRefusal } from '@shared/domain/spa/spaPlanning';
import type { WarmUpEstimate } from '@shared/domain/spa/warmUpEstimate';
import { DEFAULT_AUTO_OFF_MINUTES, needsAutoOff, suggestSpaTarget } from '@shared/domain/spa/warmUpQuestions';
import { clampTarget } from '@shared/domain/target';
import { fromControllerWallClockMs } from '@shared/domain/time/clockOffset';
import { HOUR_MS, MINUTE_MS } from '@shared/domain/time/timeUnits';
import { getWeekdayAt } from '@shared/domain/time/wallClockTime';
import { useState } from 'react';
import { useStore } from 'zustand';

const DEFAULT_READY_MINUTE = 19 * 60 + 30;

/** From 6 PM on, the default day is tomorrow. */
const DEFAULT_DAY_LEAD_MS = 6 * HOUR_MS;

export interface PlanFormValues {
  weekday: Weekday;
  readyMinute: number;
  targetTemp: number;
  eggTimer: EggTimer;
}

export interface PlanForm {
  values: PlanFormValues;
  setValues(changes: Partial<PlanFormValues>): void;
  /** Controller wall-clock time. */
  readyMs: number;
  estimate: WarmUpEstimate;
  /** Null until the duration of the warm-up is known. */
  draft: SpaPlanDraft | null;
  refusal: SpaPlanRefusal | null;
}

export function usePlanForm(spa: Spa, state: ControllerState): PlanForm {
  const { stores, clock } = useServices();
  const controllerMs = useControllerTime();
  const { list } = useStore(stores.schedules);
  const { usualWarmUpMinutes } = useStore(stores.spaPlan);
  const { isAccepted } = useStore(stores.spaTimer);
  const presentTimer = useEggTimer(spa.circuitId);
  const unit = state.controllerUnits;
  const { startTemp } = useWarmUpEstimate({ targetTemp: clampTarget(spa, unit) });
  const [values, setValues] = useState<PlanFormValues>(() => ({
    weekday: getWeekdayAt(controllerMs + DEFAULT_DAY_LEAD_MS),
    readyMinute: DEFAULT_READY_MINUTE,
    targetTemp: suggestSpaTarget(spa, startTemp, state),
    eggTimer:
      presentTimer === null || needsAutoOff(presentTimer, isAccepted)
        ? DEFAULT_AUTO_OFF_MINUTES
        : presentTimer,
  }));

  const { weekday, readyMinute, targetTemp, eggTimer } = values;
  const clockOffset = clock.getOffset();
  const readyMs = getNextDayStartMs(weekday, controllerMs) + readyMinute * MINUTE_MS;
  const estimate = useWarmUpEstimate({
    targetTemp,
    startAt: fromControllerWallClockMs(readyMs, clockOffset),
  });
  const warmUpMinutes = estimate.minutes ?? usualWarmUpMinutes;
  const draft = warmUpMinutes === null ? null : { readyMs, targetTemp, unit, eggTimer, warmUpMinutes };
  // The tap comes at some second of this minute, and the notice must still suffice then.
  const context = list && { state, spa, list, clockOffset, controllerMs: controllerMs + MINUTE_MS };
  const result = draft && context && planSpaRun(draft, context);
  return {
    values,
    setValues: (changes) => setValues((previous) => ({ ...previous, ...changes })),
    readyMs,
    estimate,
    draft,
    refusal: result && 'refusal' in result ? result.refusal : null,
  };
}
