import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { GraphCommand } from '../../fakes/recording-audio-graph';

export const SAMPLE_RATE = 48_000;
/** Compiling the core, or rendering every program, takes minutes on a busy machine. */
export const PHONE_CORE_TIMEOUT_MS = 15 * 60_000;

const BUILD_DIRECTORY = path.resolve(__dirname, '../../../build/audio-replay');

export interface Stereo {
  left: Float32Array;
  right: Float32Array;
}

export interface Rendering extends Stereo {
  renderCpuSeconds: number;
  /** The nodes that the core still holds once every handle has had its last use. */
  liveNodeCount: number;
  droppedCommandCount: number;
  /** The bytes allocated at each `measureHeap` command, apart from cached samples. */
  heapByteCounts: number[];
}

/** Compiles the trace player. With nothing changed, this takes under a second. */
export function buildPhoneCore() {
  execFileSync('cmake', ['-S', path.join(__dirname, 'replay'), '-B', BUILD_DIRECTORY]);
  execFileSync('cmake', ['--build', BUILD_DIRECTORY, '--parallel', '2'], { stdio: 'pipe' });
}

export function runInTemporaryDirectory<Result>(run: (directory: string) => Result): Result {
  const directory = mkdtempSync(path.join(tmpdir(), 'audio-check-'));
  try {
    return run(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Reads interleaved float32 frames. */
export function readStereoFile(filePath: string): Stereo {
  const frames = new Float32Array(new Uint8Array(readFileSync(filePath)).buffer);
  const left = new Float32Array(frames.length / 2);
  const right = new Float32Array(frames.length / 2);
  for (let index = 0; index < left.length; index++) {
    left[index] = frames[2 * index] ?? 0;
    right[index] = frames[2 * index + 1] ?? 0;
  }
  return { left, right };
}

function getUsedIds({ name, targetId, values }: GraphCommand) {
  const ids = ['connect', 'disconnect', 'setBuffer'].includes(name)
    ? [targetId, String(values[0])]
    : [targetId];
  return ids.map((id) => id.replace(/\..*/, ''));
}

/** Releases each handle after its last use, which is the earliest that JavaScript could. */
function formatTrace(commands: GraphCommand[]) {
  const lastUseIndexes = new Map<string, number>();
  commands.forEach((command, index) =>
    getUsedIds(command).forEach((id) => lastUseIndexes.set(id, index)),
  );

  let frameOffset = 0;
  const lines = commands.flatMap((command, index) => {
    const { name, targetId, frames } = command;
    const values = frames ? [frameOffset, frames.length] : command.values;
    frameOffset += frames?.length ?? 0;
    const releasedIds = getUsedIds(command).filter((id) => lastUseIndexes.get(id) === index);
    return [[name, targetId, ...values].join(' '), ...releasedIds.map((id) => `release ${id}`)];
  });
  return lines.join('\n');
}

/** Plays `commands` on react-native-audio-api's C++ core. */
export function renderOnPhoneCore(commands: GraphCommand[]): Rendering {
  return runInTemporaryDirectory((directory) => {
    const tracePath = path.join(directory, 'trace.txt');
    const framesPath = path.join(directory, 'frames.f32');
    const outputPath = path.join(directory, 'output.f32');
    writeFileSync(tracePath, formatTrace(commands));
    const chunks = commands.flatMap(({ frames }) => (frames ? [Buffer.from(frames.buffer)] : []));
    writeFileSync(framesPath, Buffer.concat(chunks));

    const statistics = execFileSync(
      path.join(BUILD_DIRECTORY, 'replay-audio-trace'),
      [String(SAMPLE_RATE), tracePath, framesPath, outputPath],
      // The core busy-waits on a full graph queue, which would otherwise hang the run.
      { encoding: 'utf8', timeout: 300_000 },
    );
    return { ...JSON.parse(statistics), ...readStereoFile(outputPath) };
  });
}
