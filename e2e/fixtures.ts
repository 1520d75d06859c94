import { expect, test as baseTest } from '@playwright/test';

import { type AppDriver, createAppDriver } from './createAppDriver';

/** Provides `app`, and fails a test that logs an error. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page }, runTest) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );

    await runTest(createAppDriver(page));

    expect(errors).toEqual([]);
  },
});
