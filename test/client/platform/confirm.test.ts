import { confirm } from '@/platform/confirm';
import { Alert } from 'react-native';

jest.mock('react-native', () => ({ Alert: { alert: jest.fn() } }));

function openDialog() {
  const confirmation = confirm({
    title: 'Title',
    message: 'Message',
    confirmLabel: 'Yes',
    cancelLabel: 'No',
  });
  const [, , buttons, options] = (Alert.alert as jest.Mock).mock.lastCall;
  return { confirmation, buttons, options };
}

it.each([
  ['Yes', true],
  ['No', false],
])('resolves the button "%s" with %s', async (label, expected) => {
  const { confirmation, buttons } = openDialog();

  buttons.find(({ text }) => text === label).onPress();

  expect(await confirmation).toBe(expected);
});

it('resolves with false when the Android back button dismisses the dialog', async () => {
  const { confirmation, options } = openDialog();

  options.onDismiss();

  expect(await confirmation).toBe(false);
});
