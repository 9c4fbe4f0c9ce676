import { createNodeTcpServer } from "@waypick/fakes/node/nodeTcpServer";
import { type SocketIoStandIn, startSocketIoStandIn } from "@waypick/fakes/node/socketIoStandIn";
import { io } from "socket.io-client";
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from "vitest";

import { createSocketEndpoint } from "./socketEndpoint";

async function startEndpoint() {
  const server = createSocketEndpoint();
  return { server, ...(await createNodeTcpServer().listen(0, server.acceptConnection)) };
}

const waitForEvent = (emitter, eventName) =>
  new Promise((resolve) => emitter.on(eventName, resolve));

let host: SocketIoStandIn;

function createClient(path = "/", options = {}) {
  const client = io(`ws://127.0.0.1:${host.port}${path}`, {
    transports: ["websocket"],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  onTestFinished(() => client.disconnect());
  return client;
}

async function connectClient(options) {
  const client = createClient("/", options);
  const [socket] = await Promise.all([
    waitForEvent(host.server, "connection"),
    waitForEvent(client, "connect"),
  ]);
  return { client, socket };
}

afterEach(() => host.close());

describe.each([
  ["the endpoint", startEndpoint],
  ["socket.io", startSocketIoStandIn],
])("socket.io-client against %s", (_name, startServer) => {
  beforeEach(async () => {
    host = await startServer();
  });

  it("exposes the client's address and auth", async () => {
    const { socket } = await connectClient({ auth: { protocolVersion: 1 } });

    expect(socket.handshake).toMatchObject({ address: "127.0.0.1", auth: { protocolVersion: 1 } });
  });

  it("gives both sides the same socket id", async () => {
    const { client, socket } = await connectClient();

    expect(client.id).toBe(socket.id);
  });

  it("carries non-ASCII text in both directions", async () => {
    const { client, socket } = await connectClient();
    socket.on("echo", (payload) => socket.emit("echo", payload));

    client.emit("echo", { displayName: "Inès 李 🧭" });

    expect(await waitForEvent(client, "echo")).toEqual({ displayName: "Inès 李 🧭" });
  });

  it("delivers 500 events in order", async () => {
    const { client, socket } = await connectClient();
    const sentIndexes = Array.from({ length: 500 }, (_, index) => index);
    const receivedIndexes = [];
    socket.on("index", (index) => receivedIndexes.push(index));

    for (const index of sentIndexes) client.emit("index", index);

    await vi.waitFor(() => expect(receivedIndexes).toEqual(sentIndexes), 10_000);
  });

  it.each([200, 70_000, 1_000_000])("sends a payload of %i characters", async (length) => {
    const { client, socket } = await connectClient();

    socket.emit("state", "x".repeat(length));

    expect(await waitForEvent(client, "state")).toHaveLength(length);
  });

  it("reports a middleware's error to the client", async () => {
    host.server.use((_socket, next) => next());
    host.server.use((_socket, next) => next(new Error("versionMismatch")));

    expect((await waitForEvent(createClient(), "connect_error")).message).toBe("versionMismatch");
  });

  it("refuses an unknown namespace", async () => {
    const error = await waitForEvent(createClient("/admin"), "connect_error");

    expect(error.message).toBe("Invalid namespace");
  });

  it("delivers an event emitted just before a disconnect", async () => {
    const { client, socket } = await connectClient();
    const events = Promise.all([
      waitForEvent(client, "refused"),
      waitForEvent(client, "disconnect"),
    ]);

    socket.emit("refused", "invalidCode");
    socket.disconnect(true);

    expect(await events).toEqual(["invalidCode", "io server disconnect"]);
  });

  it("reports the client's disconnect", async () => {
    const { client, socket } = await connectClient();

    client.disconnect();

    expect(await waitForEvent(socket, "disconnect")).toBeTypeOf("string");
  });
});

describe("the socket.io stand-in", () => {
  beforeEach(async () => {
    host = await startSocketIoStandIn();
  });

  it("holds an event back in delay mode", async () => {
    const { client, socket } = await connectClient();
    const listener = vi.fn();
    socket.on("heartbeat", listener);
    host.setMode({ type: "delay", delayMs: 20 });

    client.emit("heartbeat");
    await new Promise((resolve) => socket.onAny(resolve));

    expect(listener).not.toHaveBeenCalled();
    await vi.waitFor(() => expect(listener).toHaveBeenCalled(), 10_000);
  });

  it("discards an event in drop mode", async () => {
    const { client, socket } = await connectClient();
    const firstPayload = waitForEvent(socket, "heartbeat");
    host.setMode({ type: "drop" });
    client.emit("heartbeat", "dropped");
    await new Promise((resolve) => socket.onAny(resolve));

    host.setMode({ type: "normal" });
    client.emit("heartbeat", "delivered");

    expect(await firstPayload).toBe("delivered");
  });

  it("closes and rejects connections in refuse mode", async () => {
    const { client } = await connectClient();

    host.setMode({ type: "refuse" });

    expect(await waitForEvent(client, "disconnect")).toBe("transport close");
    expect(await waitForEvent(createClient(), "connect_error")).toBeInstanceOf(Error);
  });
});
