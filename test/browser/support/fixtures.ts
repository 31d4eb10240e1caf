import { test as base, expect } from '@playwright/test';
import { screenUrl } from '@salver/core/screens';
import { startStage } from '../../support/stage';
import { webRoot } from './buildWebApp';

export const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true },
  tablet: { viewport: { width: 820, height: 1180 }, hasTouch: true },
  pc: { viewport: { width: 1440, height: 900 } },
};

/** The browser's own report of a refused request or a lost network, which the app then handles. */
const NETWORK_REPORT = /Failed to load resource|WebSocket connection/;

export const test = base.extend({
  /** Passed to `startStage`. */
  stageOptions: [{}, { option: true }],

  async stage({ stageOptions }, use) {
    const stage = await startStage({ webRoot, ticking: true, ...stageOptions });
    await use(stage);
    await stage.stop();
  },

  /**
   * Opens a screen in a browser of its own, signed in as the person unless that is null.
   * The test fails if the page logs an error or a warning.
   */
  async open({ browser, stage }, use) {
    const complaints = [];
    async function open(person, screen = 'Calendar', options = {}) {
      const { params, device = 'pc', position, ...contextOptions } = options;
      const localStorage = person
        ? [{ name: 'session', value: JSON.stringify(await person.signIn()) }]
        : [];
      const context = await browser.newContext({
        ...DEVICES[device],
        baseURL: stage.url,
        locale: 'en-GB',
        timezoneId: 'Europe/Rome',
        serviceWorkers: 'block',
        storageState: { cookies: [], origins: [{ origin: stage.url, localStorage }] },
        ...(position && { permissions: ['geolocation'], geolocation: geolocation(position) }),
        ...contextOptions,
      });
      context.on('weberror', (error) => complaints.push(error.error().stack));
      context.on('console', (message) => {
        const isComplaint = ['error', 'warning'].includes(message.type());
        const isOurs =
          !NETWORK_REPORT.test(message.text()) && !message.text().includes('by Playwright');
        if (isComplaint && isOurs) complaints.push(message.text());
      });
      await context.clock.setSystemTime(stage.clock.now());
      const page = await context.newPage();
      await page.goto(screenUrl(screen, params));
      return page;
    }
    await use(open);
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(complaints, 'the console stays clean').toEqual([]);
  },

  /** Sets the server's clock and every browser's together, and runs the timed work that is due. */
  async travelTo({ browser, stage }, use) {
    await use(async (at) => {
      stage.clock.set(at);
      await Promise.all(
        browser.contexts().map((context) => context.clock.setSystemTime(stage.clock.now())),
      );
      await stage.server.runTimedWork();
    });
  },
});

const geolocation = ({ lat, lng, accuracyM = 10 }) => ({
  latitude: lat,
  longitude: lng,
  accuracy: accuracyM,
});

export const moveTo = (page, position) => page.context().setGeolocation(geolocation(position));

export { expect };
