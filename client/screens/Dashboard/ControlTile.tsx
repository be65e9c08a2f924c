import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CATEGORY_TONES, ControlIcon } from '@/components/ControlIcon';
import { SpringPressable } from '@/components/SpringPressable';
import { SwitchIndicator } from '@/components/SwitchIndicator';
import { DISABLED_OPACITY, SPACING } from '@/constants/theme';
import type { NamedControl } from '@/hooks/useControls';
import { useControlSwitch } from '@/hooks/useControlSwitch';
import { useTheme } from '@/hooks/useTheme';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LightShowButton } from './lightShows/LightShowButton';

interface ControlTileProps {
  control: NamedControl;
  /** Such as "On until 11:00 PM". */
  caption?: string;
  hasLightShows: boolean;
}

/**
 * The whole tile is one switch. The light show button is its sibling, because a screen reader skips what a switch
 * contains. `control` is rebuilt at each state change, so the memo compares it by value.
 */
export const ControlTile = memo(function ControlTile({
  control,
  caption,
  hasLightShows,
}: ControlTileProps): ReactElement {
  const { isOn, isPending, isDisabled, statusText, toggle } = useControlSwitch(control, caption);
  const tone = CATEGORY_TONES[control.category];
  const { activeSurface, activeBorder } = useTheme().tones[tone];
  const isRunning = isOn && !isDisabled;
  return (
    <View style={styles.fill}>
      <SpringPressable
        role="switch"
        aria-label={control.name}
        aria-checked={isOn}
        aria-busy={isPending}
        accessibilityHint={isPending || control.isDelayed || caption ? statusText : undefined}
        disabled={isDisabled}
        onPress={toggle}
        style={styles.fill}
      >
        <Card
          style={[
            styles.fill,
            styles.card,
            isRunning && { backgroundColor: activeSurface, borderColor: activeBorder },
          ]}
        >
          <View style={[styles.indicators, isDisabled && styles.disabled]}>
            <ControlIcon category={control.category} size="small" isActive={isRunning} isSolid={isRunning} />
            <SwitchIndicator isOn={isOn} isPending={isPending} isMuted={isDisabled} tone={tone} />
          </View>
          <View style={hasLightShows && styles.besideButton}>
            <AppText variant="cardTitle" color={isDisabled ? 'secondaryText' : 'text'}>
              {control.name}
            </AppText>
            <AppText variant="caption" tone={isRunning ? tone : undefined}>
              {statusText}
            </AppText>
          </View>
        </Card>
      </SpringPressable>
      {hasLightShows ? (
        <View style={styles.button}>
          <LightShowButton />
        </View>
      ) : null}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { padding: 11, borderWidth: 1.5, borderColor: 'transparent' },
  indicators: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 6,
  },
  besideButton: { paddingRight: 28 },
  button: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
  disabled: { opacity: DISABLED_OPACITY },
});
