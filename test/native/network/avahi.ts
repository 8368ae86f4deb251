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

/** avahi-browse writes a byte outside ASCII letters and digits as a backslash and 3 digits. */
function unescapeAvahiText(text: string) {
  const bytes = text.replace(/\\(\d{3})/g, (_match, code) => String.fromCharCode(Number(code)));
  return Buffer.from(bytes, 'latin1').toString();
}

/**
 * Waits until avahi on `host` has resolved a service of `serviceType`. avahi reports only the first
 * address record that it gets, so `address` is predictable only for a host with one address.
 */
export async function resolveService(host: NetworkNamespace, serviceType: string) {
  const resolvedLinePattern = /^=;eth0;IPv4;(.*)\n/m;
  const browser = host.startProcess('avahi-browse', '--parsable', '--resolve', serviceType);
  const [, fields] = resolvedLinePattern.exec(
    await waitForOutput(browser.stdout, resolvedLinePattern),
  );
  const [name, , , , address, port, txt] = unescapeAvahiText(fields).split(';');
  return { name, address, port: Number(port), txt };
}
