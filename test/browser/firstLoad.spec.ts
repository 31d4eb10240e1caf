import { measureFirstLoadKb } from '../../bench/support/firstLoadSize';
import { webRoot } from './support/buildWebApp';
import { expect, test } from './support/fixtures';
import { waitForScreen } from './support/waitForScreen';

for (const locale of ['en-GB', 'es-ES', 'it-IT']) {
  test(`the Calendar needs at most 680 kB of gzipped scripts in ${locale}`, async ({
    env,
    openScreen,
  }) => {
    const { manager } = await env.createAgency();
    const page = await openScreen(manager, 'Calendar', { locale });
    await waitForScreen(page);

    expect(await measureFirstLoadKb(page, webRoot)).toBeLessThanOrEqual(680);
  });
}
