import { readFile } from 'node:fs/promises';

/** Clicks `button`, and resolves to the name and bytes of the file that the browser downloads. */
export async function clickAndDownload(button) {
  const [download] = await Promise.all([
    button.page().waitForEvent('download', { timeout: 60_000 }),
    button.click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
