import { advanceTimers, startServices } from '../../../support/startServices';
import { getConnectionSummary, prepareFaults } from './connectionState';

afterEach(() => jest.restoreAllMocks());

describe('an unreadable keychain', () => {
  function startWithUnreadableKeychain(...faults) {
    return startServices({
      prepareEnvironment: ({ simulator, platform }) => {
        platform.secureStorage.failsReads = true;
        prepareFaults(...faults)({ simulator });
      },
    });
  }

  it('does not prevent a local connection', async () => {
    const { services } = await startWithUnreadableKeychain();

    expect(getConnectionSummary(services)).toBe('local');
  });

  it('sends no remote login', async () => {
    const { simulator } = await startWithUnreadableKeychain('localUnreachable');

    await advanceTimers(10_000);

    expect(simulator.log.logins).toEqual([]);
  });

  it('does not report a local rejection as passwordRejected', async () => {
    const { services } = await startWithUnreadableKeychain('localPasswordRequired');

    expect(getConnectionSummary(services)).toBe('offline');
  });

  it('connects with the saved password once it is readable', async () => {
    const { services, platform } = await startWithUnreadableKeychain('localPasswordRequired');

    platform.secureStorage.failsReads = false;
    await advanceTimers(5_000);

    expect(getConnectionSummary(services)).toBe('local');
  });
});

it('connects when the network type cannot be read', async () => {
  const { services } = await startServices({
    prepareEnvironment: ({ platform }) =>
      void jest.spyOn(platform.network, 'getType').mockRejectedValue(new Error('getType failed')),
  });

  expect(getConnectionSummary(services)).toBe('local');
});

it("reports the remote error on cellular with React Native's Promise.any, which lists errors as they occur", async () => {
  jest.spyOn(Promise, 'any').mockImplementation(
    (promises: Promise<unknown>[]) =>
      new Promise((resolve, reject) => {
        const errors = [];
        const collectError = (error) => errors.push(error) === promises.length && reject({ errors });
        promises.forEach((promise) => promise.then(resolve, collectError));
      }),
  );
  const { services } = await startServices({
    device: { networkType: 'cellular' },
    prepareEnvironment: prepareFaults('localUnreachable', 'remoteNotConfigured'),
  });

  await advanceTimers(3_000);

  expect(getConnectionSummary(services)).toBe('remoteNotConfigured');
});
