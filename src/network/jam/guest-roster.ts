import type { SocketAddress } from '../network-platform';
import type { JamHostState } from './host-state';
import type { HelloMessage, KickReason } from './jam-message';
import { isSequenceStale } from './message-header';
import { isFullLengthPeerId, isSameAddress } from './peer-identity';
import { HEARTBEAT_TIMEOUT_MS, MAX_GUEST_COUNT } from './protocol-constants';
import { createRemoteGuest, type RemoteGuest, type RemoteGuestDependencies } from './remote-guest';

const GUEST_CHANNELS = Array.from({ length: MAX_GUEST_COUNT }, (_, index) => index + 1);

export type DepartureReason = 'left' | 'timeout' | 'removed';

/** The last guest on a channel that is now free. */
interface FormerGuest {
  guest: RemoteGuest;
  reason: DepartureReason;
  isMuted: boolean;
}

export type Admission =
  | { result: 'admitted'; guest: RemoteGuest }
  | { result: 'refused'; reason: KickReason }
  | { result: 'ignored' };

/** Decides who is in one jam and on which channel, and mirrors that in `JamHostState`. */
export interface GuestRoster {
  /** By `peerId`. */
  guests: ReadonlyMap<string, RemoteGuest>;
  findGuestOnChannel: (channel: number) => RemoteGuest | undefined;
  admitGuest: (hello: HelloMessage, address: SocketAddress) => Admission;
  dropGuest: (guest: RemoteGuest, reason: DepartureReason) => void;
  allowGuest: (removalId: number) => void;
  setAllMuted: (isMuted: boolean) => void;
}

export function createGuestRoster(
  dependencies: RemoteGuestDependencies,
  state: JamHostState,
): GuestRoster {
  const { clock, soundEngine } = dependencies;
  const guests = new Map<string, RemoteGuest>();
  /** By channel, earliest departure first. */
  const formerGuests = new Map<number, FormerGuest>();
  /** By `removalId`. */
  const removedGuests = new Map<number, RemoteGuest>();
  let lastRemovalId = 0;

  function publishRoster(): void {
    soundEngine.setPlayerCount(guests.size + 1);
    state.guests = [...guests.values()]
      .map((guest) => guest.summary)
      .sort((first, second) => first.channel - second.channel);
    state.removedGuests = [...removedGuests].map(([removalId, guest]) => ({
      removalId,
      name: guest.summary.name,
    }));
  }

  function findGuestOnChannel(channel: number): RemoteGuest | undefined {
    return [...guests.values()].find((guest) => guest.summary.channel === channel);
  }

  /** Prefers a channel that no timed-out guest may return to. */
  function findFreeChannel(): number | undefined {
    const unreservedChannel = GUEST_CHANNELS.find(
      (channel) => !findGuestOnChannel(channel) && formerGuests.get(channel)?.reason !== 'timeout',
    );
    return unreservedChannel ?? [...formerGuests.keys()][0];
  }

  /** A relaunched app has a new id, but still its name and IP address. */
  function isRemoved(hello: HelloMessage, { address }: SocketAddress): boolean {
    return [...removedGuests.values()].some(
      (guest) =>
        guest.peerId === hello.from ||
        (guest.address.address === address && guest.summary.name === hello.name),
    );
  }

  function findFormerGuest(peerId: string, address: SocketAddress): FormerGuest | undefined {
    return [...formerGuests.values()].find(
      ({ guest }) =>
        guest.peerId === peerId &&
        (isFullLengthPeerId(peerId) || isSameAddress(guest.address, address)),
    );
  }

  /** A heartbeat that is reordered after the guest's `bye` must not admit it again. */
  function isStaleHello(hello: HelloMessage, address: SocketAddress, guest: RemoteGuest): boolean {
    return (
      isSameAddress(guest.address, address) &&
      isSequenceStale(hello.seq, guest.lastSequence) &&
      clock.getTimeMs() - guest.lastPacketAtMs < HEARTBEAT_TIMEOUT_MS
    );
  }

  return {
    guests,
    findGuestOnChannel,
    admitGuest(hello, address) {
      const former = findFormerGuest(hello.from, address);
      if (former && isStaleHello(hello, address, former.guest)) return { result: 'ignored' };
      if (isRemoved(hello, address)) return { result: 'refused', reason: 'removed' };
      if (state.isLocked && former?.reason !== 'timeout') {
        return { result: 'refused', reason: 'locked' };
      }
      const channel = former?.guest.summary.channel ?? findFreeChannel();
      if (channel === undefined) return { result: 'refused', reason: 'full' };

      const guest = createRemoteGuest(dependencies, { peerId: hello.from, address, channel });
      guest.setMuted(former?.isMuted ?? state.isMuteAllOn);
      formerGuests.delete(channel);
      guests.set(guest.peerId, guest);
      publishRoster();
      return { result: 'admitted', guest };
    },
    dropGuest(guest, reason) {
      const { channel, isMuted } = guest.summary;
      guest.releaseChannel();
      guests.delete(guest.peerId);
      formerGuests.set(channel, { guest, reason, isMuted });
      if (reason === 'removed') {
        lastRemovalId += 1;
        removedGuests.set(lastRemovalId, guest);
      }
      publishRoster();
    },
    allowGuest(removalId) {
      removedGuests.delete(removalId);
      publishRoster();
    },
    setAllMuted(isMuted) {
      state.isMuteAllOn = isMuted;
      guests.forEach((guest) => guest.setMuted(isMuted));
      formerGuests.forEach((former) => (former.isMuted = isMuted));
    },
  };
}
