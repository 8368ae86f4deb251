interface ReceivedRtpPacket {
  sequenceNumber: number;
  timestamp: number;
  checkpoint: number;
  /** Such as "on 60 100", "off 60", "cc 1 64" and "program 5". */
  commands: string[];
}

export interface MidiReceiverOptions {
  ignoresJournal?: boolean;
  /** As many plug-in synthesisers do. */
  ignoresAllNotesOff?: boolean;
}

/** Decodes RTP-MIDI and repairs loss as RFC 4696 describes. It shares no code with the sender. */
export function createMidiReceiver(options: MidiReceiverOptions) {
  const packets: ReceivedRtpPacket[] = [];
  const soundingNotes = new Set<number>();
  const channel = { program: -1, modulation: -1 };
  let lastSequenceNumber: number | null = null;

  function executeCommand(status: number, first: number, second: number): string {
    if (status === 0x90) {
      soundingNotes.add(first);
      return `on ${first} ${second}`;
    }
    if (status === 0x80) {
      soundingNotes.delete(first);
      return `off ${first}`;
    }
    if (status === 0xc0) {
      channel.program = first;
      return `program ${first}`;
    }
    if (first === 1) channel.modulation = second;
    if (first === 123 && !options.ignoresAllNotesOff) soundingNotes.clear();
    return `cc ${first} ${second}`;
  }

  /** After a single loss, only the elements whose S bit is 0 are read. */
  function repairLoss(view: DataView, journalOffset: number, isSingleLoss: boolean) {
    const isRelevant = (offset: number) => !isSingleLoss || view.getUint8(offset) < 0x80;
    const getValue = (offset: number) => view.getUint8(offset) & 0x7f;
    const hasChannelJournal = (view.getUint8(journalOffset) & 0x20) !== 0;
    if (!hasChannelJournal || !isRelevant(journalOffset) || !isRelevant(journalOffset + 3)) return;

    const tableOfContents = view.getUint8(journalOffset + 5);
    let offset = journalOffset + 6;
    if (tableOfContents & 0x80) {
      if (isRelevant(offset)) channel.program = getValue(offset);
      offset += 3;
    }
    if (tableOfContents & 0x40) {
      if (isRelevant(offset) && isRelevant(offset + 1)) channel.modulation = getValue(offset + 2);
      offset += 3;
    }
    if (!(tableOfContents & 0x08)) return;

    const low = view.getUint8(offset + 1) >> 4;
    const high = view.getUint8(offset + 1) & 0x0f;
    const offBitsOffset = offset + 2 + getValue(offset) * 2;
    for (let logOffset = offset + 2; logOffset < offBitsOffset; logOffset += 2) {
      const shouldPlay = view.getUint8(logOffset + 1) >= 0x80;
      if (isRelevant(logOffset) && shouldPlay) soundingNotes.add(getValue(logOffset));
    }
    if (!isRelevant(offset)) return;
    for (let note = low * 8; note < (high + 1) * 8; note += 1) {
      const octet = view.getUint8(offBitsOffset + (note >> 3) - low);
      if (octet & (0x80 >> (note % 8))) soundingNotes.delete(note);
    }
  }

  function receivePacket(data: Uint8Array) {
    const view = new DataView(data.buffer, data.byteOffset, data.byteLength);
    const sequenceNumber = view.getUint16(2);
    const distance =
      lastSequenceNumber === null ? 0x7fff : (sequenceNumber - lastSequenceNumber) & 0xffff;
    if (distance === 0 || distance > 0x7fff) return;
    lastSequenceNumber = sequenceNumber;

    const hasLongHeader = view.getUint8(12) >= 0x80;
    const listOffset = hasLongHeader ? 14 : 13;
    const listLength = hasLongHeader ? view.getUint16(12) & 0x0fff : view.getUint8(12) & 0x0f;
    const journalOffset = listOffset + listLength;
    if (distance > 1 && !options.ignoresJournal) repairLoss(view, journalOffset, distance === 2);

    const commands: string[] = [];
    for (let offset = listOffset; offset < journalOffset;) {
      const status = view.getUint8(offset);
      commands.push(executeCommand(status, view.getUint8(offset + 1), view.getUint8(offset + 2)));
      // The command, and the next one's delta time of one octet.
      offset += (status === 0xc0 ? 2 : 3) + 1;
    }
    const checkpoint = view.getUint16(journalOffset + 1);
    packets.push({ sequenceNumber, timestamp: view.getUint32(4), checkpoint, commands });
  }

  return {
    packets,
    channel,
    receivePacket,
    startStream: () => void (lastSequenceNumber = null),
    getSoundingNotes: () => [...soundingNotes].sort((first, second) => first - second),
    /** Returns the commands received since the last call. */
    takeCommands: () => packets.splice(0).flatMap((packet) => packet.commands),
  };
}
