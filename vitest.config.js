import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,scripts,screenshots}/test/**/*.test.ts'],
    globalSetup: ['server/test/support/global-setup.ts'],
    // Node runs the TypeScript sources itself, as it does in production.
    experimental: { viteModuleRunner: false, nodeLoader: false },
    isolate: false,
    // The default leaves a core unused, but a worker often waits for MongoDB or a child process.
    maxWorkers: '100%',
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
