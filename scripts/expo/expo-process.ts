import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';

/** Keeps the Expo CLI from contacting Expo's servers and from advertising itself over mDNS. */
const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
};

/** Starts the Expo CLI for the project in `projectDirectory`. */
export function spawnExpo(
  projectDirectory: string,
  expoArguments: string[],
  stdio: StdioOptions = 'inherit',
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio,
  });
}
