export const JAM_PORT = 47_322;
export const MAX_GUEST_COUNT = 8;

/** Fits one IPv6 packet on any link, so a message is never fragmented. */
export const MAX_DATAGRAM_BYTES = 1200;
// A `hello` that reaches all three limits still fits `MAX_DATAGRAM_BYTES`.
export const MAX_ACTIVE_NOTE_COUNT = 16;
export const MAX_SCHEDULED_NOTE_COUNT = 10;
export const MAX_NAME_CODE_UNITS = 64;

/** The longest a note lasts when no heartbeat confirms that it is held. */
export const MAX_NOTE_DURATION_MS = 30_000;

export const HEARTBEAT_INTERVAL_MS = 100;
/** After this long without a packet, a guest's notes are released and it is reconnecting. */
export const HEARTBEAT_TIMEOUT_MS = 1500;
/** After this long without a packet, a peer is dropped. */
export const PEER_TIMEOUT_MS = 10_000;

/** Each update of a displayed latency costs a render. */
export const LATENCY_UPDATE_INTERVAL_MS = 1000;
