import {defineConfig} from '@playwright/test';
import which from 'which';

const PREVIEW_URL = 'http://localhost:8082';

export default defineConfig({
  outputDir: '../test-results',
  timeout: 120_000,
  expect: {timeout: 30_000},
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  webServer: {
    command: 'npm run preview',
    // Requesting the bundle builds it before the first test's timeout starts.
    url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=true`,
    reuseExistingServer: true,
    timeout: 600_000,
  },
});
