import assert from 'node:assert/strict';
import { eventually } from '../../support/eventually.js';
import { button, openTab } from './controls.js';

export const listOn = (page, name) => page.getByRole('region', { name, exact: true });

/** The names of the rows in view, top to bottom. Rows are recycled, so only their place tells. */
export const rowsOf = (list) =>
  list.evaluate((scroller) => {
    const view = scroller.getBoundingClientRect();
    return [...scroller.querySelectorAll('[role=button][aria-label]')]
      .map((row) => ({ name: row.ariaLabel, box: row.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > view.top && box.top < view.bottom)
      .sort((a, b) => a.box.top - b.box.top)
      .map(({ name }) => name);
  });

/** Waits until the rows in view are exactly these, by the part of each that `pattern` captures. */
export const expectRows = (list, pattern, expected) =>
  eventually(async () => {
    const shown = (await rowsOf(list)).map((name) => name.match(pattern)?.[1]);
    assert.deepEqual(shown, expected);
  });

export const scrollBy = (list, pixels) =>
  list.evaluate(async (scroller, by) => {
    scroller.scrollTop += by;
    await new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));
  }, pixels);

export async function applyFilters(page, fill) {
  await button(page, /^Filters/).click();
  await fill();
  await button(page, 'Show results').click();
  await button(page, 'Show results').waitFor({ state: 'hidden' });
}

export async function openTicket(page, { number }) {
  await openTab(page, 'Tickets');
  await button(page, new RegExp(`^#${number} `)).click();
  const timeline = page.getByRole('log', { name: 'Timeline' });
  await timeline.getByText('opened the ticket').waitFor();
  return timeline;
}

export async function comment(page, text) {
  await page.getByLabel('Comment', { exact: true }).fill(text);
  await button(page, 'Send').click();
  await page.getByRole('log').getByText(text, { exact: true }).waitFor();
}
