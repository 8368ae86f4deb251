import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import type { NetworkNamespace } from './network-namespace';

const SOURCE_DIRECTORY = path.resolve('modules/udp-socket/cpp');
const DRIVER_PATH = path.resolve('build/udp-socket/socket-driver');

/** Compiles the phone's socket class with AddressSanitizer and UndefinedBehaviorSanitizer. */
export async function buildSocketDriver() {
  await mkdir(path.dirname(DRIVER_PATH), { recursive: true });
  await promisify(execFile)('g++', [
    ...['-std=c++20', '-g', '-pthread', '-Wall', '-Wextra', '-Werror'],
    ...['-fsanitize=address,undefined', '-fno-sanitize-recover=all'],
    ...['-I', SOURCE_DIRECTORY, '-o', DRIVER_PATH],
    path.join(SOURCE_DIRECTORY, 'SocketAddress.cpp'),
    path.join(SOURCE_DIRECTORY, 'UdpSocket.cpp'),
    path.join(__dirname, 'cpp/socket-driver.cpp'),
  ]);
}

export function startSocketDriver(host: NetworkNamespace) {
  const child = host.startProcess(DRIVER_PATH);
  const lines = createInterface(child.stdout)[Symbol.asyncIterator]();
  const sanitizerReport = text(child.stderr);
  const exit = once(child, 'exit');
  return {
    processId: child.pid,
    /** See cpp/socket-driver.cpp for the commands. */
    async runCommand(command: string) {
      child.stdin.write(`${command}\n`);
      const { value, done } = await lines.next();
      if (done) throw new Error(`The driver exited at "${command}": ${await sanitizerReport}`);
      return JSON.parse(value);
    },
    async stopDriver() {
      child.stdin.end();
      const [exitCode] = await exit;
      return { exitCode, sanitizerReport: await sanitizerReport };
    },
  };
}
