import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { REPOSITORY_ROOT } from '../../scripts/repository-root';
import { listLinkedAndroidDirectories, runExpo } from './expo-cli';

const PREBUILD_TIMEOUT_MS = 5 * 60_000;
const IOS_DIRECTORY = 'ios/MusicInstrumentTheory';
const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'scripts/config-plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(['prebuild', '--no-install'], projectDirectory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the iOS project', () => {
  const readInfoPlist = () => plist.parse(readProjectFile(`${IOS_DIRECTORY}/Info.plist`));

  test('asks for the local network and no other permission', () => {
    const usageKeys = Object.keys(readInfoPlist()).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test('lists the Bonjour services with the permission probe first', () => {
    expect(readInfoPlist().NSBonjourServices.slice(0, 3)).toEqual([
      '_theory-probe._tcp',
      '_theory-jam._udp',
      '_apple-midi._udp',
    ]);
  });

  test('declares no background mode', () => {
    expect(readInfoPlist().UIBackgroundModes).toBeUndefined();
  });

  test('is dark', () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe('Dark');
  });

  test.each(['Portrait', 'LandscapeLeft', 'LandscapeRight'])('rotates to %s', (orientation) => {
    expect(readInfoPlist().UISupportedInterfaceOrientations).toContain(
      `UIInterfaceOrientation${orientation}`,
    );
  });

  test('targets iPhone and iPad', () => {
    expect(readProjectFile(`${IOS_DIRECTORY}.xcodeproj/project.pbxproj`)).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });

  test('declares no tracking and no collected data', () => {
    expect(plist.parse(readProjectFile(`${IOS_DIRECTORY}/PrivacyInfo.xcprivacy`))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('builds the audio library without FFmpeg', () => {
    expect(readProjectFile('ios/Podfile')).toContain("ENV['DISABLE_AUDIOAPI_FFMPEG'] = '1'");
  });

  test('turns off the three-finger dev menu', () => {
    expect(readProjectFile(`${IOS_DIRECTORY}/AppDelegate.swift`)).toContain(
      'set(false, forKey: "EXDevMenuTouchGestureEnabled")',
    );
  });
});

describe('the Android project', () => {
  async function readApplication() {
    const manifest = await readAndroidManifestAsync(path.join(projectDirectory, APP_MANIFEST_PATH));
    return getMainApplicationOrThrow(manifest);
  }

  /** Merges the app's and the linked libraries' permissions as Gradle does. */
  async function listPermissions() {
    const manifestPaths = listLinkedAndroidDirectories()
      .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .concat(path.join(projectDirectory, APP_MANIFEST_PATH));
    const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
    const permissions = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const names = new Set(permissions.map(({ $ }) => $['android:name']));
    for (const { $ } of permissions) {
      if ($['tools:node'] === 'remove') names.delete($['android:name']);
    }
    return [...names].map((name) => name.replace('android.permission.', '')).sort();
  }

  test('has network and vibration permissions only', async () => {
    expect(await listPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CHANGE_WIFI_MULTICAST_STATE',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('declares ACCESS_LOCAL_NETWORK exactly when it targets SDK 37 or later', async () => {
    const versionCatalog = readProjectFile('node_modules/react-native/gradle/libs.versions.toml');
    const [, targetSdk] = /^targetSdk = "(\d+)"/m.exec(versionCatalog);

    expect((await listPermissions()).includes('ACCESS_LOCAL_NETWORK')).toBe(
      Number(targetSdk) >= 37,
    );
  });

  test('is left out of cloud backups', async () => {
    expect((await readApplication()).$['android:allowBackup']).toBe('false');
  });

  test('is not mirrored for a right-to-left language', async () => {
    expect((await readApplication()).$['android:supportsRtl']).toBe('false');
  });

  test('declares no foreground service', async () => {
    expect((await readApplication()).service).toBeUndefined();
  });

  test('has a monochrome icon', () => {
    expect(readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      '<monochrome',
    );
  });

  test('builds the audio library without FFmpeg', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('disableAudioapiFFmpeg=true');
  });

  test('turns off the three-finger dev menu', () => {
    expect(
      readProjectFile('android/app/src/main/java/app/musicinstrumenttheory/MainApplication.kt'),
    ).toContain('putBoolean("touchGestureEnabled", false)');
  });
});
