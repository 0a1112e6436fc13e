import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,scripts,screenshots}/test/**/*.test.ts'],
    globalSetup: ['server/test/support/check-database.ts'],
    // Node runs the TypeScript sources itself, as it does in production.
    experimental: { viteModuleRunner: false, nodeLoader: false },
    isolate: false,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
