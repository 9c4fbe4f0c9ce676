export * from "./connectSocketIo";
export * from "./createHelperClient";
export * from "./helperTypes";
