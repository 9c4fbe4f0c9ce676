import type * as z from "zod/mini";

import {
  type HelperMessages,
  type HostMessages,
  helperMessageSchemas,
  hostMessageSchemas,
} from "./messageSchemas";

/** The part of a server socket or a client socket that carries messages. */
export type MessageSocket = {
  on(eventName: string, listener: (payload: unknown) => void): unknown;
  emit(eventName: string, payload: unknown): unknown;
};

/** Typed messages over a socket. A listener receives only payloads that pass their schema. */
type MessageChannel<TIncoming, TOutgoing> = {
  on<TName extends keyof TIncoming & string>(
    name: TName,
    listener: (payload: TIncoming[TName]) => void,
  ): void;
  send<TName extends keyof TOutgoing & string>(name: TName, payload: TOutgoing[TName]): void;
};

export type HostChannel = MessageChannel<HelperMessages, HostMessages>;
export type HelperChannel = MessageChannel<HostMessages, HelperMessages>;

function createChannel<TIncoming, TOutgoing>(
  socket: MessageSocket,
  schemas: { [TName in keyof TIncoming]: z.ZodMiniType<TIncoming[TName]> },
  onInvalidMessage: () => void,
): MessageChannel<TIncoming, TOutgoing> {
  return {
    on(name, listener) {
      socket.on(name, (payload) => {
        const result = schemas[name].safeParse(payload);
        if (result.success) listener(result.data);
        else onInvalidMessage();
      });
    },
    send(name, payload) {
      socket.emit(name, payload);
    },
  };
}

export function createHostChannel(
  socket: MessageSocket,
  onInvalidMessage: () => void,
): HostChannel {
  return createChannel<HelperMessages, HostMessages>(
    socket,
    helperMessageSchemas,
    onInvalidMessage,
  );
}

export function createHelperChannel(
  socket: MessageSocket,
  onInvalidMessage: () => void,
): HelperChannel {
  return createChannel<HostMessages, HelperMessages>(socket, hostMessageSchemas, onInvalidMessage);
}
