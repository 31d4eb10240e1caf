import { test as base, expect } from '@playwright/test';
import { screenUrl } from '@salver/core/screens';
import { startTestEnv } from '../../support/testEnv';
import { webRoot } from './buildWebApp';

export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
  tablet: { viewport: { width: 820, height: 1180 }, hasTouch: true },
  pc: { viewport: { width: 1440, height: 900 } },
};

/** Logged by Chromium for a failed request, or by Playwright. The app does not write them. */
const IGNORED_CONSOLE_MESSAGE = /Failed to load resource|WebSocket connection|by Playwright/;

const toGeolocation = ({ lat, lng, accuracyM = 10 }) => ({
  latitude: lat,
  longitude: lng,
  accuracy: accuracyM,
});

function collectConsoleErrors(context, consoleErrors) {
  context.on('weberror', (error) => consoleErrors.push(error.error().stack));
  context.on('console', (message) => {
    const isErrorOrWarning = ['error', 'warning'].includes(message.type());
    if (isErrorOrWarning && !IGNORED_CONSOLE_MESSAGE.test(message.text())) {
      consoleErrors.push(message.text());
    }
  });
}

export const test = base.extend({
  /** Passed to `startTestEnv`. */
  envOptions: [{}, { option: true }],

  async env({ envOptions }, use) {
    const env = await startTestEnv({ webRoot, ticking: true, ...envOptions });
    await use(env);
    await env.stop();
  },

  /**
   * Opens `screen` in a new browser context, signed in as `user`, or signed out if `user` is null.
   * The test fails if the page logs an error or a warning.
   */
  async openScreen({ browser, env }, use) {
    const consoleErrors = [];
    await use(async (user, screen = 'Calendar', options = {}) => {
      const { params, device = 'pc', position, ...contextOptions } = options;
      const localStorage = user
        ? [{ name: 'session', value: JSON.stringify(await user.signIn()) }]
        : [];
      const context = await browser.newContext({
        ...DEVICES[device],
        baseURL: env.url,
        locale: 'en-GB',
        timezoneId: 'Europe/Rome',
        serviceWorkers: 'block',
        storageState: { cookies: [], origins: [{ origin: env.url, localStorage }] },
        ...(position && { permissions: ['geolocation'], geolocation: toGeolocation(position) }),
        ...contextOptions,
      });
      collectConsoleErrors(context, consoleErrors);
      await context.clock.setSystemTime(env.clock.now());
      const page = await context.newPage();
      await page.goto(screenUrl(screen, params));
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(consoleErrors, 'console errors and warnings').toEqual([]);
  },

  /** Sets the clocks of the server and of every browser, and runs the scheduled jobs that are due. */
  async advanceClockTo({ browser, env }, use) {
    await use(async (time) => {
      env.clock.set(time);
      await Promise.all(
        browser.contexts().map((context) => context.clock.setSystemTime(env.clock.now())),
      );
      await env.server.runTimedWork();
    });
  },
});

export const setPosition = (page, position) =>
  page.context().setGeolocation(toGeolocation(position));

export { expect };
