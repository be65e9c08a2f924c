import { AppText } from '@/components/AppText';
import { getActionProps, type ButtonAction } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { SpringPressable } from '@/components/SpringPressable';
import { GRADIENTS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** With less room, "Later" moves below. */
const MIN_WARM_UP_WIDTH = 190;

export function WarmUpButton({ subtitle, ...action }: ButtonAction & { subtitle?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <SpringPressable {...getActionProps(action)} accessibilityHint={subtitle} style={styles.warmUp}>
      <LinearGradient
        colors={GRADIENTS.spa}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.gradient}
      >
        {action.isLoading ? (
          <Spinner color={colors.onFill} />
        ) : (
          <Icon name="material:fire" size={24} color={colors.onFill} />
        )}
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color="onFill">
            {action.title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="onFill">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </LinearGradient>
    </SpringPressable>
  );
}

export function LaterButton(action: ButtonAction): ReactElement {
  const { foreground, activeSurface } = useTheme().tones.heat;
  return (
    <SpringPressable {...getActionProps(action)} style={[styles.later, { backgroundColor: activeSurface }]}>
      <Icon name="clock" color={foreground} />
      <AppText variant="captionStrong" tone="heat">
        {action.title}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  // It takes the spare width of a row that it shares with "Later".
  warmUp: { flexGrow: 100, flexBasis: MIN_WARM_UP_WIDTH },
  gradient: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.row,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  texts: { flex: 1 },
  later: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minWidth: 68,
    minHeight: SIZES.row,
    padding: SPACING.sm,
    borderRadius: RADII.button,
  },
});
