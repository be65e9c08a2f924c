import type { ExpoConfig } from 'expo/config';

const BUNDLE_ID = 'com.warmside.app';
const LANGUAGES = ['en', 'fr', 'es'];
const AZURE = '#0A6FCB';
const LIGHT_AZURE = '#5AB0FF';
const NAVY = '#0A1628';

const LOCAL_NETWORK_USAGE = {
  en: 'Warmside connects to your pool controller’s adapter on your home network.',
  fr: 'Warmside se connecte à l’adaptateur de votre contrôleur de piscine sur votre réseau domestique.',
  es: 'Warmside se conecta al adaptador del controlador de tu piscina en tu red doméstica.',
};

/**
 * The required-reason APIs that React Native, the Expo modules and the watch app call, with Apple's reason codes.
 * `pod install` adds this manifest to the watch target too, so a second one there fails the build.
 */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

/** Sent to the server only for independent watch access: the account's email address and the controller's login. */
const COLLECTED_DATA_TYPES = [
  'NSPrivacyCollectedDataTypeEmailAddress',
  'NSPrivacyCollectedDataTypeOtherDataTypes',
];

/** Declared by the project template or by a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.CHANGE_NETWORK_STATE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // The dependencies of expo-notifications: push messages, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The server receives the remote password, and the stores require a privacy policy. */
const RELEASE_URL_SETTINGS = ['EXPO_PUBLIC_SERVER_URL', 'PRIVACY_POLICY_URL'];

function validateReleaseUrls(environment: NodeJS.ProcessEnv): void {
  const { EAS_BUILD_PROFILE, NODE_ENV } = environment;
  const isRelease = EAS_BUILD_PROFILE ? EAS_BUILD_PROFILE !== 'development' : NODE_ENV === 'production';
  for (const name of RELEASE_URL_SETTINGS) {
    const url = environment[name] ?? '';
    if (isRelease && !/^https:\/\/\S+$/.test(url)) {
      throw new Error(`${name} must be an https:// URL in a release build, but is "${url}"`);
    }
  }
}

export default function createAppConfig(): ExpoConfig {
  validateReleaseUrls(process.env);
  // Apple grants this entitlement on request, and signing fails with it until then.
  const hasMulticastEntitlement = process.env.IOS_MULTICAST_ENTITLEMENT === 'true';
  return {
    name: 'Warmside',
    slug: 'warmside',
    scheme: 'warmside',
    version: '1.1.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    extra: { privacyPolicyUrl: process.env.PRIVACY_POLICY_URL },
    locales: Object.fromEntries(
      Object.entries(LOCAL_NETWORK_USAGE).map(([language, text]) => [
        language,
        { ios: { NSLocalNetworkUsageDescription: text } },
      ]),
    ),
    ios: {
      bundleIdentifier: BUNDLE_ID,
      buildNumber: '1',
      appleTeamId: process.env.APPLE_TEAM_ID,
      supportsTablet: true,
      entitlements: hasMulticastEntitlement ? { 'com.apple.developer.networking.multicast': true } : {},
      infoPlist: {
        NSLocalNetworkUsageDescription: LOCAL_NETWORK_USAGE.en,
        NSBonjourServices: ['_poolcontroller._tcp', '_warmside._tcp'],
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
        NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
          NSPrivacyCollectedDataType: dataType,
          NSPrivacyCollectedDataTypeLinked: true,
          NSPrivacyCollectedDataTypeTracking: false,
          NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
        })),
      },
    },
    android: {
      package: BUNDLE_ID,
      versionCode: 1,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFFFFF' },
      // A restored config would lack its password, which never leaves the device.
      allowBackup: false,
      // Without it Android 12 and later may deliver a reminder late. From Android 14 the user must also grant it.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      './plugins/withoutPushEntitlement',
      ['./plugins/withAndroidAccentColor', { light: AZURE, dark: LIGHT_AZURE }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: AZURE }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-localization', { supportedLocales: LANGUAGES }],
      [
        'expo-build-properties',
        {
          // nodejs-poolController serves plain HTTP at an address that is unknown at build time.
          android: { usesCleartextTraffic: true },
          // An app that is built with Xcode 27 crashes at launch without a scene manifest.
          ios: { enableSceneSupport: true },
        },
      ],
      './plugins/withReactHostAtLaunch',
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 120,
          backgroundColor: AZURE,
          dark: { backgroundColor: NAVY },
        },
      ],
      '@react-native-community/datetimepicker',
      '@bacons/apple-targets',
      ['./plugins/withWatchLanguages', { languages: LANGUAGES }],
    ],
  };
}
