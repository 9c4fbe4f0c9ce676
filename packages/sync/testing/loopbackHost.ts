import { randomUUID } from "node:crypto";

import { buildRun, createSeededRandom } from "@waypick/fakes";
import { createNodeTcpServer } from "@waypick/fakes/node/nodeTcpServer";
import { startSocketIoStandIn } from "@waypick/fakes/node/socketIoStandIn";
import { createSocketEndpoint, type SocketServer } from "@waypick/socket-server";
import type { RunUpsert } from "@waypick/storage";
import { io, type Socket } from "socket.io-client";
import { onTestFinished } from "vitest";

import { startTestHost, type TestHost } from "./testHost";

type LoopbackServer = { server: SocketServer; port: number; close(): Promise<void> };

async function startEndpoint(): Promise<LoopbackServer> {
  const server = createSocketEndpoint();
  return { server, ...(await createNodeTcpServer().listen(0, server.acceptConnection)) };
}

export const LOOPBACK_SERVERS = [
  { name: "our endpoint", startServer: startEndpoint },
  { name: "socket.io", startServer: startSocketIoStandIn },
];

/** A stock socket.io-client socket that records what it receives. */
type RawClient = {
  socket: Socket;
  receivedNames: string[];
  waitForMessage(name: string): Promise<unknown>;
  /** Emits a message, and resolves to the payload of the next `responseName`. */
  request(name: string, payload: unknown, responseName: string): Promise<unknown>;
};

export type LoopbackHost = TestHost & {
  port: number;
  connectClient(auth?: object): RawClient;
  buildJoin(overrides?: object): object;
  connectAndJoin(deviceId: string): Promise<RawClient>;
};

/** An upsert from device `a` that starts a run, unless `run` or `overrides` say otherwise. */
export function buildUpsert(
  run: Parameters<typeof buildRun>[0] = {},
  overrides: Partial<RunUpsert> = {},
): RunUpsert {
  const fullRun = buildRun({ deviceId: "a", chosenAt: Date.now(), ...run });
  return {
    run: fullRun,
    lamport: fullRun.lamport,
    deviceId: fullRun.deviceId,
    upsertId: randomUUID(),
    baseVersion: null,
    unadjustedTimestampFields: [],
    clockOffsetMs: 0,
    ...overrides,
  };
}

/** Serves the production host session on 127.0.0.1 until the current test ends. */
export async function startLoopbackHost({
  server,
  port,
  close,
}: LoopbackServer): Promise<LoopbackHost> {
  const host = await startTestHost(() => server, createSeededRandom(1));
  onTestFinished(async () => {
    host.stop();
    await close();
  });

  function connectClient(auth: object = { protocolVersion: 1 }): RawClient {
    const options = { transports: ["websocket"], auth, reconnection: false, forceNew: true };
    const socket = io(`ws://127.0.0.1:${port}`, options);
    const receivedNames: string[] = [];
    const waitForMessage = (name: string) => new Promise((resolve) => socket.once(name, resolve));
    socket.onAny((name) => receivedNames.push(name));
    onTestFinished(() => void socket.disconnect());
    return {
      socket,
      receivedNames,
      waitForMessage,
      request(name, payload, responseName) {
        socket.emit(name, payload);
        return waitForMessage(responseName);
      },
    };
  }

  function buildJoin(overrides: object = {}): object {
    const identity = { deviceId: "a", deviceName: "Tablet A" };
    return {
      code: host.getJoinCode(),
      sessionToken: null,
      clockOffsetMs: 0,
      ...identity,
      ...overrides,
    };
  }

  async function connectAndJoin(deviceId: string): Promise<RawClient> {
    const client = connectClient();
    await client.request("join", buildJoin({ deviceId }), "joined");
    return client;
  }

  return { ...host, port, connectClient, buildJoin, connectAndJoin };
}
