import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";

import { createSocketEndpoint, type SocketEndpoint } from "./socketEndpoint";
import { buildFrame, buildUpgradeRequest, splitBytes } from "./testing/clientBytes";
import { connectSocket, openConnection } from "./testing/scriptedConnection";

let endpoint: SocketEndpoint;
let sockets = [];

beforeEach(() => {
  vi.useFakeTimers();
  sockets = [];
  endpoint = createSocketEndpoint();
  endpoint.on("connection", (socket) => {
    sockets.push(socket);
    socket.on("echo", (payload) => socket.emit("echo", payload));
  });
});

afterEach(() => vi.useRealTimers());

describe("handshake", () => {
  it("answers with the accept key of the RFC 6455 example", () => {
    const client = openConnection(endpoint);

    client.send(buildUpgradeRequest());

    expect(client.output).toContain("Sec-WebSocket-Accept: s3pPLMBiTxaQ9kYGzzhZRbK+xOo=\r\n");
  });

  it("accepts a request that arrives one byte at a time", () => {
    const client = openConnection(endpoint);

    const bytes = Buffer.concat([buildUpgradeRequest(), buildFrame("40")]);
    for (const chunk of splitBytes(bytes, [1])) client.send(chunk);

    expect(sockets).toHaveLength(1);
  });

  it.each([
    ["another method", { requestLine: "POST /socket.io/?EIO=4&transport=websocket HTTP/1.1" }],
    ["another path", { requestLine: "GET /?EIO=4&transport=websocket HTTP/1.1" }],
    ["Engine.IO v3", { requestLine: "GET /socket.io/?EIO=3&transport=websocket HTTP/1.1" }],
    ["polling", { requestLine: "GET /socket.io/?EIO=4&transport=polling HTTP/1.1" }],
    ["a session id", { requestLine: "GET /socket.io/?EIO=4&transport=websocket&sid=1 HTTP/1.1" }],
    ["another protocol", { headers: { Upgrade: "h2c" } }],
    ["another WebSocket version", { headers: { "Sec-WebSocket-Version": "8" } }],
    ["a malformed key", { headers: { "Sec-WebSocket-Key": "short" } }],
  ])("refuses %s with status 400", (_description, request) => {
    const client = openConnection(endpoint);

    client.send(buildUpgradeRequest(request));

    expect(client).toMatchObject({
      output: expect.stringMatching(/^HTTP\/1.1 400/),
      isClosed: true,
    });
  });
});

describe("packets", () => {
  it("answers a WebSocket ping with its payload", () => {
    const client = connectSocket(endpoint);

    client.send(buildFrame("hi", { opcode: 9 }));

    expect(client.output.endsWith("\x8a\x02hi")).toBe(true);
  });

  it("closes on an event before CONNECT", () => {
    const client = openConnection(endpoint);

    client.send(Buffer.concat([buildUpgradeRequest(), buildFrame('42["echo",1]')]));

    expect(client.isClosed).toBe(true);
  });

  it.each([
    ["an unknown Engine.IO type", "9"],
    ["an Engine.IO close", "1"],
    ["a base64 packet", "bAQID"],
    ["an empty message", "4"],
    ["an unknown Socket.IO type", "49"],
    ["a second CONNECT", "40"],
    ["invalid JSON", '42["echo"'],
    ["an event that is not an array", "42{}"],
    ["a reserved event name", '42["disconnect"]'],
    ["an event in another namespace", '42/admin,["echo",1]'],
    ["binary attachments", '451-["echo",{"_placeholder":true,"num":0}]'],
  ])("closes on %s", (_description, text) => {
    const client = connectSocket(endpoint);

    client.send(buildFrame(text));

    expect(client.isClosed).toBe(true);
  });

  it("dispatches no event that follows a disconnect in the same chunk", () => {
    const client = connectSocket(endpoint);
    const listener = vi.fn(() => sockets[0].disconnect(true));
    sockets[0].on("join", listener);

    client.send(Buffer.concat([buildFrame('42["join",1]'), buildFrame('42["join",2]')]));

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe("limits", () => {
  it("refuses a handshake over 8 KB with status 431", () => {
    const client = openConnection(endpoint);

    client.send(buildUpgradeRequest({ headers: { Cookie: "x".repeat(8192) } }));

    expect(client).toMatchObject({
      output: expect.stringMatching(/^HTTP\/1.1 431/),
      isClosed: true,
    });
  });

  it("closes only the connection that sends a message over 64 KB", () => {
    const clients = [connectSocket(endpoint), connectSocket(endpoint)];

    clients[0].send(buildFrame("x".repeat(65_537)));

    expect(clients.map((client) => client.isClosed)).toEqual([true, false]);
  });

  it("closes the 65th connection", () => {
    const clients = Array.from({ length: 65 }, () => openConnection(endpoint));

    expect(clients.findIndex((client) => client.isClosed)).toBe(64);
  });

  it("accepts a connection again once one of 64 has closed", () => {
    const clients = Array.from({ length: 64 }, () => openConnection(endpoint));

    clients[0].close();

    expect(openConnection(endpoint).isClosed).toBe(false);
  });

  it("closes a connection that has not connected after 10 s", () => {
    const client = openConnection(endpoint);

    vi.advanceTimersByTime(9_999);
    expect(client.isClosed).toBe(false);
    vi.advanceTimersByTime(1);
    expect(client.isClosed).toBe(true);
  });

  it("closes a connection that misses a ping", () => {
    const client = connectSocket(endpoint);

    vi.advanceTimersByTime(10_000);

    expect(client.isClosed).toBe(true);
  });

  it("keeps a connection that answers each ping", () => {
    const client = connectSocket(endpoint);

    for (let pingCount = 0; pingCount < 5; pingCount++) {
      vi.advanceTimersByTime(5_000);
      client.send(buildFrame("3"));
    }

    expect(client.isClosed).toBe(false);
  });

  it("closes a connection with over 4 MB unflushed", () => {
    const client = connectSocket(endpoint);
    client.isFlushing = false;

    sockets[0].emit("state", "x".repeat(4 * 1024 * 1024));
    expect(client.isClosed).toBe(false);
    sockets[0].emit("state", "x");
    expect(client.isClosed).toBe(true);
  });

  it("waits at most 1 s for a closing connection to flush", () => {
    const client = connectSocket(endpoint);
    client.isFlushing = false;

    sockets[0].disconnect(true);
    expect(client.isClosed).toBe(false);
    vi.advanceTimersByTime(1_000);
    expect(client.isClosed).toBe(true);
  });
});

it("never throws, leaks a timer or disturbs another client on random bytes", () => {
  const otherClient = connectSocket(endpoint);
  const packetArbitrary = fc
    .tuple(fc.constantFrom("", "4", "40", "42", "43", "45", "b"), fc.oneof(fc.string(), fc.json()))
    .map(([prefix, text]) => buildFrame(prefix + text));
  const prefixArbitrary = fc.subarray([buildUpgradeRequest(), buildFrame("40")]);

  fc.assert(
    fc.property(
      prefixArbitrary,
      fc.array(fc.oneof(fc.uint8Array({ size: "medium" }), packetArbitrary)),
      (prefixChunks, chunks) => {
        const client = openConnection(endpoint);
        for (const chunk of [...prefixChunks, ...chunks]) client.send(chunk);
        client.close();

        expect(vi.getTimerCount()).toBe(1);
      },
    ),
    { numRuns: 2_000 },
  );

  otherClient.send(buildFrame('42["echo","alive"]'));
  expect(otherClient.output).toContain('42["echo","alive"]');
});
