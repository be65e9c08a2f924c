import { Badge } from '@/components/Badge';
import { CHART_COLORS, RADII } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import {
  classifyLevel,
  getRangePosition,
  USUAL_RANGES,
  type ChemistryReading,
} from '@shared/domain/equipment/chemistry';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeviceCard } from './DeviceCard';
import { ReadingList } from './ReadingList';

const TRACK_HEIGHT = 8;
const MARKER_SIZE = 20;
const QUANTITY_ICONS = { ph: 'material:test-tube', orpMillivolts: 'material:water-check-outline' } as const;
const LEVEL_APPEARANCES = {
  low: { tone: 'heat', icon: 'arrow-down' },
  usual: { tone: 'success', icon: 'check' },
  high: { tone: 'heat', icon: 'arrow-up' },
} as const;

interface ChemistryCardProps {
  quantity: keyof ChemistryReading;
  reading: ChemistryReading;
}

export function ChemistryCard({ quantity, reading }: ChemistryCardProps): ReactElement | null {
  const t = useTranslate();
  const formatters = useFormatters();
  const { colors } = useTheme();
  const value = reading[quantity];
  if (value === null) {
    return null;
  }
  const level = classifyLevel(quantity, value);
  const range = t('equipment:chemistry.range', {
    minimum: formatters.formatNumber(USUAL_RANGES[quantity].minimum),
    maximum: formatters.formatNumber(USUAL_RANGES[quantity].maximum),
  });
  const unit = quantity === 'ph' ? '' : t('equipment:units.millivolts');
  const markerColors = { backgroundColor: colors.text, borderColor: colors.surface };
  return (
    <DeviceCard
      title={t(`equipment:chemistry.${quantity}`)}
      icon={QUANTITY_ICONS[quantity]}
      tone="water"
      badge={<Badge text={t(`equipment:chemistry.${level}`)} {...LEVEL_APPEARANCES[level]} />}
    >
      <ReadingList readings={[{ label: range, value, unit }]} />
      <View aria-hidden style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={styles.usualRange} />
        <View
          style={[styles.marker, markerColors, { left: `${getRangePosition(quantity, value) * 100}%` }]}
        />
      </View>
    </DeviceCard>
  );
}

const styles = StyleSheet.create({
  track: {
    height: TRACK_HEIGHT,
    alignItems: 'center',
    marginBottom: TRACK_HEIGHT / 2,
    borderRadius: RADII.full,
  },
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
