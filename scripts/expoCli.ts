import { spawn } from "node:child_process";
import { once } from "node:events";

/** Runs the Expo CLI with no network access. Rejects when it exits with a non-zero code. */
export async function runExpo(projectDirectory: string, args: string[]): Promise<void> {
  const child = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: projectDirectory,
    stdio: "inherit",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // Without this, the dev server advertises itself on the local network.
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      BROWSER: "none",
    },
  });
  const [exitCode] = await once(child, "exit");
  if (exitCode !== 0) throw new Error(`expo ${args.join(" ")} exited with code ${exitCode}`);
}
