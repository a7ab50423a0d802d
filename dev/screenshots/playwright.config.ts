import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { findChromiumPath } from '../../e2e/support/environment';
import {
  API_PORT,
  DATABASE_URL,
  IS_API_EXTERNAL,
  IS_METRO_EXTERNAL,
  METRO_PORT,
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  VIEWPORTS,
} from './environment';
import type { RunOptions } from './scene';

const METRO_URL = `http://localhost:${METRO_PORT}`;
const LOCALES = { en: 'en-GB', de: 'de-DE' };

export default defineConfig<RunOptions>({
  testDir: 'scenes',
  testMatch: '*.ts',
  outputDir: path.join(OUTPUT_DIRECTORY, 'failures'),
  fullyParallel: true,
  reporter: 'list',
  timeout: 240_000,
  use: {
    actionTimeout: 15_000,
    baseURL: METRO_URL,
    timezoneId: 'Europe/Berlin',
    viewport: VIEWPORTS[390],
    // Keeps typing dots and fades out of the captures.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: (['en', 'de'] as const).flatMap(language =>
    [1, 2].map(fontScale => ({
      name: `${language}-${fontScale * 100}`,
      use: { language, fontScale, locale: LOCALES[language] },
    })),
  ),
  webServer: [
    {
      name: 'server',
      command: `.venv/bin/python -m dev.main ${IS_API_EXTERNAL ? '' : '--reset'}`,
      cwd: SERVER_DIRECTORY,
      env: { PORT: String(API_PORT), DATABASE_URL },
      url: `http://127.0.0.1:${API_PORT}/health`,
      reuseExistingServer: IS_API_EXTERNAL,
      timeout: 120_000,
    },
    {
      name: 'metro',
      command: `npx react-native start --port ${METRO_PORT} --no-interactive`,
      cwd: ROOT_DIRECTORY,
      url: `${METRO_URL}/dev/phoneEntry.bundle?platform=web`,
      reuseExistingServer: IS_METRO_EXTERNAL,
      timeout: 600_000,
    },
  ],
});
