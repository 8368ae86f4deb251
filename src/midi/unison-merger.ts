export interface NoteMessage {
  type: 'noteOn' | 'noteOff';
  note: number;
}

export interface UnisonMerger {
  /** Returns the message types to send for `message`, in order. */
  mergeMessage: (message: NoteMessage) => NoteMessage['type'][];
}

/**
 * Makes one channel's messages alternate on and off per pitch: a second owner retriggers the
 * pitch, and it ends when the last owner releases it.
 */
export function createUnisonMerger(): UnisonMerger {
  const ownerCounts = new Map<number, number>();

  return {
    mergeMessage({ type, note }) {
      const ownerCount = ownerCounts.get(note) ?? 0;
      if (type === 'noteOn') {
        ownerCounts.set(note, ownerCount + 1);
        return ownerCount === 0 ? ['noteOn'] : ['noteOff', 'noteOn'];
      }
      ownerCounts.set(note, Math.max(ownerCount - 1, 0));
      return ownerCount === 1 ? ['noteOff'] : [];
    },
  };
}
