import { CHART_COLORS, SPA_LINE_COLOR } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Sensor } from '@shared/domain/history/history';

export function useSensorColors(): Record<Sensor, string> {
  return { pool: useTheme().colors.primary, spa: SPA_LINE_COLOR, air: CHART_COLORS.neutral };
}
