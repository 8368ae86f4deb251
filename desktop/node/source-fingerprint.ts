import { createHash } from 'node:crypto';
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

function listFiles(sourcePath: string): string[] {
  if (!existsSync(sourcePath)) return [];
  if (!statSync(sourcePath).isDirectory()) return [sourcePath];
  return readdirSync(sourcePath).flatMap((name) => listFiles(path.join(sourcePath, name)));
}

/** Returns a hash that changes when a file under `sourcePaths` is added, removed or modified. */
export function getSourceFingerprint(sourcePaths: string[]): string {
  const hash = createHash('sha256');
  for (const filePath of sourcePaths.flatMap(listFiles).sort()) {
    const { size, mtimeMs } = statSync(filePath);
    hash.update(`${filePath}\0${size}\0${mtimeMs}\0`);
  }
  return hash.digest('hex');
}
