import { DateTimePicker } from '@/platform/DateTimePicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

/** Both platforms' pickers answer with the date 2027-03-14 02:30, which does not exist in New York. */
jest.mock('@react-native-community/datetimepicker', () => {
  const { Pressable } = jest.requireActual('react-native');
  const open = ({ onValueChange }: { onValueChange(event: object, date: Date): void }) =>
    onValueChange({}, new Date('2027-03-14T02:30:00Z'));
  const SystemPicker = (props: Parameters<typeof open>[0]) => (
    <Pressable role="button" onPress={() => open(props)} />
  );
  return { __esModule: true, default: SystemPicker, DateTimePickerAndroid: { open } };
});
jest.mock('@/hooks/useFormatters', () => ({
  useFormatters: () => ({ formatWallClockTime: () => '6:42 PM', formatWallClockDate: () => 'Jul 10, 2026' }),
}));

const VALUE = { year: 2026, month: 7, day: 10, hour: 18, minute: 42, second: 5 };

it.each([
  ['date', { year: 2027, month: 3, day: 14 }],
  ['time', { hour: 2, minute: 30 }],
] as const)('changes only the fields of the mode %s', (mode, changedFields) => {
  const onChange = jest.fn();
  render(<DateTimePicker mode={mode} value={VALUE} label="Start" onChange={onChange} />);

  fireEvent.press(screen.getByRole('button'));

  expect(onChange).toHaveBeenCalledWith({ ...VALUE, ...changedFields });
});
