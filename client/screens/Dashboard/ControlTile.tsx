import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ControlIcon } from '@/components/ControlIcon';
import { SpringPressable } from '@/components/SpringPressable';
import { SwitchIndicator } from '@/components/SwitchIndicator';
import { DISABLED_OPACITY, SPACING } from '@/constants/theme';
import type { NamedControl } from '@/hooks/useControls';
import { useControlSwitch } from '@/hooks/useControlSwitch';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The whole tile is one switch. `control` is rebuilt at each state change, so the memo compares it by value. */
export const ControlTile = memo(function ControlTile({ control }: { control: NamedControl }): ReactElement {
  const { isOn, isPending, isDisabled, statusText, toggle } = useControlSwitch(control);
  return (
    <SpringPressable
      role="switch"
      aria-label={control.name}
      aria-checked={isOn}
      aria-busy={isPending}
      accessibilityHint={isPending || control.isDelayed ? statusText : undefined}
      disabled={isDisabled}
      onPress={toggle}
      style={styles.fill}
    >
      <Card style={[styles.fill, styles.card]}>
        <View style={[styles.indicators, isDisabled && styles.disabled]}>
          <ControlIcon category={control.category} isActive={isOn && !isDisabled} />
          <SwitchIndicator isOn={isOn} isPending={isPending} isMuted={isDisabled} />
        </View>
        <AppText variant="cardTitle" color={isDisabled ? 'secondaryText' : 'text'}>
          {control.name}
        </AppText>
        <AppText variant="caption">{statusText}</AppText>
      </Card>
    </SpringPressable>
  );
}, isEqual);

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  card: { padding: 14 },
  indicators: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.sm,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
