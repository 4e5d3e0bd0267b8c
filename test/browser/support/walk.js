import assert from 'node:assert/strict';
import { openSetting, see, tap, text } from './controls.js';
import { screenshot, seriousViolations } from './inspect.js';

export const MARKUP = '<img src=x onerror=alert(1)> <b>Bar</b>';
export const UNBROKEN = 'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh';

// These two run in the page.

function motionEnded() {
  const ending = document
    .getAnimations()
    .filter(({ effect }) => effect.getTiming().iterations < Infinity);
  return Promise.allSettled(ending.map(({ finished }) => finished));
}

function layoutFaults() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility());
  const nameOf = (node) => node.ariaLabel ?? node.textContent;

  const clipped = shown('[dir=auto]').filter(
    (node) => node.getBoundingClientRect().right > window.innerWidth + 1,
  );
  // Eleven bars share a phone's width. Their legend opens the same answers, and is checked.
  const isBar = (node) => /^Score \d+: /.test(nameOf(node));
  const small = shown('[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]')
    .filter((node) => Math.min(node.offsetWidth, node.offsetHeight) < 44)
    .filter((node) => !isBar(node));
  return [
    ...clipped.map((node) => `cut off: ${nameOf(node)}`),
    ...small.map((node) => `${node.offsetWidth}×${node.offsetHeight} px: ${nameOf(node)}`),
    ...[...document.querySelectorAll('img[src="x"], b')].map((node) => `markup: ${node.outerHTML}`),
  ];
}

/**
 * Ways to look at screens. Each waits for its `words`, then checks access, fit, touch targets and
 * markup, and that no text is `unwanted`. The test fails at its end, with the faults of every screen.
 */
export function startWalk(t, page, prefix, { unwanted } = {}) {
  const faults = [];
  t.after(() => assert.deepEqual(faults, []));
  // A long list always ends in "Loading more", out of view.
  const loading = page.getByRole('progressbar', { name: /^(?!Loading more$)/ });

  async function inspect(name, words) {
    await see(page, words);
    await loading.first().waitFor({ state: 'hidden' });
    await page.evaluate(motionEnded);
    const found = [...(await seriousViolations(page)), ...(await page.evaluate(layoutFaults))];
    if (unwanted) found.push(...(await text(page, unwanted).allTextContents()));
    faults.push(...found.map((fault) => `${prefix}-${name}: ${fault}`));
    await screenshot(page, `${prefix}-${name}`);
  }

  /** Looks at what `opening` leads to, goes `further` from there, and comes back by `leave`. */
  async function enter(opening, name, words, { further, leave = 'Back' } = {}) {
    await opening;
    await inspect(name, words);
    await further?.();
    await tap(page, leave);
  }

  const visitSetting = (title, words, further) =>
    enter(openSetting(page, title), title.toLowerCase().replaceAll(' ', '-'), words, { further });

  return { page, inspect, enter, visitSetting };
}
