import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CONFIGURATION_PATHS = ['app.json', 'package.json', 'assets/app', 'locales', 'plugins'];

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

/** Generates both native projects in a temporary directory, which the caller deletes. */
export function prebuildProject(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'lorito-prebuild-'));
  for (const source of CONFIGURATION_PATHS) {
    cpSync(source, path.join(directory, source), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'), 'junction');
  runExpoScript('cli', ['prebuild', directory, '--no-install']);
  return directory;
}

/** Returns the Gradle project directory of React Native and of each autolinked library. */
export function listAndroidLibraryDirectories(): string[] {
  const runAutolinking = (command: string): unknown =>
    JSON.parse(runExpoScript('autolinking', [command, '--platform', 'android', '--json']));
  const { modules } = runAutolinking('resolve') as ExpoModules;
  const config = runAutolinking('react-native-config') as ReactNativeConfig;
  return [
    path.join(config.reactNativePath, 'ReactAndroid'),
    ...modules.flatMap((module) => module.projects.map((project) => project.sourceDir)),
    ...Object.values(config.dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

function runExpoScript(name: 'cli' | 'autolinking', args: string[]): string {
  return execFileSync(process.execPath, [path.join('node_modules/expo/bin', name), ...args], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
