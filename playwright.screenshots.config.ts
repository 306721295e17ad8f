import { defineConfig } from '@playwright/test';
import { createConfig } from './e2e/support/createConfig';

export default defineConfig({
  ...createConfig(Number(process.env.E2E_PORT ?? 4110)),
  globalSetup: './e2e/support/seededUsers.ts',
  testDir: 'e2e/screenshots',
  testMatch: '*.ts',
  outputDir: 'test-results/screenshots',
});
