import { SIZES, type Tone } from '@/constants/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SpringPressable } from '@/components/SpringPressable';
import { SwitchIndicator } from '@/components/SwitchIndicator';

interface SwitchButtonProps {
  label: string;
  isOn: boolean;
  tone: Tone;
  onChange(isOn: boolean): void;
  isPending?: boolean;
  isDisabled?: boolean;
}

/** A switch with its own touch target, for a row that has another action. */
export function SwitchButton({
  label,
  isOn,
  tone,
  onChange,
  isPending,
  isDisabled,
}: SwitchButtonProps): ReactElement {
  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isPending}
      disabled={isDisabled}
      isDimmed={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.button}
    >
      <SwitchIndicator isOn={isOn} tone={tone} isPending={isPending} isMuted={isDisabled} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
