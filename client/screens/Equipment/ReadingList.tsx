import { AppText } from '@/components/AppText';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export interface Reading {
  label: string;
  /** Null hides the reading. */
  value: number | null;
  unit: string;
}

/** Lays out readings side by side, and wraps them when they do not fit. */
export function ReadingList({ readings }: { readings: Reading[] }): ReactElement {
  const formatters = useFormatters();
  return (
    <View style={styles.list}>
      {readings.map(({ label, value, unit }) => {
        const number = value === null ? null : formatters.formatNumber(value);
        return number === null ? null : (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}, ${number} ${unit}`.trim()}
            style={styles.reading}
          >
            <AppText variant="title" style={styles.number}>
              {number}
              <AppText variant="secondary" style={styles.unit}>{` ${unit}`}</AppText>
            </AppText>
            <AppText variant="caption">{label}</AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  reading: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
  number: { fontVariant: ['tabular-nums'] },
  unit: { letterSpacing: 0 },
});
