import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { AppText } from './AppText';
import { IconContainer } from './IconContainer';

const TOAST_CONFIG: ToastConfig = {
  error: (params) => <ToastCard {...params} />,
  success: (params) => <ToastCard {...params} />,
};

/** Displays the toasts of `showToast`. */
export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + SPACING.sm} />;
}

function ToastCard({ type, text1, text2, isVisible, hide }: ToastConfigParams<unknown>): ReactElement | null {
  const { colors } = useTheme();
  if (!text1) {
    return null;
  }
  const isError = type === 'error';
  return (
    <Pressable
      role="alert"
      // The library keeps a dismissed toast mounted, off the screen.
      aria-hidden={!isVisible}
      onPress={() => hide()}
      style={[styles.card, { backgroundColor: colors.raisedSurface }]}
    >
      <IconContainer icon={isError ? 'alert-triangle' : 'check'} tone={isError ? 'heat' : 'success'} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{text1}</AppText>
        {text2 ? <AppText variant="secondary">{text2}</AppText> : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '92%',
    maxWidth: SIZES.formMaxWidth,
    padding: SPACING.md,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
  texts: { flex: 1 },
});
