import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import type { ToastOptions } from '@/lib/toast';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconContainer } from './IconContainer';

const ICONS = {
  error: { icon: 'alert-triangle', tone: 'heat' },
  unknown: { icon: 'help-circle', tone: 'primary' },
  success: { icon: 'check', tone: 'success' },
} as const;

export function ToastCard({
  type,
  title,
  message,
  onClose,
}: ToastOptions & { onClose(): void }): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  return (
    <Pressable
      role="alert"
      accessibilityHint={t('actions.close')}
      onPress={onClose}
      style={[styles.card, { backgroundColor: colors.raisedSurface }]}
    >
      <IconContainer {...ICONS[type]} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {message ? <AppText variant="secondary">{message}</AppText> : null}
      </View>
      <Icon name="x" color={colors.secondaryText} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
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
