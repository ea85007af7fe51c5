import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { expoEnvironment, previewPort } from '../dev/environment';

function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    console.error('Chromium is missing. Put it on PATH or set CHROMIUM_PATH.');
    process.exit(1);
  }
  return executablePath;
}

export default defineConfig({
  globalSetup: './support/start-server.js',
  globalTeardown: './support/stop-server.js',
  outputDir: '../output/playwright',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  // The first page load waits for a cold Metro bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  projects: [
    { name: 'browser', testDir: 'browser' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--use-fake-device-for-media-stream',
      ],
    },
  },
  webServer: {
    command: `npx expo start dev/preview --port ${previewPort}`,
    cwd: '..',
    env: expoEnvironment,
    port: Number(previewPort),
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
