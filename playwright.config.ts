import {defineConfig} from '@playwright/test';
import {getChromiumLaunchOptions} from './dev/server/chromium';

export default defineConfig({
  globalSetup: './test/support/buildPreview.ts',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: {timeout: 20_000},
  forbidOnly: Boolean(process.env.CI),
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-IE',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'browser', testDir: 'test/browser'},
    {name: 'screenshots', testDir: 'test/screenshots', timeout: 600_000},
  ],
});
