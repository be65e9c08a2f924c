import type { EggTimer } from '@shared/domain/circuits/eggTimer';
import type { Formatters } from './Formatters';
import type { Translate } from './i18n';

const OFFERED_MINUTES = [10, 15, 20, 30, 45, 60, 90, 120, 180, 240, 300, 360, 480, 720];

/** Lists the durations to offer, with `current`, which the panel can set to any minute. */
export function listEggTimerChoices(current: EggTimer | null): EggTimer[] {
  const minutes = new Set(typeof current === 'number' ? [...OFFERED_MINUTES, current] : OFFERED_MINUTES);
  return [...[...minutes].sort((first, second) => first - second), 'never'];
}

/** "3 h" or "Never". */
export function formatEggTimer(eggTimer: EggTimer, formatters: Formatters, t: Translate): string {
  return eggTimer === 'never' ? t('warmUp:eggTimer.never') : formatters.formatDuration(eggTimer, 'short');
}
