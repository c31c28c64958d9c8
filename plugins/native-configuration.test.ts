import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { listAndroidLibraryDirectories, prebuildProject } from './prebuild-project';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

/** Gradle downloads Media3, so its manifests are not installed. These are those of 1.9.0. */
const MEDIA3_VERSION = '1.9.0';
const MEDIA3_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'WAKE_LOCK'];

let projectDirectory: string;
let libraryDirectories: string[];

beforeAll(() => {
  projectDirectory = prebuildProject();
  libraryDirectories = listAndroidLibraryDirectories();
}, 180_000);

afterAll(() => {
  rmSync(projectDirectory, { recursive: true });
});

function readProjectFile(relativePath: string) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readManifest(gradleDirectory: string, sourceSet: string) {
  const manifestPath = path.join(gradleDirectory, 'src', sourceSet, 'AndroidManifest.xml');
  return existsSync(manifestPath)
    ? XML.readXMLAsync({ path: manifestPath }).then((xml) => xml as AndroidManifest)
    : null;
}

async function readMainManifest() {
  return (await readManifest(path.join(projectDirectory, 'android/app'), 'main'))!;
}

/** Applies the manifest merger's rule: from the lowest priority up, each entry adds or removes. */
async function mergePermissions(buildType: 'debug' | 'release') {
  const permissions = new Set(MEDIA3_PERMISSIONS);
  const directories = [...libraryDirectories, path.join(projectDirectory, 'android/app')];
  const manifests = await Promise.all(
    directories.flatMap((directory) => [
      readManifest(directory, 'main'),
      readManifest(directory, buildType),
    ]),
  );
  for (const { $ } of manifests.flatMap((xml) => xml?.manifest['uses-permission'] ?? [])) {
    const name = $['android:name'].replace('android.permission.', '');
    if ($['tools:node'] === 'remove') permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions].sort();
}

function readInfoPlist() {
  return plist.parse(readProjectFile('ios/Lorito/Info.plist'));
}

describe('Android', () => {
  it('asks only for the audio permissions in a release build', async () => {
    expect(await mergePermissions('release')).toEqual(['MODIFY_AUDIO_SETTINGS', 'RECORD_AUDIO']);
  });

  it('keeps INTERNET in a debug build', async () => {
    expect(await mergePermissions('debug')).toContain('INTERNET');
  });

  it('uses the Media3 version whose permissions are listed here', () => {
    expect(readProjectFile('node_modules/expo-audio/android/build.gradle')).toContain(
      `androidxMedia3Version = "${MEDIA3_VERSION}"`,
    );
  });

  it('declares no background service', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readMainManifest());
    expect(application.service).toBeUndefined();
  });

  it('enables Auto Backup', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readMainManifest());
    expect(application.$['android:allowBackup']).toBe('true');
  });

  it('has no backup rules, so the files and database directories are included', async () => {
    const directories = [...libraryDirectories, path.join(projectDirectory, 'android/app')];
    const manifests = await Promise.all(
      directories.map((directory) => readManifest(directory, 'main')),
    );
    expect(JSON.stringify(manifests)).not.toMatch(/fullBackupContent|dataExtractionRules/);
  });

  it('declares English and Spanish', () => {
    const localeConfig = readProjectFile('android/app/src/main/res/xml/locales_config.xml');
    expect(localeConfig.match(/(?<=android:name=")[^"]+/g)).toEqual(['en', 'es']);
  });

  it('starts in portrait', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readMainManifest());
    expect(activity.$['android:screenOrientation']).toBe('portrait');
  });

  it('unlocks the orientation on a tablet', () => {
    expect(readProjectFile('android/app/src/main/java/app/lorito/cards/MainActivity.kt')).toMatch(
      /smallestScreenWidthDp >= 600\) \{\s+requestedOrientation = \S+_FULL_USER/,
    );
  });

  it('stays light in dark mode', () => {
    expect(readProjectFile('android/app/src/main/res/values/strings.xml')).toMatch(
      /user_interface_style[^>]*>light</,
    );
  });
});

describe('iOS', () => {
  it('has no background mode', () => {
    expect(readInfoPlist()).not.toHaveProperty('UIBackgroundModes');
  });

  it('describes only the microphone and the photo library', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));
    expect(keys).toEqual(['NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  it.each(['NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'uses the English %s as the fallback',
    (key) => {
      expect(readProjectFile('ios/Lorito/Supporting/en.lproj/InfoPlist.strings')).toContain(
        `${key} = "${readInfoPlist()[key]}";`,
      );
    },
  );

  it.each([
    ['en', 'microphone'],
    ['es', 'micrófono'],
  ])('has the microphone text in "%s"', (language, word) => {
    expect(readProjectFile(`ios/Lorito/Supporting/${language}.lproj/InfoPlist.strings`)).toMatch(
      new RegExp(`^NSMicrophoneUsageDescription = ".*${word}`, 'm'),
    );
  });

  it('includes AsyncStorage in backups', () => {
    expect(readInfoPlist().RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('declares English and Spanish', () => {
    expect(readInfoPlist().CFBundleLocalizations).toEqual(['en', 'es']);
  });

  it('keeps an iPhone in portrait', () => {
    expect(readInfoPlist().UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  it('lets an iPad take all four orientations', () => {
    expect(readInfoPlist()['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  it('stays light in dark mode', () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe('Light');
  });
});
