import type { Unsubscribe } from '../../base/emitter';
import { LOCAL_CHANNEL, type NoteOffEvent, type NoteOnEvent } from '../../midi/events';
import { createUnisonMerger } from '../../midi/unison-merger';
import { hasSettingChanged, type SettingsStore } from '../../settings/settings-store';
import type { Clock } from '../../timing/clock';
import type { Scheduler } from '../../timing/scheduler';
import type { MidiCommand } from './midi-commands';

type CommandListener = (commands: MidiCommand[], timeMs: number) => void;

/** What this device's own instrument plays, as MIDI commands. */
export interface PerformanceSource {
  /**
   * `listener` first receives the program and modulation, then each change. Notes already held are
   * left out. Unsubscribing sends it the commands that end its notes and its modulation.
   */
  subscribe: (listener: CommandListener) => Unsubscribe;
  closeSource: () => void;
}

export function createPerformanceSource(
  clock: Clock,
  scheduler: Pick<Scheduler, 'subscribe'>,
  settings: SettingsStore,
): PerformanceSource {
  let modulationValue = 0;
  const closeSource = scheduler.subscribe((event) => {
    if (event.type === 'modulation' && event.channel === LOCAL_CHANNEL) {
      modulationValue = event.value;
    }
  });

  function getProgramChange(): MidiCommand {
    return { type: 'programChange', program: settings.getSettings().instrumentPreset };
  }

  function subscribeToCommands(listener: CommandListener): Unsubscribe {
    const notes = createNoteTracker();
    const unsubscribeFromEvents = scheduler.subscribe((event) => {
      if (event.type === 'chord' || event.channel !== LOCAL_CHANNEL) return;
      const commands: MidiCommand[] =
        event.type === 'modulation'
          ? [{ type: 'modulation', value: event.value }]
          : notes.convertEvent(event);
      if (commands.length > 0) listener(commands, event.timeMs);
    });
    const unsubscribeFromSettings = settings.subscribe((change) => {
      if (!hasSettingChanged(change, ['instrumentPreset'])) return;
      listener([getProgramChange()], clock.getTimeMs());
    });
    listener(
      [getProgramChange(), { type: 'modulation', value: modulationValue }],
      clock.getTimeMs(),
    );

    return () => {
      unsubscribeFromEvents();
      unsubscribeFromSettings();
      const commands = notes.getNoteOffs();
      if (modulationValue !== 0) commands.push({ type: 'modulation', value: 0 });
      if (commands.length > 0) listener(commands, clock.getTimeMs());
    };
  }

  return { subscribe: subscribeToCommands, closeSource };
}

interface NoteTracker {
  convertEvent: (event: NoteOnEvent | NoteOffEvent) => MidiCommand[];
  /** One note-off for each pitch that is sounding. */
  getNoteOffs: () => MidiCommand[];
}

function createNoteTracker(): NoteTracker {
  const unisonMerger = createUnisonMerger();
  const notesById = new Map<number, number>();

  return {
    convertEvent(event) {
      const { note, noteId } = event;
      if (event.type === 'noteOff') {
        if (!notesById.delete(noteId)) return [];
        return unisonMerger.mergeMessage(event).map(() => ({ type: 'noteOff', note }));
      }
      notesById.set(noteId, note);
      return unisonMerger
        .mergeMessage(event)
        .map((type) =>
          type === 'noteOn' ? { type, note, velocity: event.velocity } : { type, note },
        );
    },
    getNoteOffs: () => [...new Set(notesById.values())].map((note) => ({ type: 'noteOff', note })),
  };
}
