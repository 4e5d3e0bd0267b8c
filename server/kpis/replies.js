import * as z from 'zod';
import { count, day, figure, flag, kind, text } from '../http/replies.js';

const kpi = z.strictObject({
  value: figure,
  count,
  previous: figure,
  change: figure,
  margin: figure.describe('Half the width of the value’s 95% interval, in points'),
  clearChange: flag.nullable().describe('Whether the change is more than chance would give'),
});
export const kpis = z.strictObject({
  from: day,
  to: day,
  nps: kpi,
  csat: kpi,
  enps: kpi,
  kinds: z.array(kind).describe('The kinds of which there is a survey, archived or not'),
});
export const trend = z.strictObject({
  points: z.array(z.strictObject({ date: day, value: figure, count })),
  distribution: z.array(z.strictObject({ score: count, count })),
});
export const siteKpi = z.strictObject({ siteId: text, siteName: text, value: figure, count });
export const regionKpi = z.strictObject({ regionId: text, regionName: text, value: figure, count });
