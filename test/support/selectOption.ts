import { Picker } from '@react-native-picker/picker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Picks `optionLabel` in the PickerRow titled `title`. The native wheel and dialog do not exist under Jest. */
export async function selectOption(user, title, optionLabel) {
  if (Platform.OS === 'ios') {
    await user.press(screen.getByRole('button', { name: new RegExp(`^${title}, `) }));
  }
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => (props.prompt ?? props.accessibilityLabel) === title);
  const index = picker.props.children.findIndex((item) => item.props.label === optionLabel);
  if (index === -1) {
    throw new Error(`Picker "${title}" has no option "${optionLabel}"`);
  }
  await act(async () => picker.props.onValueChange(index, index));
  if (Platform.OS === 'ios') {
    await user.press(screen.getByRole('button', { name: /^(Done|OK|Listo)$/ }));
  }
}
