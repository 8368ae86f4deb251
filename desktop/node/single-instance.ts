import { once } from 'node:events';
import type { Server } from 'node:http';
import { CommandError } from '../../scripts/run-command';
import { LOOPBACK_ADDRESS } from './desktop-address';

/** A running instance answers `INSTANCE_PATH` with `INSTANCE_NAME`, even while it builds. */
export const INSTANCE_PATH = '/instance';
export const INSTANCE_NAME = 'music-instrument-theory';

const PROBE_TIMEOUT_MS = 2000;

function isInstanceRunning(url: string): Promise<boolean> {
  return fetch(url + INSTANCE_PATH, {
    redirect: 'error',
    signal: AbortSignal.timeout(PROBE_TIMEOUT_MS),
  })
    .then((response) => response.text())
    .then(
      (text) => text === INSTANCE_NAME,
      () => false,
    );
}

/** Binds `port` on loopback. Holding the port is the lock that allows one instance only. */
export async function listenAsOnlyInstance(server: Server, port: number): Promise<void> {
  try {
    await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    const url = `http://${LOOPBACK_ADDRESS}:${port}`;
    throw new CommandError(
      (await isInstanceRunning(url))
        ? `Music Instrument Theory is already running at ${url}. Switch to its window, or stop it and try again.`
        : `Another program is using port ${port}. Quit it and try again: your recordings are stored for this port, so the app cannot use another.`,
    );
  }
}
