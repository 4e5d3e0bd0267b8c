import { assertAccessible, screenshot } from './inspect.js';

/** Checks what the page shows in both colour schemes, and takes its picture, also when narrow. */
export async function inspectLooks(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((drawn) => requestIdleCallback(drawn)));
    await assertAccessible(page);
    await screenshot(page, `${name}-${colorScheme}`);
  }
  if (!process.env.SCREENSHOTS) return;
  const size = page.viewportSize();
  await page.setViewportSize({ ...size, width: 320 });
  await page.evaluate(() => new Promise((drawn) => setTimeout(drawn, 300)));
  await screenshot(page, `${name}-narrow`);
  await page.setViewportSize(size);
}
