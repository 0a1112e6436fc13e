import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['server/test/faults/*.faults.ts'],
    experimental: { viteModuleRunner: false, nodeLoader: false },
    fileParallelism: false,
    // Each scenario runs in a `beforeAll` hook, and its tests check the outcome.
    hookTimeout: 600_000,
    reporters: ['verbose'],
  },
});
