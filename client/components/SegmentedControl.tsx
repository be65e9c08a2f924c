import { RADII, SIZES, TYPOGRAPHY } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useLayout';
import { useTheme } from '@/hooks/useTheme';
import { playSelectionHaptic } from '@/lib/haptics';
import NativeSegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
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

/** Becomes a list at large text sizes: the iOS control never scales its text, and the Android one clips it. */
export function SegmentedControl<Value extends string>({
  onChange,
  ...props
}: SegmentedControlProps<Value>): ReactElement {
  const Control = useIsLargeText() ? RadioList : Segments;
  const handleChange = (value: Value): void => {
    playSelectionHaptic();
    onChange(value);
  };
  return <Control {...props} onChange={handleChange} />;
}

function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            leading={
              <Icon
                name={option.value === value ? 'material:radiobox-marked' : 'material:radiobox-blank'}
                size={28}
                color={colors.primary}
              />
            }
            hasChevron={false}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, scheme } = useTheme();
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
        tabStyle={styles.segment}
        sliderStyle={styles.slider}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { height: SIZES.touchTarget, borderRadius: RADII.icon },
  // On Android a segment is otherwise only as high as its text.
  segment: { alignSelf: 'stretch' },
  slider: { borderRadius: RADII.icon - 2 },
});
