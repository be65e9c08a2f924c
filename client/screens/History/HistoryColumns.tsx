import { SPACING } from '@/constants/theme';
import { useIsWideLayout } from '@/hooks/useLayout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface HistoryColumnsProps {
  main: ReactNode;
  children: ReactNode;
}

/** Puts `children` below `main`, or in a narrower column beside it in the wide layout. */
export function HistoryColumns({ main, children }: HistoryColumnsProps): ReactElement {
  const isWide = useIsWideLayout();
  return (
    <View style={isWide ? styles.columns : styles.stack}>
      <View style={isWide && styles.mainColumn}>{main}</View>
      <View style={[styles.stack, isWide && styles.sideColumn]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.md },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  mainColumn: { flex: 3 },
  sideColumn: { flex: 2 },
});
