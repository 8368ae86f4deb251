import type { ChildProcess } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';
import { exitWithChild, EXPO_ENVIRONMENT, spawnExpo } from '../expo/expo-process';
import { REPOSITORY_ROOT } from '../repository-root';

const POLL_INTERVAL_MS = 200;
/** Metro's own address is another origin, with another database, so it is not shown. */
const HIDDEN_OUTPUT_PATTERN = /^(Waiting on|Skipping \w+ setup|\s*$)/;
/** Without key commands nobody can open React Native DevTools, so this skips its download. */
const HEADLESS_ENVIRONMENT = { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' };

async function waitUntilServing(port: number): Promise<void> {
  const isServing = (): Promise<boolean> =>
    fetch(`http://127.0.0.1:${port}/status`).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isServing())) await delay(POLL_INTERVAL_MS);
}

function printOutput(expo: ChildProcess, label: string): void {
  for (const input of [expo.stdout, expo.stderr]) {
    if (!input) continue;
    createInterface({ input }).on('line', (line) => {
      if (!HIDDEN_OUTPUT_PATTERN.test(line)) console.log(`[${label}] ${line}`);
    });
  }
}

/** Starts the phone's dev server, which owns the terminal for its QR code and key commands. */
export async function startPhoneMetro(port: number): Promise<void> {
  const env = process.stdout.isTTY ? EXPO_ENVIRONMENT : HEADLESS_ENVIRONMENT;
  exitWithChild(spawnExpo(REPOSITORY_ROOT, ['start', '--dev-client', `--port=${port}`], { env }));
  await waitUntilServing(port);
}

/** Starts the dev server of the `desktop` or `dev` workspace on loopback. */
export async function startWorkspaceMetro(workspaceName: string, port: number): Promise<void> {
  const expo = spawnExpo(
    path.join(REPOSITORY_ROOT, workspaceName),
    ['start', '--localhost', `--port=${port}`],
    { env: HEADLESS_ENVIRONMENT, stdio: ['ignore', 'pipe', 'pipe'] },
  );
  exitWithChild(expo);
  printOutput(expo, workspaceName);
  await waitUntilServing(port);
}
