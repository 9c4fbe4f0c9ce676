export { DEFAULT_PORT, listenOnFreePort } from "./portSelection";
export type { ServerSocket, SocketServer } from "./serverTypes";
export { createSocketEndpoint } from "./socketEndpoint";
