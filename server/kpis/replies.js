import * as z from 'zod';
import { count, day, figure, text } from '../http/replies.js';

const kpi = z.strictObject({ value: figure, count, previous: figure, change: figure });
export const kpis = z.strictObject({ from: day, to: day, nps: kpi, csat: kpi, enps: kpi });
export const trend = z.strictObject({
  points: z.array(z.strictObject({ date: day, value: figure, count })),
  distribution: z.array(z.strictObject({ score: count, count })),
});
export const siteKpi = z.strictObject({ siteId: text, siteName: text, value: figure, count });
