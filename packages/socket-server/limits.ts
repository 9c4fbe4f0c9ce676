export type EndpointLimits = {
  maxHandshakeBytes: number;
  /** Per incoming message, summed over its fragments. */
  maxMessageBytes: number;
  maxConnectionCount: number;
  /** Unflushed bytes per connection above which the next write closes it instead. */
  maxBacklogBytes: number;
  /** From the TCP accept to an accepted Socket.IO CONNECT packet. */
  connectTimeoutMs: number;
  pingIntervalMs: number;
  pingTimeoutMs: number;
  /** How long a closing connection may take to flush its last bytes. */
  closeTimeoutMs: number;
};

export const DEFAULT_LIMITS: EndpointLimits = {
  maxHandshakeBytes: 8 * 1024,
  maxMessageBytes: 64 * 1024,
  maxConnectionCount: 64,
  maxBacklogBytes: 4 * 1024 * 1024,
  connectTimeoutMs: 10_000,
  pingIntervalMs: 5_000,
  pingTimeoutMs: 5_000,
  closeTimeoutMs: 1_000,
};
