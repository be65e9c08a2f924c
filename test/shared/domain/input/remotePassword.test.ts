import { parseRemotePassword } from '@shared/domain/input/remotePassword';

it.each(['', '0042', ' spaces ', 'été', 'a'.repeat(32)])('keeps %j unchanged', (password) => {
  expect(parseRemotePassword(password)).toEqual({ isValid: true, value: password });
});

it('composes a letter and its combining accent', () => {
  expect(parseRemotePassword('n\u0303')).toEqual({ isValid: true, value: 'ñ' });
});

it.each([
  ['a'.repeat(33), 'passwordTooLong'],
  ['it’s', 'passwordCharacters'],
  ['🏊', 'passwordCharacters'],
])('refuses %j with %s', (password, error) => {
  expect(parseRemotePassword(password)).toEqual({ isValid: false, error });
});
