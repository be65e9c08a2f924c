import { useTheme } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { ListRow, type ListRowProps, type RowContentProps } from './ListRow';
import { ValuePill } from './ValuePill';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface PickerRowProps<Value extends string | number> extends RowContentProps {
  options: readonly Option<Value>[];
  value: Value | null;
  /** Shown while `value` matches no option. */
  placeholder?: string;
  onChange(value: Value): void;
  appearance?: 'chevron' | 'pill';
}

interface LabelPickerProps {
  labels: string[];
  selectedIndex: number;
  onSelect(index: number): void;
  rowProps: ListRowProps;
}

/** A row that opens the system's picker: a wheel in a sheet on iOS, a dialog on Android. */
export function PickerRow<Value extends string | number>({
  options,
  value,
  placeholder = '',
  onChange,
  appearance = 'chevron',
  ...contentProps
}: PickerRowProps<Value>): ReactElement {
  const hasSelection = options.some((option) => option.value === value);
  // A native picker always selects an item, so a missing value needs one of its own.
  const items = hasSelection ? options : [{ value: null, label: placeholder }, ...options];
  const selectedIndex = hasSelection ? items.findIndex((item) => item.value === value) : 0;
  const selectedLabel = items[selectedIndex]?.label ?? '';
  const handleSelect = (index: number): void => {
    const selectedValue = items[index]?.value ?? null;
    if (selectedValue !== null && index !== selectedIndex) {
      onChange(selectedValue);
    }
  };
  const valueProps =
    appearance === 'pill'
      ? { trailing: <ValuePill text={selectedLabel} />, hasChevron: false }
      : { value: selectedLabel, hasChevron: true };
  const LabelPicker = Platform.OS === 'ios' ? WheelPicker : DialogPicker;
  return (
    <LabelPicker
      labels={items.map((item) => item.label)}
      selectedIndex={selectedIndex}
      onSelect={handleSelect}
      rowProps={{ ...contentProps, ...valueProps, 'aria-label': `${contentProps.title}, ${selectedLabel}` }}
    />
  );
}

/** Reports the selection when the sheet closes, so that spinning the wheel past an item does not apply it. */
function WheelPicker({ labels, selectedIndex, onSelect, rowProps }: LabelPickerProps): ReactElement {
  const t = useTranslate();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [draftIndex, setDraftIndex] = useState(selectedIndex);
  const openSheet = (): void => {
    setDraftIndex(selectedIndex);
    setIsOpen(true);
  };
  const closeSheet = (): void => {
    setIsOpen(false);
    onSelect(draftIndex);
  };
  return (
    <>
      <ListRow {...rowProps} onPress={openSheet} />
      <BottomSheet
        isVisible={isOpen}
        title={rowProps.title}
        closeLabel={t('actions.done')}
        onClose={closeSheet}
      >
        <Picker
          accessibilityLabel={rowProps.title}
          selectedValue={draftIndex}
          onValueChange={(_value, index) => setDraftIndex(index)}
          itemStyle={{ color: colors.text }}
        >
          {renderItems(labels)}
        </Picker>
      </BottomSheet>
    </>
  );
}

/** The picker opens its own dialog, so it lies over the row and takes the touch and the screen reader's focus. */
function DialogPicker({ labels, selectedIndex, onSelect, rowProps }: LabelPickerProps): ReactElement {
  const { 'aria-label': label, ...contentProps } = rowProps;
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={isOpen && { backgroundColor: colors.mutedSurface }}>
      <View aria-hidden>
        <ListRow {...contentProps} />
      </View>
      <Picker
        accessibilityLabel={label}
        prompt={rowProps.title}
        enabled={!rowProps.isDisabled}
        selectedValue={selectedIndex}
        onValueChange={(_value, index) => {
          setIsOpen(false);
          onSelect(index);
        }}
        onFocus={() => setIsOpen(true)}
        onBlur={() => setIsOpen(false)}
        style={styles.overlay}
      >
        {renderItems(labels)}
      </Picker>
    </View>
  );
}

function renderItems(labels: string[]): ReactElement[] {
  return labels.map((label, index) => <Picker.Item key={index} label={label} value={index} />);
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is exactly 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
