import { DateTimePill } from '@/components/DateTimePill';
import type { ConfirmOptions, DateTimePickerProps, NativeUi } from '@/context/NativeUi';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { parsePickerText } from '../../dev/preview/pickerText';

/** Native views that a test operates in the user's place. */
export class FakeNativeUi implements NativeUi {
  private readonly dialogs: { options: ConfirmOptions; resolve(isConfirmed: boolean): void }[] = [];
  private openPicker: DateTimePickerProps | null = null;

  /** The oldest unanswered confirmation, or null. */
  get dialog(): ConfirmOptions | null {
    return this.dialogs[0]?.options ?? null;
  }

  confirm = (options: ConfirmOptions) =>
    new Promise<boolean>((resolve) => this.dialogs.push({ options, resolve }));

  DateTimePicker = (props: DateTimePickerProps) => (
    <DateTimePill {...props} onPress={() => (this.openPicker = props)} />
  );

  RefreshControl = RefreshControl;

  /** Presses the button `label` of the open confirmation. */
  async answerDialog(label: string) {
    const dialog = this.dialogs.shift();
    if (!dialog || ![dialog.options.confirmLabel, dialog.options.cancelLabel].includes(label)) {
      throw new Error(
        `No dialog has the button "${label}"; the open one is ${JSON.stringify(dialog?.options)}`,
      );
    }
    await act(async () => {
      dialog.resolve(label === dialog.options.confirmLabel);
      await jest.advanceTimersByTimeAsync(0);
    });
  }

  /** Answers the picker whose pill was pressed last. `text` is "19:00" or "2026-07-10". */
  async answerPicker(text: string) {
    const picker = this.openPicker;
    const value = picker && parsePickerText(picker.mode, text, picker.value);
    if (!picker || !value) {
      throw new Error(`No open picker accepts "${text}"; the open one has mode ${picker?.mode}`);
    }
    this.openPicker = null;
    await act(async () => picker.onChange(value));
  }

  /** Pulls down the refreshable list that was mounted last. */
  async pullToRefresh() {
    const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
    await act(async () => {
      refreshControl?.props.onRefresh();
      await jest.advanceTimersByTimeAsync(0);
    });
  }
}
