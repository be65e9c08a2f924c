import { RADII, SPACING } from '@/constants/theme';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from './ListGroup';
import { Skeleton } from './Skeleton';

export function ListSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  const t = useTranslate();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={40} height={40} radius={RADII.icon} />
            <View style={styles.lines}>
              <Skeleton width="45%" height={14} />
              <Skeleton width="70%" height={12} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
