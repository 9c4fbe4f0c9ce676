/** Sent in Socket.IO's `auth`. */
export const PROTOCOL_VERSION = 1;

/** The message of the `connect_error` that a client with another version receives. */
export const VERSION_MISMATCH_MESSAGE = "protocolVersionMismatch";

export const HEARTBEAT_INTERVAL_MS = 2000;
