import { parseAddress, parsePort } from '@shared/domain/input/address';

it.each([
  '192.168.1.20',
  '  192.168.1.20\n',
  'http://192.168.1.20/',
  'HTTP://192.168.1.20/index.html?tab=1',
  '192,168,1,20',
  '192. 168. 1. 20.',
  '192.168.001.020',
  '１９２．１６８。１．２０',
  '\u200e192.168.1.20\u200b',
])('normalises %j', (text) => {
  expect(parseAddress(text)).toEqual({ isValid: true, value: { host: '192.168.1.20', port: null } });
});

it.each([
  ['192.168.1.20:4200', '192.168.1.20', 4200],
  ['http://RaspberryPi.local:4200/', 'raspberrypi.local', 4200],
  ['pentair-01-23-45', 'pentair-01-23-45', null],
])('splits %j into its host and port', (text, host, port) => {
  expect(parseAddress(text)).toEqual({ isValid: true, value: { host, port } });
});

it.each([
  ['  ', 'addressEmpty'],
  ['http://', 'addressEmpty'],
  ['192.168.1', 'addressOctetCount'],
  ['192.168..20', 'addressOctetCount'],
  ['192.168.1.20.80', 'addressOctetCount'],
  ['192.168.1.256', 'addressOctetRange'],
  ['192.168.l.20', 'addressInvalid'],
  ['192.168.1.2O', 'addressInvalid'],
  ['192.168.1.0/24', 'addressInvalid'],
  ['0.0.0.0', 'addressInvalid'],
  ['255.255.255.255', 'addressInvalid'],
  ['fe80::1', 'addressInvalid'],
  ['owner@pool.local', 'addressInvalid'],
  ['my pool', 'addressInvalid'],
  ['https://192.168.1.20', 'addressHttps'],
  ['192.168.1.20:', 'portInvalid'],
  ['192.168.1.20:70000', 'portInvalid'],
])('refuses %j with %s', (text, error) => {
  expect(parseAddress(text)).toEqual({ isValid: false, error });
});

it('refuses oversized input', () => {
  expect(parseAddress('a.'.repeat(500_000))).toEqual({ isValid: false, error: 'addressTooLong' });
});

it.each(['80', ' 80 ', '080', '８０'])('reads the port %j', (text) => {
  expect(parsePort(text)).toEqual({ isValid: true, value: 80 });
});

it.each(['', '0', '65536', '-1', '8.0', '1e3', '0x50', 'http'])('refuses the port %j', (text) => {
  expect(parsePort(text)).toEqual({ isValid: false, error: 'portInvalid' });
});
