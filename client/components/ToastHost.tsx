import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ToastOptions } from '@/lib/toast';
import isEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';
import { AppText } from './AppText';
import { IconContainer } from './IconContainer';

/** Counted from the latest toast of the stack. */
const VISIBILITY_MS = 6_000;

/** The height of the tallest navigation header, whose buttons a toast must not cover. */
const HEADER_HEIGHT = 56;

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

interface ToastStack {
  toasts: ToastOptions[];
  /** A dismissed stack keeps its toasts while it slides away. */
  isDismissed: boolean;
}

/**
 * Displays the toasts of `showToast`, which reaches the host that was mounted last. The library replaces its one
 * toast on each call, so the host draws a stack in it: a later failure must not hide an earlier one.
 */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [stack, setStack] = useState<ToastStack>({ toasts: [], isDismissed: true });
  const addToast = ({ props: toast }: ToastShowParams): void =>
    setStack(({ toasts, isDismissed }) => ({
      toasts: isDismissed ? [toast] : [...toasts.filter((other) => !isEqual(other, toast)), toast],
      isDismissed: false,
    }));
  const renderStack = ({ hide }: ToastConfigParams<unknown>): ReactElement => (
    <View aria-hidden={stack.isDismissed} style={styles.stack}>
      {stack.toasts.map((toast, index) => (
        <ToastCard key={index} {...toast} onPress={() => hide()} />
      ))}
    </View>
  );
  return (
    <Toast
      config={{ error: renderStack, success: renderStack }}
      topOffset={insets.top + HEADER_HEIGHT}
      visibilityTime={VISIBILITY_MS}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      onShow={addToast}
      onHide={() => setStack(({ toasts }) => ({ toasts, isDismissed: true }))}
    />
  );
}

function ToastCard({ type, title, message, onPress }: ToastOptions & { onPress(): void }): ReactElement {
  const { colors } = useTheme();
  const isError = type === 'error';
  return (
    <Pressable
      role="alert"
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.raisedSurface }]}
    >
      <IconContainer icon={isError ? 'alert-triangle' : 'check'} tone={isError ? 'heat' : 'success'} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message ? <AppText variant="secondary">{message}</AppText> : null}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm, width: '92%', maxWidth: SIZES.formMaxWidth },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
  texts: { flex: 1 },
});
