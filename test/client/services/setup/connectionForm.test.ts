import {
  connectionFormSchema,
  DEFAULT_SETTINGS,
  toFormValues,
  type ConnectionFormValues,
} from '@/services/setup/connectionForm';

function parseForm(values: Partial<ConnectionFormValues>) {
  return connectionFormSchema.safeParse({ ...toFormValues(DEFAULT_SETTINGS), ...values });
}

it.each([' 192.168.1.50 ', 'http://192.168.1.50/', '192,168,1,50', '192.168.001.050', '192.168.1.50:80\n'])(
  'reads the address %j as 192.168.1.50',
  (localHost) => {
    expect(parseForm({ localHost }).data).toMatchObject({ localHost: '192.168.1.50', localPort: 80 });
  },
);

it.each(['0a1b2c', 'pentair 0A 1B 2C', 'PENTAIR: 0A–1B–2C '])(
  'normalises the system name %j',
  (systemName) => {
    expect(parseForm({ systemName }).data?.systemName).toBe('Pentair: 0A-1B-2C');
  },
);

it('prefers a port in the address to the port field', () => {
  expect(parseForm({ localHost: 'pool.local:4200', localPort: 'x' }).data?.localPort).toBe(4200);
});

it('reads an empty port as 80', () => {
  expect(parseForm({ localHost: '192.168.1.50', localPort: ' ' }).data?.localPort).toBe(80);
});

it('keeps the valid fields of a path that the mode hides', () => {
  expect(parseForm({ mode: 'remote', localHost: '192.168.1.50', systemName: '0A1B2C' }).data?.localHost).toBe(
    '192.168.1.50',
  );
});

it('drops an invalid field of a path that the mode hides', () => {
  expect(parseForm({ mode: 'local', localHost: '192.168.1.50', systemName: 'xyz' }).data?.systemName).toBe(
    '',
  );
});

it.each<[Partial<ConnectionFormValues>, string, string]>([
  [{ mode: 'auto' }, 'localHost', 'pathMissing'],
  [{ mode: 'local', systemName: '0A1B2C' }, 'localHost', 'addressEmpty'],
  [{ mode: 'remote', localHost: '192.168.1.50' }, 'systemName', 'systemNameEmpty'],
  [{ localHost: '192.168.1.50', localPort: '65536' }, 'localPort', 'portInvalid'],
  [{ localHost: '192.168.1.50', systemName: '0A1B' }, 'systemName', 'systemNameLength'],
  [{ localHost: 'a'.repeat(100_000) }, 'localHost', 'addressTooLong'],
  [{ systemName: '0A1B2C', password: 'x'.repeat(33) }, 'password', 'passwordTooLong'],
])('reports case %# at its field', (values, name, message) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ path: [name], message }]);
});
