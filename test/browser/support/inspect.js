import assert from 'node:assert/strict';
import path from 'node:path';
import axe from 'axe-core';

/** The serious and critical accessibility violations in what the page now shows. */
export async function seriousViolations(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

export const assertAccessible = async (page) => assert.deepEqual(await seriousViolations(page), []);

/** Saves NAME.png in the folder that SCREENSHOTS names. Without that setting it saves nothing. */
export async function screenshot(page, name) {
  if (!process.env.SCREENSHOTS) return;
  await page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}.png`) });
}
