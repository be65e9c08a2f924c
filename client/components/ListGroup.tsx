import { RADII, SHADOWS } from '@/constants/theme';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroupItem } from './ListGroupItem';

/** A card with a divider between its children. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} index={index} count={rows.length}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADII.card, boxShadow: SHADOWS.card },
});
