import { SPACING, type Tone } from '@/constants/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconContainer } from './IconContainer';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonAction;
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconContainer icon={icon} tone={tone} size="large" />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
      {action ? <Button variant="tinted" style={styles.button} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.sm,
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  title: { marginTop: SPACING.sm },
  // A word wider than the screen, such as an email address, breaks instead of widening the text.
  message: { maxWidth: '100%' },
  button: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xxl },
});
