import { defineConfig } from 'vitest/config';

export default defineConfig({
  // shared/ would otherwise load the app's copies of these packages.
  resolve: { dedupe: ['zod', 'eventemitter3', '@noble/ciphers'] },
  test: { testTimeout: 30_000, hookTimeout: 30_000, expect: { poll: { timeout: 10_000 } } },
});
