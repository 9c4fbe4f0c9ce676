/** The subset of a `socket.io` server socket that this package implements. */
export type ServerSocket = {
  readonly id: string;
  readonly handshake: {
    /** The client's IP address. */
    readonly address: string;
    readonly auth: Record<string, unknown>;
  };
  /** `"disconnect"` fires once, whichever side closed the connection. */
  on(eventName: string, listener: (payload: unknown) => void): unknown;
  /** A no-op after `"disconnect"`. */
  emit(eventName: string, payload: unknown): unknown;
  /** Sends the events already emitted, then closes the underlying connection. */
  disconnect(closesConnection: true): unknown;
};

/** Passing an error to `next` refuses the socket; the client's `connect_error` has its message. */
export type SocketMiddleware = (socket: ServerSocket, next: (error?: Error) => void) => void;

/** The subset of a `socket.io` `Server` that this package implements. */
export type SocketServer = {
  use(middleware: SocketMiddleware): unknown;
  on(eventName: "connection", listener: (socket: ServerSocket) => void): unknown;
};
