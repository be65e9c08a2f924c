import createAppConfig from '../app.config';

const MULTICAST_ENTITLEMENT = 'com.apple.developer.networking.multicast';
const RELEASE_URLS = {
  EXPO_PUBLIC_SERVER_URL: 'https://warmside.example',
  PRIVACY_POLICY_URL: 'https://warmside.example/privacy',
};

function createConfigWith(environment: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'development', ...environment });
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

describe.each(Object.keys(RELEASE_URLS))('%s', (name) => {
  it.each([
    [{ EAS_BUILD_PROFILE: 'production' }, ''],
    [{ EAS_BUILD_PROFILE: 'production' }, 'https://'],
    [{ EAS_BUILD_PROFILE: 'preview' }, 'http://warmside.example'],
    [{ NODE_ENV: 'production' }, 'http://warmside.example'],
  ])('refuses the release build %j with "%s"', (profile, url) => {
    expect(() => createConfigWith({ ...profile, ...RELEASE_URLS, [name]: url })).toThrow(
      `${name} must be an https:// URL`,
    );
  });
});

it('accepts a release build with both URLs', () => {
  expect(() => createConfigWith({ EAS_BUILD_PROFILE: 'production', ...RELEASE_URLS })).not.toThrow();
});

it('hands the privacy policy URL to the app', () => {
  expect(createConfigWith(RELEASE_URLS).extra).toEqual({ privacyPolicyUrl: RELEASE_URLS.PRIVACY_POLICY_URL });
});

it('allows a development build to use plain HTTP', () => {
  expect(() => createConfigWith({ EXPO_PUBLIC_SERVER_URL: 'http://warmside.example' })).not.toThrow();
});

it('requests the multicast entitlement only when asked to', () => {
  expect(createConfigWith({}).ios?.entitlements).toEqual({});
  expect(createConfigWith({ IOS_MULTICAST_ENTITLEMENT: 'true' }).ios?.entitlements).toEqual({
    [MULTICAST_ENTITLEMENT]: true,
  });
});
