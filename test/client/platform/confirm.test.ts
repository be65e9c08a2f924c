import { confirm } from '@/platform/confirm';
import { Alert } from 'react-native';

jest.mock('react-native', () => ({ Alert: { alert: jest.fn() } }));

function openDialog() {
  const answer = confirm({ title: 'Title', message: 'Message', confirmLabel: 'Yes', cancelLabel: 'No' });
  const [, , buttons, options] = (Alert.alert as jest.Mock).mock.lastCall;
  return { answer, buttons, options };
}

it.each([
  ['Yes', true],
  ['No', false],
])('resolves the button "%s" with %s', async (label, expected) => {
  const { answer, buttons } = openDialog();

  buttons.find(({ text }) => text === label).onPress();

  expect(await answer).toBe(expected);
});

it('resolves with false when the Android back button dismisses the dialog', async () => {
  const { answer, options } = openDialog();

  options.onDismiss();

  expect(await answer).toBe(false);
});
