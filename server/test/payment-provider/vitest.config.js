import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['server/test/payment-provider/adapter.conformance.ts'],
    experimental: { viteModuleRunner: false, nodeLoader: false },
    testTimeout: 60_000,
  },
});
