import * as z from 'zod';
import { isTimeZone } from '../calendar.js';
import { choice, id, nullable, optional, optionalText, record, string } from './fields.js';
import { pageQuery, responseQuery, surveyId, ticketQuery, yesOrNo } from './queries.js';

export const MAX_FILE_BYTES = 200 * 2 ** 20;
export const FILE_TOO_LARGE = 'The file is larger than 200 MB. Split it, and import each part';
export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'];
/** As a value of `omit`. */
export const ALL_COLUMNS = '*';

const unpaged = (query) => query.omit({ cursor: true, limit: true });

export const responseExportQuery = unpaged(responseQuery);
export const ticketExportQuery = unpaged(ticketQuery);

export const importListQuery = pageQuery.extend({ surveyId });

/** A blank `comment` or `site` says that the file has none, so that a dry run guesses none. */
export const importQuery = record({
  surveyId: id('surveyId'),
  score: optional(string('score')),
  answeredAt: optional(string('answeredAt')),
  comment: nullable(string('comment')),
  site: nullable(string('site')),
  omit: z.preprocess((names) => [names].flat().filter(Boolean), z.array(string('omit'))).optional(),
  dateOrder: optional(choice('dateOrder', DATE_ORDERS)),
  timeZone: optional(
    string('timeZone').refine(isTimeZone, 'timeZone must be a name such as Europe/London'),
  ),
  encoding: optional(string('encoding')),
  fileName: optional(optionalText('fileName', 255)),
  dryRun: optional(yesOrNo('dryRun')),
});
