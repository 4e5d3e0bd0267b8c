import { DEFAULT_PERIOD, PERIODS } from '@domain/calendar';
import { KINDS } from '@domain/kpi';
import { namedIn } from '@/utils/named-in';

export const ticketLink = (id) => ({ pathname: '/ticket/[id]', params: { id } });

export const responseLink = (id) => ({ pathname: '/response/[id]', params: { id } });

const NARROWINGS = ['survey', 'region', 'site'];

/** An address carries each name beside its id, so that the screen can show it at once. */
function figureLink(pathname, { kind, period, ...records }) {
  const params = { ...(kind && { kind }), period };
  for (const field of NARROWINGS.filter((name) => records[name])) {
    params[`${field}Id`] = records[field].id;
    params[`${field}Name`] = records[field].name;
  }
  return { pathname, params };
}

/** Reads a figure's address back, as `{ kind, period, survey, region, site }`. */
export function figureFilterOf(params) {
  return {
    kind: KINDS.includes(params.kind) ? params.kind : KINDS[0],
    period: PERIODS.find((days) => days === Number(params.period)) ?? DEFAULT_PERIOD,
    ...Object.fromEntries(NARROWINGS.map((field) => [field, namedIn(params, field)])),
  };
}

export const trendLink = (filter) => figureLink('/trend', filter);

export const ticketFiguresLink = ({ period, region, site }) =>
  figureLink('/ticket-figures', { period, region, site });

/** An alert opens its ticket, else its response, else the trend of the KPI that fell. */
export function alertLink(alert) {
  if (alert.ticketId) return ticketLink(alert.ticketId);
  if (alert.responseId) return responseLink(alert.responseId);
  return trendLink({ ...figureFilterOf(alert), region: alert.pooledRegion });
}
