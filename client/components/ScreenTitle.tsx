import { SIZES, SPACING } from '@/constants/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

interface ScreenTitleProps {
  title: ReactNode;
  accessory?: ReactNode;
}

/** The large title that opens a tab's screen. */
export function ScreenTitle({ title, accessory }: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="largeTitle">
        {title}
      </AppText>
      {accessory ? <View>{accessory}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    minHeight: SIZES.touchTarget,
  },
});
