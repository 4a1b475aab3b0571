import { defineConfig } from '@playwright/test'
import { findChromium } from './e2e/support/findChromium.js'

export default defineConfig({
  workers: 2,
  retries: 0,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'] }
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' }
  ]
})
