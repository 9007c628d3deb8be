import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = Number(process.env.TEST_PORT ?? 4310);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 180000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 30000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Helsinki',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    command: `npm run preview -- --port ${PORT} --strictPort`,
    url: `http://127.0.0.1:${PORT}`,
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'tasks', testDir: 'test/tasks' },
    { name: 'bench', testDir: 'test/bench', timeout: 900000 },
  ],
});
