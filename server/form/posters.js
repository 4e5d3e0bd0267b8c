import { setImmediate as nextTurn } from 'node:timers/promises';
import QRCode from 'qrcode';
import { malformed, notFound } from '../problems.js';
import { listSites } from '../sites/sites.js';
import { posterKeyOf } from '../surveys/surveys.js';
import { render } from './pages.js';
import { pathTo, queryString } from './visit.js';

const POSTERS_AT_ONCE = 100;
const HOST = /^[\w.:[\]-]{1,260}$/;

export function originOf({ protocol, host }) {
  if (!HOST.test(host)) throw malformed('The Host header is malformed');
  return `${protocol === 'https' ? 'https' : 'http'}://${host}`;
}

async function sitesToPrint({ address: { all, cursor }, survey, site, db }) {
  if (!all) return { items: [site] };
  if (all !== posterKeyOf(survey)) throw notFound('Form');
  const filter = { surveyId: survey.id, archived: 'false', cursor, limit: POSTERS_AT_ONCE };
  const page = await listSites(db, filter);
  return page.items.length > 0 ? page : { items: [site] };
}

/** `root` is the address at which respondents reach the server. */
export async function postersPage(reply, visit, root) {
  const { formCode, all } = visit.address;
  const { items, nextCursor } = await sitesToPrint(visit);
  const posters = [];
  for (const site of items) {
    const link = `${root}/${pathTo({ formCode, site: site?.id })}`;
    posters.push({ site, link, code: await QRCode.toString(link, { type: 'svg' }) });
    await nextTurn(); // Each code takes milliseconds to draw.
  }
  const next = nextCursor && queryString({ all, cursor: nextCursor });
  return render(reply, 'posters', { ...visit, posters, next });
}
