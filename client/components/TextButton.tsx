import { SIZES, type TextVariant, type Tone } from '@/constants/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { getActionProps, type ButtonAction } from './Button';
import { Spinner } from './Spinner';
import { SpringPressable } from './SpringPressable';

interface TextButtonProps extends ButtonAction {
  isEmphasized?: boolean;
  tone?: Tone;
  variant?: TextVariant;
  maxFontScale?: number;
}

/** A compact button for a header, a banner or the end of a row. */
export function TextButton({
  isEmphasized = true,
  tone,
  variant = isEmphasized ? 'headline' : 'body',
  maxFontScale,
  ...action
}: TextButtonProps): ReactElement {
  const { title, isLoading } = action;
  return (
    <SpringPressable {...getActionProps(action)} style={styles.button}>
      {isLoading ? (
        <Spinner />
      ) : (
        <AppText variant={variant} color="primary" tone={tone} maxFontSizeMultiplier={maxFontScale}>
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
