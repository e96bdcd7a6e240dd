import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

// Apart from the ports of `npm run dev`, so that both can run at once.
const SERVER_PORT = 18000;
const PREVIEW_PORT = 18090;
const apiUrl = `http://127.0.0.1:${SERVER_PORT}`;
const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;

export default defineConfig({
  timeout: 60_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
    { name: 'bench', testDir: 'bench', testMatch: 'screens.ts' },
  ],
  webServer: [
    {
      name: 'server',
      command: `poetry -P server run hereabouts-server serve --port ${SERVER_PORT}`,
      env: {
        CORS_ORIGINS: previewUrl,
        DATABASE_URL: 'sqlite:///e2e.db',
        RATE_LIMIT_NEW_LISTS: '10000/hour',
      },
      url: `${apiUrl}/health`,
      stderr: 'ignore',
      reuseExistingServer: !process.env.CI,
    },
    {
      name: 'preview',
      command: `metro serve --config dev/metro.config.js --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      env: { PREVIEW_API_URL: apiUrl, PREVIEW_MODE: 'release' },
      // Waiting for the bundle keeps the first build out of the tests' timeouts.
      url: `${previewUrl}/dev/index.bundle?platform=web&dev=false&minify=false&lazy=false`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
