import { createSoundEngine } from '../../../src/audio/create-sound-engine';
import { createNoteId, type NoteAttack } from '../../../src/midi/events';
import { createDiskSoundBank } from '../../fakes/audio-bank-on-disk';
import { createFakeClock } from '../../fakes/fake-clock';
import { createRecordingAudioGraph, type GraphCommand } from '../../fakes/recording-audio-graph';
import { renderOnPhoneCore, SAMPLE_RATE } from './phone-core';

const BLOCK_FRAME_COUNT = 128;

export const diskSoundBank = createDiskSoundBank();

/**
 * The real sound engine on a device in virtual time. The device reports `running` at once, and
 * renders its first buffer `warmUpMs` later; frame 0 of the rendering is that moment.
 */
export function createPhoneSession({
  soundBank = diskSoundBank,
  bufferFrameCount = 256,
  maxVoiceCount = 32,
  warmUpMs = 0,
} = {}) {
  const clock = createFakeClock();
  const commands: GraphCommand[] = [];
  let renderedFrameCount = 0;

  function getFrameCount() {
    const elapsedFrameCount = Math.round(((clock.getTimeMs() - warmUpMs) * SAMPLE_RATE) / 1000);
    return Math.max(Math.ceil(elapsedFrameCount / bufferFrameCount), 0) * bufferFrameCount;
  }

  function renderUntilNow() {
    const blockCount = (getFrameCount() - renderedFrameCount) / BLOCK_FRAME_COUNT;
    if (blockCount > 0) commands.push({ name: 'render', targetId: '-', values: [blockCount] });
    renderedFrameCount = getFrameCount();
  }

  function getCommands() {
    renderUntilNow();
    return commands;
  }

  const device = {
    sampleRate: SAMPLE_RATE,
    getCurrentTime: () => getFrameCount() / SAMPLE_RATE,
    getState: () => 'running',
    resume: async () => {},
    suspend: async () => {},
    close: async () => {},
  };
  const graph = createRecordingAudioGraph(device, (command) => {
    renderUntilNow();
    commands.push(command);
  });
  const engine = createSoundEngine({
    platform: {
      createGraph: () => graph,
      soundBank,
      subscribeToOutputEvents: () => () => {},
      maxVoiceCount,
    },
    clock,
    notifier: {
      showNotification({ message }) {
        throw new Error(`unexpected notification: ${message}`);
      },
    },
    latencyMode: 'low',
  });
  engine.resumeOutput();

  return {
    clock,
    engine,
    advanceToMs: (timeMs: number) => clock.advanceByMs(timeMs - clock.getTimeMs()),
    /** Returns the function that releases the note. */
    holdNote(fields: Partial<NoteAttack>) {
      const defaults = { channel: 0, part: 'strip', note: 60, velocity: 100, program: 0 } as const;
      const attack = { ...defaults, noteId: createNoteId(), ...fields };
      engine.sendEvent({ ...attack, type: 'noteOn', timeMs: clock.getTimeMs() });
      return () => engine.sendEvent({ ...attack, type: 'noteOff', timeMs: clock.getTimeMs() });
    },
    setModulation: (value: number) =>
      engine.sendEvent({ type: 'modulation', timeMs: clock.getTimeMs(), channel: 0, value }),
    silenceNotes() {
      engine.suspendOutput();
      engine.resumeOutput();
    },
    measureHeap: () => void getCommands().push({ name: 'measureHeap', targetId: '-', values: [] }),
    getCommands,
    render: () => renderOnPhoneCore(getCommands()),
  };
}
