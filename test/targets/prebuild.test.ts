import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const PREBUILD_TIMEOUT_MS = 180_000;
const LANGUAGES = ['en', 'fr', 'es'];

let directory;
let project;

function readGeneratedFile(file) {
  return readFileSync(path.join(directory, file), 'utf8');
}

function readInfoPlist() {
  return plist.parse(readGeneratedFile('ios/Warmside/Info.plist'));
}

function findTarget(name) {
  return project.rootObject.props.targets.find((target) => target.props.name === name);
}

function getReleaseSettings(targetName) {
  const { buildConfigurations } = findTarget(targetName).props.buildConfigurationList.props;
  return buildConfigurations.find(({ props }) => props.name === 'Release').props.buildSettings;
}

beforeAll(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'warmside-prebuild-'));
  for (const entry of ['package.json', 'app.config.ts', 'assets', 'modules', 'plugins', 'targets/watch']) {
    cpSync(path.join(ROOT_DIRECTORY, entry), path.join(directory, entry), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--platform', 'ios', '--no-install'],
    {
      cwd: directory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
      stdio: 'pipe',
      timeout: PREBUILD_TIMEOUT_MS,
    },
  );
  project = XcodeProject.open(path.join(directory, 'ios/Warmside.xcodeproj/project.pbxproj'));
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(directory, { recursive: true }));

describe('the generated Xcode project', () => {
  it('embeds the watch app in the phone app', () => {
    const phase = findTarget('Warmside').props.buildPhases.find(
      ({ props }) => props.name === 'Embed Watch Content',
    );

    expect(phase.props.files.map(({ props }) => props.fileRef.props.path)).toEqual(['WarmsideWatch.app']);
  });

  it('builds the watch app for watchOS 10 under the name Warmside', () => {
    const settings = getReleaseSettings('WarmsideWatch');

    expect(settings).toMatchObject({ SDKROOT: 'watchos', INFOPLIST_KEY_CFBundleDisplayName: 'Warmside' });
    expect(Number(settings.WATCHOS_DEPLOYMENT_TARGET)).toBe(10);
  });

  it('pairs the bundle identifiers', () => {
    expect(getReleaseSettings('Warmside').PRODUCT_BUNDLE_IDENTIFIER).toBe('com.warmside.app');
    expect(getReleaseSettings('WarmsideWatch')).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: 'com.warmside.app.watchkitapp',
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'com.warmside.app',
    });
  });

  it('gives both apps the same version and build number', () => {
    const phoneInfo = readInfoPlist();
    const { MARKETING_VERSION, CURRENT_PROJECT_VERSION } = getReleaseSettings('WarmsideWatch');

    expect(`${MARKETING_VERSION}`).toBe(phoneInfo.CFBundleShortVersionString);
    expect(`${CURRENT_PROJECT_VERSION}`).toBe(phoneInfo.CFBundleVersion);
  });

  it('generates the icon of the watch app', () => {
    const iconDirectory = 'targets/watch/Assets.xcassets/AppIcon.appiconset';
    const [{ filename }] = JSON.parse(readGeneratedFile(`${iconDirectory}/Contents.json`)).images;

    expect(existsSync(path.join(directory, iconDirectory, filename))).toBe(true);
  });

  it("leaves the watch's privacy manifest to pod install, which adds the phone's", () => {
    const watchFiles = readdirSync(path.join(directory, 'targets/watch'), { recursive: true });

    expect(watchFiles.filter((file) => file.endsWith('.xcprivacy'))).toEqual([]);
  });

  it("declares the watch's use of UserDefaults in the phone's privacy manifest", () => {
    const manifest = plist.parse(readGeneratedFile('ios/Warmside/PrivacyInfo.xcprivacy'));

    expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
    });
  });

  it('adopts the scene life cycle', () => {
    const { UISceneConfigurations } = readInfoPlist().UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  it('starts the React host in didFinishLaunching, and leaves the window to the scene', () => {
    const appDelegate = readGeneratedFile('ios/Warmside/AppDelegate.swift');
    const [launchBody] = /reactNativeFactory = factory.*?return super/s.exec(appDelegate);

    expect(launchBody).toContain('factory.rootViewFactory.initializeReactHost(');
    expect(launchBody).not.toContain('startReactNative');
  });

  it('starts the host without the default developer menu, which is nil in a release build', () => {
    expect(readGeneratedFile('ios/Warmside/AppDelegate.swift')).toContain(
      'devMenuConfiguration: RCTDevMenuConfiguration())',
    );
  });

  it("declares a service type for the permission probe beside the adapters' type", () => {
    expect(readInfoPlist().NSBonjourServices).toEqual(
      expect.arrayContaining(['_poolcontroller._tcp', '_warmside._tcp']),
    );
  });

  it('links the module that lists the LAN addresses', () => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'apple', '--json'],
      { cwd: directory, encoding: 'utf8' },
    );
    const podNames = JSON.parse(output).modules.flatMap(({ pods }) => pods.map(({ podName }) => podName));

    expect(podNames).toContain('LanAddresses');
  });

  it('lists the three languages', () => {
    expect(project.rootObject.props.knownRegions).toEqual(expect.arrayContaining(LANGUAGES));
  });

  it('explains the local network permission in each language', () => {
    const texts = LANGUAGES.map((language) => {
      const strings = readGeneratedFile(`ios/Warmside/Supporting/${language}.lproj/InfoPlist.strings`);
      return /NSLocalNetworkUsageDescription"? = "(Warmside .+)";/.exec(strings)[1];
    });

    expect(new Set(texts).size).toBe(LANGUAGES.length);
  });

  it('asks for no other permission', () => {
    const keys = Object.keys(readInfoPlist());

    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
  });
});
