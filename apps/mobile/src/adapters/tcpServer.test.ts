import { DeviceEventEmitter, NativeModules } from "react-native";

// The library's JavaScript is real. This mock of its native module throws where Android does.
const openIds = new Set();
const busyPorts = new Set();
let serverId = 0;

function emitNativeEvent(eventName, body) {
  DeviceEventEmitter.emit(eventName, body);
}

function assertOpen(id) {
  if (!openIds.has(id)) throw new Error(`No socket with id ${id}`);
}

const nativeModule = {
  addListener() {},
  removeListeners() {},
  setNoDelay: jest.fn(),
  listen: jest.fn(async (id, { port, host }) => {
    await Promise.resolve();
    if (busyPorts.has(port)) return emitNativeEvent("error", { id, error: "bind failed" });
    serverId = id;
    openIds.add(id);
    emitNativeEvent("listening", { id, connection: { localAddress: host, localPort: port } });
  }),
  write: jest.fn(assertOpen),
  end: (id) => openIds.delete(id),
  destroy: (id) => openIds.delete(id),
  close(id) {
    assertOpen(id);
    openIds.delete(id);
  },
};
NativeModules.TcpSockets = nativeModule;
const { createTcpServer } = require("./tcpServer");

let lastClientId = 0;

function acceptClient() {
  const id = --lastClientId;
  openIds.add(id);
  emitNativeEvent("connection", {
    id: serverId,
    info: { id, connection: { remoteAddress: "127.0.0.2" } },
  });
  return id;
}

async function listenWithClient() {
  const connections = [];
  const listener = await createTcpServer().listen(47800, (added) => connections.push(added));
  const clientId = acceptClient();
  return { listener, clientId, connection: connections[0] };
}

beforeEach(() => {
  jest.clearAllMocks();
  openIds.clear();
  busyPorts.clear();
});

it("listens on every interface and disables Nagle's algorithm", async () => {
  const { clientId } = await listenWithClient();

  expect(nativeModule.listen).toHaveBeenCalledWith(serverId, { port: 47800, host: "0.0.0.0" });
  expect(nativeModule.setNoDelay).toHaveBeenCalledWith(clientId, true);
});

it("rejects when the port is in use", async () => {
  busyPorts.add(47800);

  await expect(createTcpServer().listen(47800, () => {})).rejects.toThrow("bind failed");
});

it("reports an error of a bound listener", async () => {
  const onFailure = jest.fn();
  await createTcpServer().listen(47800, () => {}, onFailure);

  emitNativeEvent("error", { id: serverId, error: "accept failed" });

  expect(onFailure).toHaveBeenCalledTimes(1);
});

it("reports the client's address", async () => {
  const { connection } = await listenWithClient();

  expect(connection.remoteAddress).toBe("127.0.0.2");
});

it("delivers received bytes", async () => {
  const { connection, clientId } = await listenWithClient();
  const bytes = [];
  connection.onData((chunk) => bytes.push(...chunk));

  emitNativeEvent("data", { id: clientId, data: "AP8H" });

  expect(bytes).toEqual([0, 255, 7]);
});

it("calls onFlushed only once the native module has written the bytes", async () => {
  const { connection, clientId } = await listenWithClient();
  const onFlushed = jest.fn();

  connection.write(Uint8Array.of(0, 255, 7), onFlushed);
  expect(nativeModule.write).toHaveBeenCalledWith(clientId, "AP8H", 0);
  expect(onFlushed).not.toHaveBeenCalled();

  emitNativeEvent("written", { id: clientId, msgId: 0 });
  expect(onFlushed).toHaveBeenCalledTimes(1);
});

it.each(["end", "close", "error"])("ignores a write after %s", async (eventName) => {
  const { connection, clientId } = await listenWithClient();

  emitNativeEvent(eventName, { id: clientId });
  connection.write(Uint8Array.of(1), () => {});

  expect(nativeModule.write).not.toHaveBeenCalled();
});

it("reports a close once", async () => {
  const { connection, clientId } = await listenWithClient();
  const onClose = jest.fn();
  connection.onClose(onClose);

  emitNativeEvent("end", { id: clientId });
  emitNativeEvent("close", { id: clientId });
  connection.close();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it("closes the clients with the listener", async () => {
  const { listener } = await listenWithClient();

  await listener.close();

  expect(openIds.size).toBe(0);
});

it("allows a second close of the listener", async () => {
  const { listener } = await listenWithClient();
  await listener.close();

  await expect(listener.close()).resolves.toBeUndefined();
});

it("closes a client whose accept arrives after the listener closed", async () => {
  const { listener } = await listenWithClient();
  await listener.close();

  const lateClientId = acceptClient();

  expect(openIds.has(lateClientId)).toBe(false);
});
