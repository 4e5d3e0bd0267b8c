import { formatKpi, MIN_RESPONSES } from '@domain/kpi';
import { plural } from '@domain/text';
import { KIND_LOOKS } from '@/data/constants/kinds';

export const kpiText = (kind, value) =>
  formatKpi(value) + (value === null ? '' : KIND_LOOKS[kind].unit);

export const periodName = (days) => (days === 365 ? '12 months' : `${days} days`);

/** How a KPI moved against the period before, or why that can't be said. */
export function describeChange({ value, change, count }, period) {
  const before = `the previous ${periodName(period)}`;
  if (value === null) return `Needs ${plural(MIN_RESPONSES - count, 'more response')} to show`;
  if (change === null) return `No figure for ${before}`;
  if (change === 0) return `Same as ${before}`;
  return `${change > 0 ? 'Up' : 'Down'} ${plural(Math.abs(change), 'point')} on ${before}`;
}

/** Follows `describeChange` where the change is within the margin. */
export const describeDoubt = ({ change, clearChange }) =>
  change && !clearChange ? 'This could be chance' : null;

/** The sites that are listed under a figure. One that is chosen is shown among the others. */
export function describeSites({ region, site }) {
  if (region) return `Sites in ${region.name}`;
  return site ? 'All sites compared' : 'Sites';
}
