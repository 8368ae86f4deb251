import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../../scripts/repository-root';
import { runExpo } from './expo-cli';

const EXPORT_TIMEOUT_MS = 15 * 60_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const outputDirectory = path.join(REPOSITORY_ROOT, 'build/phone-export');

function readOutput(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath));
}

function getMetadata(platform) {
  return JSON.parse(readOutput('metadata.json')).fileMetadata[platform];
}

function listBundledSources(platform) {
  return JSON.parse(readOutput(`${getMetadata(platform).bundle}.map`)).sources;
}

beforeAll(() => {
  mkdirSync(outputDirectory, { recursive: true });
  const platformArguments = ['--platform=ios', '--platform=android'];
  runExpo(['export', ...platformArguments, '--source-maps', `--output-dir=${outputDirectory}`]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s export', (platform) => {
  test('is Hermes bytecode', () => {
    expect(readOutput(getMetadata(platform).bundle).toString('hex', 0, 8)).toBe(
      HERMES_MAGIC_NUMBER,
    );
  });

  test('includes the sound bank', () => {
    expect(getMetadata(platform).assets.map(({ ext }) => ext)).toContain('bin');
  });

  test('starts from the phone entry', () => {
    expect(listBundledSources(platform)).toContain('/src/entry/phone.tsx');
  });

  test('includes no test, simulation or desktop code', () => {
    const foreignSourcePattern = /^\/(test|dev|desktop)\/|\.test\.tsx?$|\/react-native-web\//;

    expect(listBundledSources(platform).filter((name) => foreignSourcePattern.test(name))).toEqual(
      [],
    );
  });
});
