import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["packages/**/*.test.ts", "dev/**/*.test.ts"],
    setupFiles: ["./vitest.setup.mts"],
    testTimeout: 60_000,
  },
});
