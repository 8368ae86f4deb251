import path from 'node:path';
import type { NetworkNamespace } from './network-namespace';
import { waitForOutput } from './wait-for-output';

/**
 * Starts D-Bus and avahi-daemon on `host`, in its private /run. Afterwards `avahi-browse` and
 * `avahi-publish` work through the host's `runCommand` and `startProcess`.
 */
export async function startAvahi(host: NetworkNamespace): Promise<void> {
  await host.runCommand('mkdir', '/run/dbus');
  const dbus = host.startProcess(
    'dbus-daemon',
    `--config-file=${path.join(__dirname, 'dbus.conf')}`,
    '--print-address',
  );
  await waitForOutput(dbus.stdout, /unix:/);
  const avahi = host.startProcess(
    'avahi-daemon',
    `--file=${path.join(__dirname, 'avahi-daemon.conf')}`,
    '--no-drop-root',
    '--no-chroot',
    '--no-rlimits',
  );
  await waitForOutput(avahi.stderr, /Server startup complete/);
}
