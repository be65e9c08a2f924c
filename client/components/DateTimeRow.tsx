import type { DateTimePickerProps } from '@/context/NativeUi';
import { useNativeUi } from '@/hooks/useNativeUi';
import type { ReactElement } from 'react';
import { ListRow } from './ListRow';

interface DateTimeRowProps extends Omit<DateTimePickerProps, 'label'> {
  title: string;
}

export function DateTimeRow({ title, ...pickerProps }: DateTimeRowProps): ReactElement {
  const { DateTimePicker } = useNativeUi();
  return (
    <ListRow
      title={title}
      isDisabled={pickerProps.isDisabled}
      trailing={<DateTimePicker label={title} {...pickerProps} />}
    />
  );
}
