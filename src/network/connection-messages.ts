import type { Disconnection } from './jam/guest-state';
import { MAX_GUEST_COUNT } from './jam/protocol-constants';

export function formatGuestCount(guestCount: number): string {
  return `${guestCount} ${guestCount === 1 ? 'guest' : 'guests'}`;
}

/** `message` is why a jam or an attempt to join it ended, and `detail` is what to do next. */
export function describeDisconnection({ reason, hostName }: Disconnection): {
  message: string;
  detail: string;
} {
  switch (reason) {
    case 'full':
      return {
        message: `${hostName} is full`,
        detail: `A jam has room for ${MAX_GUEST_COUNT} guests. Try again when one leaves.`,
      };
    case 'locked':
      return { message: `${hostName} is locked`, detail: 'Ask the host to unlock it.' };
    case 'removed':
      return {
        message: `The host removed you from ${hostName}`,
        detail: 'You can join again once the host allows it.',
      };
    case 'hostLeft':
      return {
        message: `The host ended ${hostName}`,
        detail: 'You’re playing on your own again.',
      };
    case 'unanswered':
      return {
        message: `${hostName} didn’t answer`,
        detail: 'Check that both devices are on the same Wi-Fi, or use a phone’s hotspot.',
      };
    case 'socketFailed':
      return {
        message: 'This device couldn’t use the network',
        detail: 'Check that Wi-Fi is on, then try again.',
      };
  }
}
