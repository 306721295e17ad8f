import { defineConfig } from '@playwright/test';
import { createConfig } from './e2e/support/createConfig';

export default defineConfig({
  ...createConfig(Number(process.env.E2E_PORT ?? 4100)),
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  outputDir: 'test-results/e2e',
});
