import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Tests run against the compiled workspaces, as production does, and Node loads them directly.
  test: {
    include: ['{core,gazetteer,server,dev/server}/test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    server: { deps: { external: [/\/dist\//] } },
    // Each file starts its own server and database; sharing the loaded modules saves seconds per file.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
