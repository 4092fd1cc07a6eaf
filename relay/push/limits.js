import { SECOND_MS } from "@vardkase/domain/time.js";

// Each limit applies to one connection and never to an address, because a mobile carrier puts
// thousands of phones behind one address.

export const HEARTBEAT_INTERVAL_MS = 45 * SECOND_MS;

export const MAX_MESSAGE_BYTES = 1024;

/** Messages, pings and pongs from the client between two heartbeats. */
export const MAX_FRAMES_PER_HEARTBEAT = 30;

/** Bytes that wait for the client to read them, beyond the operating system's own buffer. */
export const MAX_BUFFERED_BYTES = 1_000_000;

/** The time that a client has to confirm a close frame. */
export const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;
