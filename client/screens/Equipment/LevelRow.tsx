import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { CHART_COLORS, RADII, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import {
  classifyLevel,
  getRangePosition,
  USUAL_RANGES,
  type WaterQuantity,
} from '@shared/domain/equipment/chemistry';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceHeader } from './DeviceHeader';
import { Quantity } from './Quantity';

const TRACK_HEIGHT = 8;
const MARKER_SIZE = 20;
const QUANTITIES = {
  saltPpm: { icon: 'material:shaker-outline', unit: 'ppm' },
  ph: { icon: 'material:test-tube', unit: null },
  orpMillivolts: { icon: 'material:water-check-outline', unit: 'millivolts' },
} as const;
const LEVEL_APPEARANCES = {
  low: { tone: 'heat', icon: 'arrow-down' },
  usual: { tone: 'success', icon: 'check' },
  high: { tone: 'heat', icon: 'arrow-up' },
} as const;

/** A reading of the water, with its position in the usual range. */
export function LevelRow({ quantity, value }: { quantity: WaterQuantity; value: number }): ReactElement {
  const t = useTranslate();
  const formatters = useFormatters();
  const { colors } = useTheme();
  const { icon, unit } = QUANTITIES[quantity];
  const label = t(`equipment:chemistry.${quantity}`);
  const level = classifyLevel(quantity, value);
  const markerStyle = {
    left: `${getRangePosition(quantity, value) * 100}%`,
    backgroundColor: colors.text,
    borderColor: colors.surface,
  } as const;
  return (
    <View style={styles.row}>
      <DeviceHeader
        icon={icon}
        tone="water"
        badge={<Badge text={t(`equipment:chemistry.${level}`)} {...LEVEL_APPEARANCES[level]} />}
      >
        <AppText aria-hidden variant="secondary">
          {label}
        </AppText>
        <Quantity label={label} value={value} unit={unit ? t(`equipment:units.${unit}`) : ''} />
      </DeviceHeader>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={styles.usualRange} />
        <View style={[styles.marker, markerStyle]} />
      </View>
      <AppText variant="caption" isCentered>
        {t('equipment:chemistry.range', {
          minimum: formatters.formatNumber(USUAL_RANGES[quantity].minimum),
          maximum: formatters.formatNumber(USUAL_RANGES[quantity].maximum),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: SPACING.lg, paddingBottom: SPACING.md },
  track: { height: TRACK_HEIGHT, alignItems: 'center', marginTop: SPACING.xs, borderRadius: RADII.full },
  usualRange: {
    width: `${100 / 3}%`,
    height: TRACK_HEIGHT,
    borderRadius: RADII.full,
    backgroundColor: CHART_COLORS.success,
  },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADII.full,
  },
});
