import type { WallClockTime } from '@shared/domain/time/wallClockTime';
import { createContext, type ComponentType } from 'react';
import type { RefreshControlProps } from 'react-native';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive?: boolean;
}

export interface DateTimePickerProps {
  /** Selects the fields of `value` that the user edits; `onChange` receives the others unchanged. */
  mode: 'date' | 'time';
  value: WallClockTime;
  onChange(value: WallClockTime): void;
  /** The accessible name. */
  label: string;
  isDisabled?: boolean;
}

/** The native views that differ between the phone, the preview and the tests. */
export interface NativeUi {
  /** Resolves with false when the user cancels or dismisses the dialog. */
  confirm(options: ConfirmOptions): Promise<boolean>;
  /** A compact control that shows `value` and opens the system's picker. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  RefreshControl: ComponentType<RefreshControlProps>;
}

export const NativeUiContext = createContext<NativeUi | null>(null);
