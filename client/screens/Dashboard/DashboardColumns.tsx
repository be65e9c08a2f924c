import { SectionLabel } from '@/components/SectionLabel';
import { SPACING } from '@/constants/theme';
import { useIsWideLayout } from '@/hooks/useLayout';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface DashboardColumnsProps {
  water: ReactNode;
  controls: ReactNode;
  /** Follows the controls on a phone, and the water in the wide layout. */
  details?: ReactNode;
}

/** Stacks the two halves of the Dashboard, or puts them side by side in the wide layout. */
export function DashboardColumns({ water, controls, details }: DashboardColumnsProps): ReactElement {
  const t = useTranslate();
  const isWide = useIsWideLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.columns : styles.stack}>
      <View style={columnStyle}>
        {isWide ? <SectionLabel title={t('dashboard:sections.water')} /> : null}
        {water}
        {isWide ? details : null}
      </View>
      <View style={columnStyle}>
        {controls}
        {isWide ? null : details}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  column: { flex: 1 },
});
