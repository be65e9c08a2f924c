import { ExactAlarmRow } from '@/screens/Reminders/ExactAlarmRow';
import { createI18n } from '@/lib/i18n';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Linking, Platform } from 'react-native';

function renderRow(os: 'ios' | 'android', version: number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  render(
    <I18nextProvider i18n={createI18n()}>
      <ExactAlarmRow />
    </I18nextProvider>,
  );
}

afterEach(() => jest.restoreAllMocks());

it('opens the exact alarm settings on Android 14', () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  renderRow('android', 34);

  fireEvent.press(screen.getByRole('button', { name: /^On-time notifications/ }));

  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

it.each([
  ['android', 33],
  ['ios', 34],
] as const)('is absent on %s %i', (os, version) => {
  renderRow(os, version);

  expect(screen.queryByRole('button')).toBeNull();
});
