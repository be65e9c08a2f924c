import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface ListGroupItemProps {
  index: number;
  count: number;
  isMuted?: boolean;
  children: ReactNode;
}

/** Draws row `index` of a group of `count` rows, so that a virtualized list looks like a ListGroup. */
export function ListGroupItem({ index, count, isMuted, children }: ListGroupItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: isMuted ? colors.mutedSurface : colors.surface, borderColor: colors.border },
        index === 0 ? styles.first : styles.divided,
        index === count - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  divided: { borderTopWidth: 1 },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
