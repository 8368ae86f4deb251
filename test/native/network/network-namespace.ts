import { execFile, spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

export interface NetworkNamespace {
  processId: number;
  /** Put this before a command to run it in the namespace from another launcher. */
  commandPrefix: string[];
  /** Resolves with standard output; rejects with standard error if the exit code is not 0. */
  runCommand: (command: string, ...args: string[]) => Promise<string>;
  /** The process is killed with the namespace. */
  startProcess: (command: string, ...args: string[]) => ChildProcessWithoutNullStreams;
  destroy: () => Promise<void>;
}

const SET_UP_SCRIPT = 'mount -t tmpfs tmpfs /run && ip link set lo up && echo ready && exec cat';

async function killProcess(child: ChildProcessWithoutNullStreams): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill('SIGKILL');
  await once(child, 'exit');
}

/**
 * Creates a network namespace with only loopback, and a private /run. Needs root.
 *
 * It has no name: it lasts while a process is in it, and each of those is killed with this process.
 * So parallel runs cannot collide, and a killed run leaves nothing behind.
 */
export async function createNetworkNamespace(): Promise<NetworkNamespace> {
  const initialProcess = spawn('unshare', ['--net', '--mount', 'sh', '-c', SET_UP_SCRIPT]);
  await new Promise((resolve, reject) => {
    initialProcess.stdout.once('data', resolve);
    initialProcess.stderr.once('data', (text) => reject(new Error(`unshare failed: ${text}`)));
    initialProcess.once('error', reject);
  });
  const children = [initialProcess];
  const nsenterArgs = [
    ...[`--target=${initialProcess.pid}`, '--net', '--mount', `--wdns=${process.cwd()}`],
    ...['setpriv', '--pdeathsig', 'KILL'],
  ];

  return {
    processId: Number(initialProcess.pid),
    commandPrefix: ['nsenter', ...nsenterArgs],
    async runCommand(...command) {
      const result = promisify(execFile)('nsenter', [...nsenterArgs, ...command], {
        maxBuffer: Infinity,
      });
      children.push(result.child as ChildProcessWithoutNullStreams);
      return (await result).stdout;
    },
    startProcess(...command) {
      const child = spawn('nsenter', [...nsenterArgs, ...command]);
      children.push(child);
      return child;
    },
    async destroy() {
      await Promise.all(children.map(killProcess));
    },
  };
}
