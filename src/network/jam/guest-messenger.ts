import type { SettingsStore } from '../../settings/settings-store';
import type { Clock } from '../../timing/clock';
import type { Scheduler } from '../../timing/scheduler';
import type { ClockSync } from './clock-sync';
import type { JamSessionSummary } from './guest-state';
import type { GuestState, MessageHeader } from './jam-message';
import { sanitizeName } from './jam-name';
import type { JamTransport } from './jam-transport';
import { createHeaderFactory } from './message-header';
import { createNoteSender } from './note-sender';

/** The packet that ends the notes before the socket closes has no repeats to follow it. */
const RELEASE_COPY_COUNT = 3;

export interface GuestMessengerOptions {
  peerId: string;
  transport: JamTransport;
  clock: Clock;
  settings: SettingsStore;
  scheduler: Scheduler;
  session: Readonly<JamSessionSummary>;
}

/** Builds and sends every message from a guest to its host. */
export interface GuestMessenger {
  sendHello: () => void;
  /** Starts sending what the instrument plays. Idempotent. */
  attachOutput: () => void;
  /** Stops sending what the instrument plays, and sends an empty note state. */
  detachOutput: () => void;
  sendBye: () => void;
}

export function createGuestMessenger(
  { peerId, transport, clock, settings, scheduler, session }: GuestMessengerOptions,
  clockSync: ClockSync,
): GuestMessenger {
  const createHeader = createHeaderFactory(peerId, clock);
  const noteSender = createNoteSender({
    clock,
    getHostClockOffsetMs: () => clockSync.getOffsetMs() ?? 0,
    sendChange: (t, n, vel) => transport.send({ t, ...createCommonFields(), n, vel }),
    sendHello,
  });
  let removeOutput: (() => void) | null = null;
  let deviceName = { stored: '', sanitized: '' };

  function createCommonFields(): MessageHeader & GuestState {
    return {
      ...createHeader(session.channel ?? 0),
      preset: settings.getSettings().instrumentPreset,
      ...noteSender.getNoteState(),
    };
  }

  /** Cached, because every `hello` needs it and `sanitizeName` segments graphemes. */
  function getSanitizedName(): string {
    const stored = settings.getSettings().deviceName;
    if (stored !== deviceName.stored) deviceName = { stored, sanitized: sanitizeName(stored) };
    return deviceName.sanitized;
  }

  function sendHello(): void {
    const echo = clockSync.getEcho();
    transport.send({ t: 'hello', ...createCommonFields(), name: getSanitizedName(), echo });
  }

  return {
    sendHello,
    attachOutput() {
      removeOutput ??= scheduler.addOutput(noteSender);
    },
    detachOutput() {
      if (!removeOutput) return;
      removeOutput();
      removeOutput = null;
      noteSender.resetNotes();
      // A `note`, unlike a `hello`, is ignored by a host that has just dropped this guest.
      for (let index = 0; index < RELEASE_COPY_COUNT; index += 1) {
        transport.send({ t: 'note', ...createCommonFields(), n: 0, vel: 0 });
      }
    },
    sendBye: () => transport.send({ t: 'bye', ...createHeader(session.channel ?? 0) }),
  };
}
