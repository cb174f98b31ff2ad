import { defineConfig } from "vitest/config";

export default defineConfig({ test: { include: ["test/phone/*.check.ts"], testTimeout: 120_000 } });
