import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  // Otherwise the dev server writes a tsconfig.json into each workspace.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Starts the Expo CLI, offline, in `projectDirectory`. It stops when this process exits. */
export function spawnExpo(
  projectDirectory: string,
  expoArguments: string[],
  options: SpawnOptions = {},
): ChildProcess {
  const expo = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: projectDirectory,
    env: EXPO_ENVIRONMENT,
    stdio: 'inherit',
    ...options,
  });
  process.once('exit', () => expo.kill());
  return expo;
}

/** Ends this process, with the same exit code, when `child` exits. */
export function exitWithChild(child: ChildProcess): void {
  child.once('exit', (exitCode) => process.exit(exitCode ?? 1));
}
