import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Each test builds its own context, so files can share imported modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
