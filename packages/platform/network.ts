import type { Unsubscribe } from "./system";

export type TcpConnection = {
  remoteAddress: string;
  /** A no-op once the connection is closed. `onFlushed` runs when the bytes leave the backlog. */
  write(bytes: Uint8Array, onFlushed: () => void): void;
  /** Closes at once and may discard unflushed bytes. Idempotent. */
  close(): void;
  onData(listener: (chunk: Uint8Array) => void): void;
  /** Runs once, whichever side closed the connection. */
  onClose(listener: () => void): void;
};

export type TcpListener = {
  port: number;
  /** Stops listening and closes every accepted connection. Idempotent. */
  close(): Promise<void>;
};

export type TcpServer = {
  /** Rejects when `port` cannot be bound. `onFailure` runs if the bound listener fails later. */
  listen(
    port: number,
    onConnection: (connection: TcpConnection) => void,
    onFailure?: () => void,
  ): Promise<TcpListener>;
};

export type HostAdvertisement = {
  hostId: string;
  eventName: string;
  port: number;
};

export type DiscoveredHost = HostAdvertisement & { address: string };

export type HostDiscovery = {
  /** Resolves to the function that withdraws the advertisement. */
  publish(advertisement: HostAdvertisement): Promise<() => void>;
  /** Calls `listener` with the full list after each change. Scans may run concurrently. */
  scan(listener: (hosts: DiscoveredHost[]) => void): Unsubscribe;
};

export type NetworkState = {
  isWifiConnected: boolean;
  /** This device's IPv4 address, or null when the platform reports no usable one. */
  address: string | null;
};

export type LocalNetworkPermission = "granted" | "denied" | "unknown";

export type LocalNetwork = {
  getState(): Promise<NetworkState>;
  subscribe(onChange: () => void): Unsubscribe;
  checkPermission(): Promise<LocalNetworkPermission>;
  openSettings(): Promise<void>;
};
