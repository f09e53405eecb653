import "dotenv/config";
import { defineConfig } from "vitest/config";

import { BrowserFirstSequencer } from "./support/BrowserFirstSequencer.ts";

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ["contracts/**/*.test.ts", "server/**/*.test.ts", "browser/**/*.test.ts"],
    globalSetup: "support/server/globalSetup.ts",
    // Each file has its own server, so workers can keep their loaded modules.
    isolate: false,
    // A worker often waits for PostgreSQL. Five stay under its default of 100 connections.
    maxWorkers: 5,
    sequence: { sequencer: BrowserFirstSequencer },
    // .ci/run reads the report for its last line.
    reporters: ["default", ["json", { outputFile: "vitest-report.json" }]],
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
