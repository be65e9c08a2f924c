/** The identity and remote login of the simulated adapter. */
export const TEST_LOGIN = {
  macAddress: '00-C0-33-01-23-45',
  systemName: 'Pentair: 01-23-45',
  password: 'warmside',
};
