import { defineConfig } from 'vitest/config';

// Vitest runs `*.test.ts`. Jest runs `*.test.tsx`, which import React Native.
export default defineConfig({
  test: { include: ['{src,dev,plugins,test,tools}/**/*.test.ts'], testTimeout: 60_000 },
});
