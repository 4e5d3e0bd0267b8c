// Finds controls as a person would, by their names. Other tabs and screens under the top one are
// in the page, hidden, so text is matched only where it is visible.

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const tap = (scope, name) => button(scope, name).click();

export const text = (scope, words) =>
  scope.getByText(words, { exact: true }).filter({ visible: true });

export const see = (scope, words) => text(scope, words).first().waitFor();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const choose = (scope, name) => scope.getByRole('radio', { name }).click();

export const openRow = (page, title) =>
  page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) })
    .click();

export const field = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

export async function fill(scope, values) {
  for (const [label, value] of Object.entries(values)) {
    await field(scope, label).fill(value);
  }
}

export async function pick(page, label, option) {
  await page.getByRole('button', { name: new RegExp(`^${label}: `) }).click();
  await choose(page.getByRole('dialog').last(), option);
}

export async function openSetting(page, title) {
  await openTab(page, 'Settings');
  await openRow(page, title);
}

export const shownText = (page, name) =>
  page.getByTestId(name).filter({ visible: true }).textContent();
