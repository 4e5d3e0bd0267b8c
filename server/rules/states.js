// What timed rules remember. A rule that judges each site alone has a row for each site, so that a
// write reads and changes only those of its own sites.
import { overwriting } from '../db/rows.js';

const NO_SITE = '';

export async function saveState(tx, rule, state) {
  const text = JSON.stringify(state);
  if (text === rule.state) return;
  await tx.update('alert_rules').set({ state: text }).where('id', '=', rule.id).execute();
  rule.state = text; // One write may run its rules more than once.
}

const siteKeyOf = ({ rule, siteId }) => ({ ruleId: rule.id, siteId: siteId ?? NO_SITE });
const asText = ({ ruleId, siteId }) => `${ruleId} ${siteId}`;

async function readSiteStates(tx, keys) {
  if (keys.length === 0) return new Map();
  const every = (column) => [...new Set(keys.map((key) => key[column]))];
  const rows = await tx
    .select('rule_site_states', { ruleId: every('ruleId'), siteId: every('siteId') })
    .select(['ruleId', 'siteId', 'state'])
    .execute();
  return new Map(rows.map((row) => [asText(row), row.state]));
}

/** Gives the means to look up the state of any of these watches. */
export async function loadWatchStates(tx, watches) {
  const atSites = await readSiteStates(
    tx,
    watches.filter(({ rule }) => rule.perSite).map(siteKeyOf),
  );
  return (watch) =>
    JSON.parse(
      watch.rule.perSite ? (atSites.get(asText(siteKeyOf(watch))) ?? '{}') : watch.rule.state,
    );
}

/** Takes watches with their new `state`. */
export async function saveWatchStates(tx, watches) {
  const rows = [];
  for (const watch of watches) {
    if (watch.rule.perSite) rows.push({ ...siteKeyOf(watch), state: JSON.stringify(watch.state) });
    else await saveState(tx, watch.rule, watch.state);
  }
  await tx.insert('rule_site_states', rows, overwriting(['state'], 'ruleId', 'siteId'));
}

export async function forgetStates(tx, rule) {
  await saveState(tx, rule, {});
  await tx.remove('rule_site_states').where('ruleId', '=', rule.id).execute();
}
