import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/constants/theme';
import { useIsWideLayout } from '@/hooks/useLayout';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface DashboardColumnsProps {
  water: ReactNode;
  controls: ReactNode;
}

/** Stacks the two halves of the Dashboard, or puts them side by side in the wide layout. */
export function DashboardColumns({ water, controls }: DashboardColumnsProps): ReactElement {
  const t = useTranslate();
  const isWide = useIsWideLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.columns : styles.stack}>
      <View style={columnStyle}>
        {isWide ? <SectionLabel title={t('dashboard:sections.water')} /> : null}
        {water}
      </View>
      <View style={columnStyle}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.xl + SPACING.xs },
  column: { flex: 1 },
});
