import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { TextButton } from './TextButton';
import { ToastHost } from './ToastHost';

const SLIDE_IN: CSSAnimationProperties = {
  animationName: { from: { transform: [{ translateY: '100%' }] }, to: { transform: [{ translateY: '0%' }] } },
  animationDuration: 250,
  animationTimingFunction: 'ease-out',
};

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the header button, a tap outside the sheet and the Android back button. */
  onClose(): void;
  closeLabel?: string;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  title,
  onClose,
  closeLabel,
  children,
}: BottomSheetProps): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      visible={isVisible}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.xxl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.background }, !isMotionReduced && SLIDE_IN]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="headline">
              {title}
            </AppText>
            <TextButton title={closeLabel ?? t('actions.close')} onPress={onClose} />
          </View>
          <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}>
            {children}
          </ScrollView>
        </Animated.View>
      </View>
      {/* A modal is a window of its own, above the app's toasts. */}
      {isVisible ? <ToastHost /> : null}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.formMaxWidth,
    borderTopLeftRadius: RADII.bodyCard,
    borderTopRightRadius: RADII.bodyCard,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl + SPACING.xs,
    paddingTop: SPACING.md,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
});
