import { execFileSync } from 'node:child_process';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../scripts/expo/expo-process';
import { REPOSITORY_ROOT } from '../../scripts/repository-root';

function runNodeScript(scriptPath, scriptArguments, workingDirectory) {
  return execFileSync(process.execPath, [scriptPath, ...scriptArguments], {
    cwd: workingDirectory,
    // With Jest's NODE_ENV of "test", Babel would not compile as it does for a release.
    env: { ...EXPO_ENVIRONMENT, NODE_ENV: undefined },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Returns the command's output, and throws if it fails. */
export function runExpo(expoArguments, projectDirectory = REPOSITORY_ROOT) {
  return runNodeScript(EXPO_CLI_PATH, expoArguments, projectDirectory);
}

function runAutolinking(command, platform) {
  const scriptPath = require.resolve('expo/bin/autolinking');
  const scriptArguments = [command, '--platform', platform, '--json'];
  return JSON.parse(runNodeScript(scriptPath, scriptArguments, REPOSITORY_ROOT));
}

/** Returns the names of the Expo modules and React Native libraries that a build links. */
export function listLinkedPackageNames(platform) {
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking('react-native-config', platform);
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

export function listLinkedAndroidDirectories() {
  const { modules } = runAutolinking('resolve', 'android');
  const { dependencies } = runAutolinking('react-native-config', 'android');
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}
