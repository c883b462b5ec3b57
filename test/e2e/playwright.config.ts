import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const path = CHROMIUM_NAMES.flatMap(name =>
    directories.map(directory => join(directory, name)),
  ).find(existsSync);
  if (path === undefined) {
    throw new Error(
      `None of these programs is on PATH: ${CHROMIUM_NAMES.join(', ')}`,
    );
  }
  return path;
}

// Workers inherit the variable. Runs at the same time must not empty each other's output directory.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  globalSetup: './helpers/startPreview.ts',
  outputDir: `../../output/e2e/${process.env.E2E_RUN_ID}`,
  workers: 1,
  reporter: 'list',
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'journeys', testDir: 'journeys', timeout: 120_000 },
    // Chromium applies text-size-adjust, which stands for the font scale, only as a mobile browser.
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 600_000,
      use: { isMobile: true },
    },
  ],
});
