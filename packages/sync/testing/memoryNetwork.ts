import type { ServerSocket, SocketServer } from "@waypick/socket-server";

import type { ClientSocket, ConnectSocket } from "../helper";

const PING_TIMEOUT_MS = 10_000;

export type Direction = "toHost" | "toHelper";

type Listener = (payload: unknown) => void;
type Connection = { lostDirections: Set<Direction>; close(): void };

/** One helper's route to the host. Messages keep their order and pass through JSON. */
export type MemoryRoute = {
  connectSocket: ConnectSocket;
  /** Every message that was sent, delivered or not. */
  sentMessages: { name: string; payload: unknown }[];
  /** Silently loses all traffic in `directions`, as a dead Wi-Fi link does, until `restore`. */
  partition(directions?: Direction[]): void;
  restore(): void;
  dropNextMessage(name: string): void;
};

export type MemoryNetwork = {
  /** Returns a server that takes over the network's one host address. */
  createServer(): SocketServer;
  createRoute(remoteAddress: string, getLatencyMs: () => number): MemoryRoute;
};

function createEmitter() {
  const listeners: [string, Listener][] = [];
  let isClosed = false;
  function dispatchMessage(name: string, payload?: unknown): void {
    for (const [listenerName, listener] of [...listeners]) {
      if (listenerName === name) listener(payload);
    }
  }
  return {
    on: (name: string, listener: Listener) => listeners.push([name, listener]),
    isClosed: () => isClosed,
    receive(name: string, payload?: unknown) {
      if (!isClosed) dispatchMessage(name, payload);
    },
    close() {
      if (isClosed) return;
      isClosed = true;
      dispatchMessage("disconnect");
    },
  };
}

export function createMemoryNetwork(): MemoryNetwork {
  let acceptSocket: (socket: ServerSocket) => void = () => {};

  function createRoute(remoteAddress: string, getLatencyMs: () => number): MemoryRoute {
    const sentMessages: MemoryRoute["sentMessages"] = [];
    const droppedNames = new Set<string>();
    let connections: Connection[] = [];
    let isPartitioned = false;

    function connectSocket(): ClientSocket {
      const ends = { toHost: createEmitter(), toHelper: createEmitter() };
      const arrivalTimes = { toHost: 0, toHelper: 0 };
      const lostDirections = new Set<Direction>();

      function transmitMessage(direction: Direction, deliver: () => void): void {
        arrivalTimes[direction] = Math.max(arrivalTimes[direction], Date.now() + getLatencyMs());
        setTimeout(() => {
          if (!lostDirections.has(direction)) deliver();
        }, arrivalTimes[direction] - Date.now());
      }

      function createSocket(incoming: Direction, outgoing: Direction) {
        return {
          on: ends[incoming].on,
          emit(name: string, payload: unknown) {
            if (ends[incoming].isClosed()) return;
            sentMessages.push({ name, payload });
            if (droppedNames.delete(name)) return;
            const text = JSON.stringify(payload);
            transmitMessage(outgoing, () => ends[outgoing].receive(name, JSON.parse(text)));
          },
          disconnect() {
            if (ends[incoming].isClosed()) return;
            ends[incoming].close();
            transmitMessage(outgoing, ends[outgoing].close);
          },
        };
      }

      if (isPartitioned) {
        transmitMessage("toHelper", () =>
          ends.toHelper.receive("connect_error", new Error("partition")),
        );
      } else {
        const close = () => {
          for (const end of Object.values(ends)) end.close();
        };
        connections.push({ lostDirections, close });
        transmitMessage("toHost", () => {
          transmitMessage("toHelper", () => ends.toHelper.receive("connect"));
          const handshake = { address: remoteAddress, auth: {} };
          acceptSocket({ id: remoteAddress, handshake, ...createSocket("toHost", "toHelper") });
        });
      }
      return createSocket("toHelper", "toHost");
    }

    return {
      connectSocket,
      sentMessages,
      partition(directions = ["toHost", "toHelper"]) {
        isPartitioned = true;
        for (const connection of connections) {
          for (const direction of directions) connection.lostDirections.add(direction);
          setTimeout(connection.close, PING_TIMEOUT_MS);
        }
        connections = [];
      },
      restore() {
        isPartitioned = false;
      },
      dropNextMessage: (name) => droppedNames.add(name),
    };
  }

  return {
    createRoute,
    createServer: () => ({
      use() {},
      on(_eventName, listener) {
        acceptSocket = listener;
      },
    }),
  };
}
