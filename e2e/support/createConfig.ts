import type { PlaywrightTestConfig } from '@playwright/test';
import { findChromium } from '../../dev/prerequisites';

const STARTUP_TIMEOUT_MS = 180_000;

/**
 * Returns a configuration that starts the server on a newly seeded database and a production-mode
 * preview, on four ports from `firstPort`. With E2E_BASE_URL set, it uses that preview instead.
 */
export function createConfig(firstPort: number): PlaywrightTestConfig {
  const env = {
    PORT: String(firstPort),
    PREVIEW_PORT: String(firstPort + 1),
    SMTP_PORT: String(firstPort + 2),
    INBOX_PORT: String(firstPort + 3),
    DATABASE_NAME: `pitchwarden_e2e_${firstPort}`,
  };
  const previewUrl = `http://127.0.0.1:${env.PREVIEW_PORT}`;
  const webServers = [
    {
      command: 'node --import tsx dev/main.ts --reset',
      cwd: 'server',
      url: `http://127.0.0.1:${env.PORT}/health`,
    },
    { command: 'node --import tsx dev/previewServer/main.ts --production', url: previewUrl },
  ].map(webServer => ({ ...webServer, env, timeout: STARTUP_TIMEOUT_MS }));

  return {
    fullyParallel: true,
    workers: '100%',
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    webServer: process.env.E2E_BASE_URL ? undefined : webServers,
    use: {
      baseURL: process.env.E2E_BASE_URL ?? previewUrl,
      launchOptions: { executablePath: findChromium() },
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      contextOptions: { reducedMotion: 'reduce' },
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
    },
  };
}
