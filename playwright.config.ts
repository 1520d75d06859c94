import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS } from './e2e/chromium';

const baseURL = `http://localhost:${process.env.PORT ?? 8090}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  reporter: 'dot',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    baseURL,
    launchOptions: LAUNCH_OPTIONS,
    viewport: { width: 390, height: 800 },
  },
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: 'npm run dev',
    url: `${baseURL}/dev/index.bundle?platform=web&dev=true`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
