import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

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
          entering={SlideInDown}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.background }]}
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
