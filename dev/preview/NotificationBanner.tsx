import { AppText } from '@/components/AppText';
import { RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { ScheduledNotification } from '@/services/notifications/Notifier';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';
import type { MemoryNotifier } from './MemoryNotifier';

/** Shows the notification that `notifier` delivered last, until the user taps it. */
export function NotificationBanner({ notifier }: { notifier: MemoryNotifier }): ReactElement | null {
  const [notification, setNotification] = useState<ScheduledNotification | null>(null);
  const { colors } = useTheme();
  useEffect(() => {
    notifier.events.on('delivered', setNotification);
    return () => void notifier.events.off('delivered', setNotification);
  }, [notifier]);
  if (!notification) {
    return null;
  }
  const handlePress = (): void => {
    setNotification(null);
    notifier.tapNotification();
  };
  return (
    <View style={styles.container}>
      <Pressable
        role="alert"
        onPress={handlePress}
        style={[styles.banner, { backgroundColor: colors.raisedSurface }]}
      >
        <Image source={require('../../assets/icon.png')} style={styles.icon} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{notification.title}</AppText>
          <AppText variant="secondary" color="text">
            {notification.body}
          </AppText>
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: SIZES.button,
    width: '100%',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '94%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
  icon: { width: 38, height: 38, borderRadius: RADII.pill },
  text: { flex: 1 },
});
