import { expect, test as baseTest } from '@playwright/test';
import { startDevServer } from '../../test/support/devServerProcess';
import { createServerClient } from './serverClient';

const DEFAULT_API_ORIGIN = 'http://127.0.0.1:3000';

/** Friday at noon in New York, in the week 2027-01-04. */
const START_TIME = '2027-01-08T17:00:00Z';

/** Each test opens the app, signed out, against a freshly seeded demo league at START_TIME. */
export const test = baseTest.extend({
  devServer: [
    async ({}, provideFixture) => {
      const devServer = await startDevServer();
      await provideFixture(devServer);
      await devServer.stop();
    },
    { scope: 'worker' },
  ],

  server: async ({ devServer, request }, provideFixture) => {
    const server = createServerClient(request, devServer.baseUrl);
    await server.resetData('demo', START_TIME);
    await provideFixture(server);
  },

  page: async ({ page, server }, provideFixture) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.message));
    await page.route(`${DEFAULT_API_ORIGIN}/**`, (route) =>
      route.continue({ url: route.request().url().replace(DEFAULT_API_ORIGIN, server.baseUrl) }),
    );
    await page.goto('/');
    await provideFixture(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
