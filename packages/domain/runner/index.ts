export * from "./runnerSchema";
