import { test as base, expect } from '@playwright/test';
import { AppPage } from './AppPage';

/** react-native-modal logs these two in a browser. */
const ALLOWED_MESSAGES = [
  /^BackHandler is not supported on web/,
  /^Accessing element\.ref was removed/,
];

export const test = base.extend({
  /** Patterns of the errors that a test provokes on purpose. */
  expectedErrors: [[], { option: true }],

  /** Fails any test that logs an error or makes a request beyond the app's own files. */
  app: async ({ page, baseURL, expectedErrors }, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        errors.push(message.text());
      }
    });
    page.on('request', request => {
      if (!request.url().startsWith(`${baseURL}/`)) {
        errors.push(`Request to ${request.url()}`);
      }
    });
    await runTest(new AppPage(page));
    const patterns = [...ALLOWED_MESSAGES, ...expectedErrors];
    expect(errors.filter(error => !patterns.some(pattern => pattern.test(error)))).toEqual([]);
  },
});

export { expect };
