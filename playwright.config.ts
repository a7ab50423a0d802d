import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  findChromiumPath,
  getDatabaseUrl,
  METRO_PORT,
} from './e2e/support/environment';

const METRO_URL = `http://localhost:${METRO_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: METRO_URL,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    trace: 'retain-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: [
    {
      name: 'server',
      command: '.venv/bin/python -m dev.main --reset',
      cwd: 'server',
      env: { PORT: String(API_PORT), DATABASE_URL: getDatabaseUrl() },
      url: `http://127.0.0.1:${API_PORT}/health`,
      timeout: 120_000,
    },
    {
      name: 'metro',
      command: `npx react-native start --port ${METRO_PORT} --no-interactive`,
      // Requesting the bundle keeps its first build out of the tests' timeout.
      url: `${METRO_URL}/dev/phoneEntry.bundle?platform=web`,
      timeout: 600_000,
    },
  ],
});
