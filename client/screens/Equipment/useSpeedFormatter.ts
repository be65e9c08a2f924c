import { useFormatters } from '@/hooks/useFormatters';
import { useTranslate } from '@/hooks/useTranslate';
import type { PumpUnit } from '@shared/domain/equipment/pump';

/** Returns a function that formats a preset's value, as in "2,350 rpm". */
export function useSpeedFormatter(unit: PumpUnit): (value: number | null) => string {
  const t = useTranslate();
  const formatters = useFormatters();
  return (value) =>
    value === null
      ? t('switch.unknown')
      : `${formatters.formatNumber(value)} ${t(`equipment:units.${unit}`)}`;
}
