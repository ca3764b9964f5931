import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const VIEWPORTS = { regular: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

const screenshotProjects = (['light', 'dark'] as const).flatMap((colorScheme) =>
  Object.values(VIEWPORTS).map((viewport) => ({
    name: `screenshots-${colorScheme}-${viewport.width}`,
    testMatch: 'screenshots/*.ts',
    use: { colorScheme, viewport, deviceScaleFactor: 2 },
  })),
);

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: VIEWPORTS.regular,
    locale: 'en-GB',
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [{ name: 'flows', testMatch: '*.spec.ts' }, ...screenshotProjects],
});
