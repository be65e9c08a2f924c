import { MAX_FONT_SCALE, RADII, SIZES, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { AppText } from './AppText';

const LABEL_TOP = 10;

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  accessory?: ReactNode;
  /** 'plain' is a row of a ListGroup. 'outlined' has a border, and `label` is only its accessible name. */
  appearance?: 'plain' | 'outlined';
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  accessory,
  appearance = 'plain',
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error ? `${label}: ${error}` : null);

  const isPlain = appearance === 'plain';
  const restingColor = isPlain ? 'secondaryText' : 'border';
  const focusColor = isFocused ? 'primary' : restingColor;
  const accentColor = error ? 'danger' : focusColor;
  return (
    <View style={containerStyle}>
      <View style={[styles.field, !isPlain && [styles.outlined, { borderColor: colors[accentColor] }]]}>
        <View style={styles.inputColumn}>
          {isPlain ? (
            <AppText aria-hidden variant="caption" color={accentColor} style={styles.label}>
              {label}
            </AppText>
          ) : null}
          <TextInput
            aria-label={label}
            accessibilityHint={error}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            keyboardAppearance={scheme}
            placeholderTextColor={colors.secondaryText}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[styles.input, isPlain && styles.plainInput, { color: colors.text }, style]}
            {...inputProps}
          />
        </View>
        {accessory ? (
          <View style={isPlain ? styles.plainAccessory : styles.accessory}>{accessory}</View>
        ) : null}
      </View>
      {error ? (
        <AppText
          role="alert"
          variant="caption"
          color="danger"
          style={isPlain ? styles.plainError : styles.error}
        >
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center' },
  outlined: { borderWidth: 2, borderRadius: RADII.icon },
  inputColumn: { flex: 1 },
  label: { paddingTop: LABEL_TOP, paddingHorizontal: SPACING.lg },
  input: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    fontSize: TYPOGRAPHY.headline.fontSize,
    // The label or the border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // The input overlaps its label, which keeps the row compact and the touch target 44 points high.
  plainInput: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.lg },
  accessory: { paddingRight: 14 },
  plainAccessory: { paddingRight: SPACING.xs },
  error: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  plainError: { marginTop: -SPACING.xs, paddingBottom: LABEL_TOP, paddingHorizontal: SPACING.lg },
});
