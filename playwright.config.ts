import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-SG',
    timezoneId: 'Asia/Singapore',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.shots.ts',
      timeout: 600_000,
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    },
    {
      name: 'benchmarks',
      testDir: 'benchmarks/screens',
      testMatch: '*.timing.ts',
      timeout: 900_000,
    },
  ],
  webServer: [
    {
      command: `poetry -C server run python -m dev --temporary --seed --port ${API_PORT} --preview-port ${PREVIEW_PORT}`,
      url: `${API_URL}/health`,
      timeout: 180_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: `vite build ${VITE_OPTIONS} && vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT} --strictPort`,
      env: { VITE_API_BASE_URL: API_URL },
      url: PREVIEW_URL,
      timeout: 180_000,
    },
  ],
});
