import { io } from "socket.io-client";

import { PROTOCOL_VERSION } from "../protocol/constants";
import type { MessageSocket } from "../protocol/messageChannel";
import type { HostAddress } from "./helperTypes";

/** The subset of a socket.io-client socket that a helper uses. */
export type ClientSocket = MessageSocket & { disconnect(): unknown };

/** Opens a socket for one connection. It never reconnects. */
export type ConnectSocket = (hostAddress: HostAddress) => ClientSocket;

export function connectSocketIo({ host, port }: HostAddress): ClientSocket {
  // A reconnecting socket would flush its buffered emits before the helper has joined again.
  return io(`ws://${host}:${port}`, {
    transports: ["websocket"],
    auth: { protocolVersion: PROTOCOL_VERSION },
    reconnection: false,
    forceNew: true,
  });
}
