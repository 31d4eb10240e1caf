import AxeBuilder from '@axe-core/playwright';
import { chunks, groupBy } from '@salver/core/collections';
import { screenUrl } from '@salver/core/screens';
import { FAILURE_TITLE, getPathParams, SCREEN_CASES } from '../support/screenCases';
import { createScreenFixture } from '../support/screenFixture';
import { expect, test } from './support/fixtures';
import { waitForScreen } from './support/waitForScreen';

/** Screens share a test so that each does not need a server of its own. */
const SCREENS_PER_TEST = 12;
const DISPLAYS = [
  { device: 'phone', colorScheme: 'dark' },
  { device: 'pc', colorScheme: 'light' },
];

test.use({ envOptions: { withProviders: true, withMail: true } });

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

const batches = [...groupBy(SCREEN_CASES, ({ viewer }) => viewer)].flatMap(([viewer, cases]) =>
  chunks(
    cases.map(({ screen }) => screen),
    SCREENS_PER_TEST,
  ).map((screens) => ({ viewer, screens })),
);

for (const display of DISPLAYS) {
  for (const { viewer, screens } of batches) {
    test(`axe finds no serious violation (${viewer}, ${display.device}): ${screens.join(', ')}`, async ({
      env,
      openScreen,
    }) => {
      const { viewers, params } = await createScreenFixture(env);
      const page = await openScreen(viewers[viewer], 'Privacy', display);

      for (const screen of screens) {
        const url = screenUrl(screen, getPathParams(screen, params));
        await page.goto(url);
        await waitForScreen(page);
        expect.soft(new URL(page.url()).pathname).toBe(url);
        expect.soft(await page.getByText(FAILURE_TITLE).count(), screen).toBe(0);
        expect.soft(await listSeriousViolations(page), screen).toEqual([]);
      }
    });
  }
}
