import { AppText } from '@/components/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface QuantityProps {
  /** For a screen reader. */
  label: string;
  /** Null hides the quantity. */
  value: number | null;
  unit: string;
}

export function Quantity({ label, value, unit }: QuantityProps): ReactElement | null {
  const formatters = useFormatters();
  if (value === null) {
    return null;
  }
  const number = formatters.formatNumber(value);
  return (
    <AppText aria-label={`${label}, ${number} ${unit}`.trim()} variant="title" style={styles.number}>
      {number}
      <AppText variant="secondary" style={styles.unit}>{` ${unit}`}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  number: { fontVariant: ['tabular-nums'] },
  unit: { letterSpacing: 0 },
});
