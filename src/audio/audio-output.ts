import type { LatencyMode } from '../settings/settings-schema';
import type { CancelTimer, Clock } from '../timing/clock';
import type { AudioGraph } from './audio-graph';
import type { AudioPlatform } from './audio-platform';

const START_POLL_INTERVAL_MS = 2;

/** Owns the one context: its creation, suspension and replacement. */
export interface AudioOutput {
  isRunning: () => boolean;
  /** Creates the context if there is none. `onRunning` follows, unless the system refuses. */
  resumeContext: () => void;
  suspendContext: () => void;
  /** Closes the context, and resumes on a new one if it was resumed. */
  replaceContext: (latencyMode: LatencyMode) => void;
}

export interface AudioOutputDependencies {
  platform: AudioPlatform;
  clock: Clock;
  latencyMode: LatencyMode;
  onGraphCreated: (graph: AudioGraph) => void;
  /** Called after each start, once audio time is advancing. */
  onRunning: (graph: AudioGraph) => void;
  onError: (error: unknown) => void;
}

export function createAudioOutput(dependencies: AudioOutputDependencies): AudioOutput {
  const { platform, clock, onGraphCreated, onRunning, onError } = dependencies;
  let { latencyMode } = dependencies;
  let graph: AudioGraph | null = null;
  let status: 'suspended' | 'starting' | 'running' = 'suspended';
  let isClosing = false;
  let audioTimeAtResume = 0;
  let cancelPoll: CancelTimer | null = null;

  function createGraph(): void {
    try {
      graph = platform.createGraph(latencyMode);
      onGraphCreated(graph);
    } catch (error) {
      onError(error);
    }
  }

  /** A device reports `running` before it renders; a clock offset measured then would be wrong. */
  function finishStartIfRendering(): void {
    if (status !== 'starting' || graph?.context.state !== 'running') return;
    if (graph.context.currentTime <= audioTimeAtResume) return;
    status = 'running';
    onRunning(graph);
  }

  /** On Android, `resume` resolves while the stream is still starting and reports `suspended`. */
  function waitUntilRendering(): void {
    cancelPoll?.();
    finishStartIfRendering();
    if (status !== 'starting' || !graph) return;
    cancelPoll = clock.startTimeout(waitUntilRendering, START_POLL_INTERVAL_MS);
  }

  function isRunning(): boolean {
    return status === 'running' && graph?.context.state === 'running';
  }

  function resumeContext(): void {
    if (isRunning()) return;
    const wasStarting = status === 'starting';
    status = 'starting';
    if (!graph && !isClosing) createGraph();
    if (!graph) return;
    if (!wasStarting) audioTimeAtResume = graph.context.currentTime;
    graph.context.resume().then(waitUntilRendering, onError);
    finishStartIfRendering();
  }

  async function closeAndReopen(previousGraph: AudioGraph): Promise<void> {
    // A phone may refuse a second low-latency stream, so the first is closed before it is opened.
    isClosing = true;
    await previousGraph.context.close().catch(onError);
    isClosing = false;
    audioTimeAtResume = 0;
    if (status !== 'suspended') resumeContext();
  }

  createGraph();

  return {
    isRunning,
    resumeContext,
    suspendContext() {
      status = 'suspended';
      graph?.context.suspend().catch(onError);
    },
    replaceContext(nextLatencyMode) {
      latencyMode = nextLatencyMode;
      const previousGraph = graph;
      graph = null;
      if (previousGraph) void closeAndReopen(previousGraph);
    },
  };
}
