import { existsSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const port = process.env.PORT ?? '5174';
const baseURL = `http://127.0.0.1:${port}`;

export const previewServer = { command: 'npm run dev', url: baseURL, env: { PORT: port } };

function findChromium() {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => ['chromium', 'chromium-browser'].map(name => path.join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error('chromium is not on PATH; set CHROMIUM_PATH to its executable');
  }
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: previewServer,
});
