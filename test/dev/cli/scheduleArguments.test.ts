import { parseDays, parseMinuteOfDay } from '../../../dev/cli/scheduleArguments';

it.each([
  ['Fri,Sat', 'Fri Sat'],
  [' saturday, FRI ', 'Fri Sat'],
  ['Fridays and Saturdays', 'Fri Sat'],
  ['tu/thurs.', 'Tue Thu'],
  ['Mon - Wed', 'Mon Tue Wed'],
  ['Sat–Mon', 'Mon Sat Sun'],
  ['weekends,fri,fri', 'Fri Sat Sun'],
  ['every day', 'Mon Tue Wed Thu Fri Sat Sun'],
])('reads DAYS "%s" as %s', (text, expected) => {
  expect(parseDays(text).join(' ')).toBe(expected);
});

it.each(['', ',', 'Funday', 's', 'Mon-', '5', 'constructor'])('refuses DAYS "%s"', (text) => {
  expect(() => parseDays(text)).toThrow(/^DAYS /);
});

it.each([
  ['19:00', 1140],
  ['7:05', 425],
  ['19h30', 1170],
  ['19h', 1140],
  ['19.30', 1170],
  ['0730', 450],
  ['730', 450],
  ['7pm', 1140],
  ['7:30 P.M.', 1170],
  ['12am', 0],
  ['12:15pm', 735],
  ['24:00', 0],
  ['Noon', 720],
])('reads the time "%s" as minute %i', (text, expected) => {
  expect(parseMinuteOfDay('START', text)).toBe(expected);
});

it.each(['', '25:00', '24:30', '19:60', '7:5', '13pm', '0am', '-1', 'soon'])(
  'refuses the time "%s"',
  (text) => {
    expect(() => parseMinuteOfDay('START', text)).toThrow(/^START must be a time of day/);
  },
);
