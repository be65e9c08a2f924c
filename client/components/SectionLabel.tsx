import { SPACING } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useLayout';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface SectionLabelProps {
  title: string;
  detail?: string;
  /** A text button at the end of the line. */
  action?: ReactNode;
}

export function SectionLabel({ title, detail, action }: SectionLabelProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, action && !isLargeText ? styles.withAction : null]}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      {detail ? <AppText variant="caption">{detail}</AppText> : null}
      {action}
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
  // The button's touch target reaches into the gaps, so that the section does not move when it appears.
  withAction: { alignItems: 'center', marginTop: -6, marginBottom: -18, zIndex: 1 },
});
