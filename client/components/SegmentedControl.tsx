import { RADII, SIZES, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/lib/haptics';
import NativeSegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Option } from './PickerRow';

const FONT = {
  fontSize: TYPOGRAPHY.captionStrong.fontSize,
  fontWeight: TYPOGRAPHY.captionStrong.fontWeight,
};

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, scheme } = useTheme();
  const { fontScale } = useWindowDimensions();
  const labels = options.map((option) => option.label);
  // The library's types omit these props. On Android it reads a segment's test id as its accessible name.
  const untypedProps = {
    testIDS: labels,
    accessibilityHintSeperator: '/',
    apportionsSegmentWidthsByContent: true,
  };
  const handleChange = (selectedLabel: string): void => {
    const option = options[labels.indexOf(selectedLabel)];
    if (option) {
      playSelectionHaptic();
      onChange(option.value);
    }
  };
  return (
    <View role="group" aria-label={label}>
      <NativeSegmentedControl
        values={labels}
        {...untypedProps}
        selectedIndex={options.findIndex((option) => option.value === value)}
        onValueChange={handleChange}
        appearance={scheme}
        backgroundColor={colors.mutedSurface}
        tintColor={colors.raisedSurface}
        fontStyle={{ ...FONT, color: colors.text }}
        activeFontStyle={{ ...FONT, color: colors.text }}
        sliderStyle={styles.slider}
        style={[styles.control, { height: SIZES.touchTarget * Math.max(1, fontScale) }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { borderRadius: RADII.icon },
  slider: { borderRadius: RADII.icon - 2 },
});
