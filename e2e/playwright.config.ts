import { defineConfig } from '@playwright/test'
import { findChromium, previewUrl, serverUrls } from './support/environment'
import { FAKE_MEDIA_ARGUMENTS } from './support/fake-media'

const serverPorts = serverUrls.map((url) => new URL(url).port).join(' ')
const serverModule = process.env.LIAISE_E2E_SERVER ?? 'dev.temporary_server'
const exportPreview = 'npx expo export --platform web'
const servePreview = `npx sirv dist --quiet --single --port ${new URL(previewUrl).port}`

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: FAKE_MEDIA_ARGUMENTS },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    { name: 'benchmarks', testDir: 'benchmarks', timeout: 300_000 },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 180_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      command: `.venv/bin/python -m ${serverModule} ${serverPorts}`,
      cwd: '../apps/server',
      url: `${serverUrls[1]}/health/ready`,
      timeout: 400_000,
      // Lets it drop its temporary database.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
    },
    {
      command: `${exportPreview} && ${servePreview}`,
      cwd: '../apps/mobile/dev',
      url: previewUrl,
      timeout: 400_000,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
})
