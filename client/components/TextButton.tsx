import { SIZES, type TextVariant, type Tone } from '@/constants/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';

interface TextButtonProps extends ButtonAction {
  isEmphasized?: boolean;
  tone?: Tone;
  variant?: TextVariant;
}

/** A compact button for a header, a banner or the end of a row. */
export function TextButton({
  title,
  onPress,
  isLoading = false,
  isDisabled = false,
  isEmphasized = true,
  tone,
  variant = isEmphasized ? 'headline' : 'body',
}: TextButtonProps): ReactElement {
  return (
    <SpringPressable
      aria-label={title}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isDimmed={isDisabled && !isLoading}
      onPress={onPress}
      style={styles.button}
    >
      {isLoading ? (
        <Spinner />
      ) : (
        <AppText variant={variant} color="primary" tone={tone}>
          {title}
        </AppText>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
