import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { DateTimePill } from '@/components/DateTimePill';
import { ListGroup } from '@/components/ListGroup';
import { TextField } from '@/components/TextField';
import type { DateTimePickerProps } from '@/context/NativeUi';
import { useState, type ReactElement } from 'react';
import { formatPickerText, parsePickerText } from './pickerText';

const FIELD_LABELS = { date: 'Date (YYYY-MM-DD)', time: 'Time (HH:MM)' };

/** Stands in for the system's picker, which renders nothing in a browser. */
export function DateTimePicker({ onChange, ...pillProps }: DateTimePickerProps): ReactElement {
  const { mode, value, label } = pillProps;
  // Null while the sheet is closed.
  const [text, setText] = useState<string | null>(null);
  const typedValue = text === null ? null : parsePickerText(mode, text.trim(), value);
  const submitValue = (): void => {
    if (typedValue) {
      setText(null);
      onChange(typedValue);
    }
  };
  return (
    <>
      <DateTimePill {...pillProps} onPress={() => setText(formatPickerText(mode, value))} />
      {text !== null && (
        <BottomSheet isVisible title={label} onClose={() => setText(null)}>
          <ListGroup>
            <TextField
              label={FIELD_LABELS[mode]}
              value={text}
              onChangeText={setText}
              onSubmitEditing={submitValue}
            />
          </ListGroup>
          <Button title="OK" isDisabled={!typedValue} onPress={submitValue} />
        </BottomSheet>
      )}
    </>
  );
}
