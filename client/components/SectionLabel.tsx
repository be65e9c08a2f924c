import { SPACING } from '@/constants/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface SectionLabelProps {
  title: string;
  detail?: string;
}

export function SectionLabel({ title, detail }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    marginTop: SPACING.sm,
    // Sits closer to its section than the screen's gap would put it.
    marginBottom: -SPACING.xs,
  },
});
