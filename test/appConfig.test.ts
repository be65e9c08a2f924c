import createAppConfig from '../app.config';

const MULTICAST_ENTITLEMENT = 'com.apple.developer.networking.multicast';

function createConfigWith(environment: Record<string, string>) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'development', ...environment });
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

it.each<Record<string, string>>([
  { EAS_BUILD_PROFILE: 'production' },
  { EAS_BUILD_PROFILE: 'preview', EXPO_PUBLIC_SERVER_URL: 'http://warmside.example' },
  { NODE_ENV: 'production', EXPO_PUBLIC_SERVER_URL: 'http://warmside.example' },
])('refuses a release build with %j', (environment) => {
  expect(() => createConfigWith(environment)).toThrow('EXPO_PUBLIC_SERVER_URL must be an https:// URL');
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
