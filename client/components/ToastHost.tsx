import { SIZES, SPACING } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import type { ToastOptions } from '@/lib/toast';
import isEqual from 'fast-deep-equal';
import { useEffect, useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';
import { createStore, useStore } from 'zustand';
import { ToastCard } from './ToastCard';
import { WriteReportCards, writeReportsHeight } from './WriteReportCards';

/** Counted from the latest toast of the stack. */
const VISIBILITY_MS = 6_000;

/** The height of the tallest navigation header, whose buttons a toast must not cover. */
const HEADER_HEIGHT = 56;

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const mountedHostIds = createStore<string[]>(() => []);

interface ToastStack {
  toasts: ToastOptions[];
  /** A dismissed stack keeps its toasts while it slides away. */
  isDismissed: boolean;
}

/** A sheet mounts a host of its own, and only the latest host draws anything. */
export function ToastHost(): ReactElement | null {
  return useIsLatestHost() ? <ToastLayer /> : null;
}

/**
 * Displays the write reports, and below them the toasts of `showToast`.
 * The library replaces its one toast on each call, so the host draws a stack in it.
 */
function ToastLayer(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const hasWriteRecords = useStore(
    useServices().stores.writes,
    ({ records }) => Object.keys(records).length > 0,
  );
  const reportsHeight = useStore(writeReportsHeight);
  const [stack, setStack] = useState<ToastStack>({ toasts: [], isDismissed: true });
  const addToast = ({ props: toast }: ToastShowParams): void =>
    setStack(({ toasts, isDismissed }) => ({
      toasts: isDismissed ? [toast] : [...toasts.filter((other) => !isEqual(other, toast)), toast],
      isDismissed: false,
    }));
  const renderStack = ({ hide }: ToastConfigParams<unknown>): ReactElement => (
    <View aria-hidden={stack.isDismissed} style={styles.stack}>
      {stack.toasts.map((toast, index) => (
        <ToastCard key={index} {...toast} onClose={() => hide()} />
      ))}
    </View>
  );
  const top = insets.top + HEADER_HEIGHT;
  return (
    <>
      <View
        onLayout={({ nativeEvent }) => writeReportsHeight.setState(nativeEvent.layout.height)}
        style={[styles.stack, styles.reports, { top }]}
      >
        {hasWriteRecords ? <WriteReportCards /> : null}
      </View>
      <Toast
        config={{ error: renderStack, unknown: renderStack, success: renderStack }}
        topOffset={reportsHeight > 0 ? top + reportsHeight + SPACING.sm : top}
        visibilityTime={VISIBILITY_MS}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
        onShow={addToast}
        onHide={() => setStack(({ toasts }) => ({ toasts, isDismissed: true }))}
      />
    </>
  );
}

function useIsLatestHost(): boolean {
  const id = useId();
  useEffect(() => {
    mountedHostIds.setState((ids) => [...ids, id], true);
    return () => mountedHostIds.setState((ids) => ids.filter((other) => other !== id), true);
  }, [id]);
  return useStore(mountedHostIds, (ids) => ids.at(-1) === id);
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.sm, width: '92%', maxWidth: SIZES.formMaxWidth },
  reports: { position: 'absolute', alignSelf: 'center', pointerEvents: 'box-none' },
});
