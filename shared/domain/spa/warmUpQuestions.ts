import { DEFAULT_EGG_TIMER_MINUTES, type EggTimer } from '../circuits/eggTimer';
import type { ControllerState } from '../controllerState';
import { clampTarget } from '../target';
import type { TemperatureUnit } from '../temperature';
import type { Spa } from './spa';
import type { WarmUpEstimate } from './warmUpEstimate';

export const AUTO_OFF_OPTIONS = [120, 180, 240, 360] as const;
export const DEFAULT_AUTO_OFF_MINUTES = 240;

const USUAL_SPA_TARGETS: Record<TemperatureUnit, number> = { F: 100, C: 38 };

export type TimerProblem = 'tooLong' | 'tooShort';

/** What the owner must decide before a warm-up. With neither, it takes one tap. */
export interface WarmUpQuestions {
  isTargetBelowWater: boolean;
  timerProblem: TimerProblem | null;
}

export interface WarmUpSituation {
  targetTemp: number;
  estimate: WarmUpEstimate;
  /** Null when unknown. */
  eggTimer: EggTimer | null;
  /** The owner has chosen or accepted the spa's egg timer before. */
  isTimerAccepted: boolean;
  isSpaOn: boolean;
}

export function getWarmUpQuestions(situation: WarmUpSituation): WarmUpQuestions {
  const { targetTemp, estimate, isSpaOn } = situation;
  return {
    isTargetBelowWater: estimate.startTemp !== null && targetTemp < estimate.startTemp,
    // The effect of a new egg timer on a run in progress is unknown.
    timerProblem: isSpaOn ? null : findTimerProblem(situation),
  };
}

/** True when the spa may run for 12 hours or more, and the owner has not accepted that. */
export function needsAutoOff(eggTimer: EggTimer | null, isTimerAccepted: boolean): boolean {
  return !isTimerAccepted && (typeof eggTimer !== 'number' || eggTimer >= DEFAULT_EGG_TIMER_MINUTES);
}

export function endsBeforeReady(eggTimer: EggTimer | null, { minutes }: WarmUpEstimate): boolean {
  return typeof eggTimer === 'number' && minutes !== null && eggTimer <= minutes;
}

/** Returns the target to offer. Some owners keep the spa's low, such as 60 °F, so that it does not heat. */
export function suggestSpaTarget(spa: Spa, waterTemp: number | null, state: ControllerState): number {
  const unit = state.controllerUnits;
  const presentTarget = clampTarget(spa, unit);
  const isBelowWater = waterTemp !== null && presentTarget < waterTemp;
  const targetTemp = isBelowWater ? Math.max(presentTarget, USUAL_SPA_TARGETS[unit]) : presentTarget;
  return clampTarget({ ...spa, targetTemp }, unit);
}

function findTimerProblem({ eggTimer, estimate, isTimerAccepted }: WarmUpSituation): TimerProblem | null {
  if (needsAutoOff(eggTimer, isTimerAccepted)) {
    return 'tooLong';
  }
  return endsBeforeReady(eggTimer, estimate) ? 'tooShort' : null;
}
