import { mkdirSync, mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getSourceFingerprint } from './source-fingerprint';

let sourceDirectory;
let filePath;

beforeEach(() => {
  sourceDirectory = mkdtempSync(path.join(tmpdir(), 'source-fingerprint-'));
  filePath = path.join(sourceDirectory, 'nested', 'source.ts');
  mkdirSync(path.dirname(filePath));
  writeFileSync(filePath, 'original');
});

afterEach(() => rmSync(sourceDirectory, { recursive: true }));

test('is stable while no file changes', () => {
  expect(getSourceFingerprint([sourceDirectory])).toBe(getSourceFingerprint([sourceDirectory]));
});

test.each([
  ['edited', () => writeFileSync(filePath, 'edited')],
  ['replaced by an older one of the same size', () => utimesSync(filePath, 1, 1)],
  ['added', () => writeFileSync(`${filePath}x`, '')],
  ['renamed', () => renameSync(filePath, `${filePath}x`)],
  ['removed', () => rmSync(filePath)],
])('changes when a file is %s', (_description, changeSource) => {
  const previousFingerprint = getSourceFingerprint([sourceDirectory]);

  changeSource();

  expect(getSourceFingerprint([sourceDirectory])).not.toBe(previousFingerprint);
});
