import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { connectWindow } from '../../contracts/bridge-fixture';
import type { NetworkNamespace } from './network-namespace';
import { waitForOutput } from './wait-for-output';

/**
 * Starts the desktop's Node platform in `host`, and returns it as a `NetworkPlatform` that this
 * process can call. The bridge runs over a Unix socket, which crosses network namespaces.
 */
export async function startRemotePlatform(host: NetworkNamespace) {
  const directory = mkdtempSync(path.join(tmpdir(), 'bridge-'));
  const socketPath = path.join(directory, 'socket');
  const scriptPath = path.join(__dirname, 'bridge-process.ts');
  const child = host.startProcess(process.execPath, '--import', 'tsx', scriptPath, socketPath);
  child.stderr.pipe(process.stderr);
  child.once('exit', () => rmSync(directory, { recursive: true }));
  await waitForOutput(child.stdout, /listening/);
  return { child, network: connectWindow(`ws+unix:${socketPath}`).network };
}
