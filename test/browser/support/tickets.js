import { expectRows, listOn } from './lists.js';

/** Waits until the tickets in view are exactly those with these numbers. */
export const expectTickets = (page, numbers) =>
  expectRows(listOn(page, 'Tickets'), /^#(\d+)/, numbers);
