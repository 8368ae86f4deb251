import { once } from 'node:events';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { spawnExpo } from '../../scripts/expo/expo-process';
import { REPOSITORY_ROOT } from '../../scripts/repository-root';
import { CommandError } from '../../scripts/run-command';
import { getSourceFingerprint } from './source-fingerprint';

const DESKTOP_DIRECTORY = path.join(REPOSITORY_ROOT, 'desktop');
export const BUILD_DIRECTORY = path.join(DESKTOP_DIRECTORY, 'build');
const FINGERPRINT_PATH = path.join(BUILD_DIRECTORY, '.source-fingerprint');

const SOURCE_PATHS = [
  'assets',
  'babel.config.js',
  'desktop/app.json',
  'desktop/bridge',
  'desktop/metro.config.js',
  'desktop/public',
  'desktop/window',
  'generated',
  'package-lock.json',
  'patches',
  'scripts/metro',
  'src',
].map((sourcePath) => path.join(REPOSITORY_ROOT, sourcePath));

/** Exports the window's bundle to `BUILD_DIRECTORY` unless it was built from the current sources. */
export async function buildIfOutdated(): Promise<void> {
  const fingerprint = getSourceFingerprint(SOURCE_PATHS);
  if (existsSync(FINGERPRINT_PATH) && readFileSync(FINGERPRINT_PATH, 'utf8') === fingerprint)
    return;

  console.log('Building the desktop app. The first build takes about a minute.');
  rmSync(FINGERPRINT_PATH, { force: true });
  const expo = spawnExpo(DESKTOP_DIRECTORY, ['export', '--platform=web', '--output-dir=build']);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new CommandError('The desktop app did not build. The cause is above.');
  writeFileSync(FINGERPRINT_PATH, fingerprint);
}
