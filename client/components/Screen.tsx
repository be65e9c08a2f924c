import { SIZES, SPACING } from '@/constants/theme';
import { useScreenPadding, type ScreenWidth } from '@/hooks/useScreenPadding';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type RefreshControlProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Keeps the error or the button below a focused field visible above the keyboard. */
export const KEYBOARD_OFFSET = SIZES.button + SPACING.xxl;

interface ScreenProps {
  width?: ScreenWidth;
  refreshControl?: ReactElement<RefreshControlProps>;
  /** Sits at the bottom of a short screen, and scrolls with a long one. */
  footer?: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

export function Screen({ width, refreshControl, footer, ref, children }: ScreenProps): ReactElement {
  const padding = useScreenPadding(width);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[padding, styles.content]}
    >
      {children}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  footer: { marginTop: 'auto', paddingTop: SPACING.md, gap: SPACING.md },
});
