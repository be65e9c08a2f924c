import { AppText } from '@/components/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/useLayout';
import type { Sensor } from '@shared/domain/history/history';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSensorColors } from './useSensorColors';

const DOT_SIZE = 8;

export interface ReadoutItem {
  key: Sensor | 'time';
  label: string;
  value: string;
}

export function ChartReadout({ items }: { items: ReadoutItem[] }): ReactElement {
  const sensorColors = useSensorColors();
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.row}>
      {items.map(({ key, label, value }) => (
        <View key={key} style={styles.item}>
          <View style={styles.label}>
            {key === 'time' ? null : <View style={[styles.dot, { backgroundColor: sensorColors[key] }]} />}
            <AppText variant="caption">{label}</AppText>
          </View>
          <AppText variant={isNarrow ? 'headline' : 'figure'}>{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  item: { gap: SPACING.xxs, maxWidth: '100%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADII.full },
});
