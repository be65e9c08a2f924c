import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useLayout';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface GridProps {
  columnCount: number;
  children: ReactNode;
}

/** Lays out equal cells, in one column at large text sizes. A child fills its row's height with `flexGrow: 1`. */
export function Grid({ columnCount, children }: GridProps): ReactElement {
  const width = `${100 / (useIsLargeText() ? 1 : columnCount)}%` as const;
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, { width }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginHorizontal: -SPACING.md / 2 },
  cell: { paddingHorizontal: SPACING.md / 2 },
});
