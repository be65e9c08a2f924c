import { parseSystemName } from '@shared/domain/input/systemName';

it.each([
  'Pentair: 0A-23-F5',
  'pentair:0a-23-f5',
  'PENTAIR 0A 23 F5',
  '0a23f5',
  ' 0A:23:F5 ',
  '0A–23—F5',
  '０Ａ２３Ｆ５',
])('normalises %j', (text) => {
  expect(parseSystemName(text)).toEqual({ isValid: true, value: 'Pentair: 0A-23-F5' });
});

it.each([
  [' ', 'systemNameEmpty'],
  ['Pentair: OA-23-F5', 'systemNameCharacters'],
  ['Pentair: 0A-23', 'systemNameLength'],
  ['0A-23-F5-01', 'systemNameLength'],
  ['0'.repeat(101), 'systemNameLength'],
])('refuses %j with %s', (text, error) => {
  expect(parseSystemName(text)).toEqual({ isValid: false, error });
});
