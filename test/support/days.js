import { addDays } from '../../domain/calendar.js';
import { range } from '../../domain/range.js';

export const daysEnding = (lastDay, count) =>
  range(1 - count, 0).map((offset) => addDays(lastDay, offset));
