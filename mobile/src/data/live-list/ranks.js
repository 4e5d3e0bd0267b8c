// A rank is a row's place in its list, as the server orders it: two numbers, lowest at the top.
// It outlasts the row, so a list can find its place again after any row has gone.
import { listPosition } from '@domain/tickets';

export const TOP = [-Number.MAX_VALUE, 0];
export const END = [Number.MAX_VALUE, 0];

/** By the socket event that brings a list's rows. */
export const RANK_OF = {
  'response:new': ({ answeredAt, seq }) => [-Date.parse(answeredAt), -seq],
  'alert:new': ({ seq }) => [0, -seq],
  'ticket:updated': (ticket) => [0, listPosition(ticket)],
};

export const compareRanks = (a, b) => a[0] - b[0] || a[1] - b[1];

export const isAbove = (a, b) => compareRanks(a, b) < 0;

export const isWithin = (rank, { from, to }) => isAbove(from, rank) && !isAbove(to, rank);

export const justAbove = ([major, minor]) => [major, minor - 0.5];

export const higher = (a, b) => (isAbove(a, b) ? a : b);

export const lower = (a, b) => (isAbove(a, b) ? b : a);

/** Just above the highest row. A row that was edited in place can be out of order. */
export const topOf = ({ rows, rankOf }) => justAbove(rows.map(rankOf).reduce(higher, END));

/** Those of the rows that lie in the list's span, in order. */
export const arranged = (rows, list) =>
  rows
    .map((row) => ({ row, rank: list.rankOf(row) }))
    .filter(({ rank }) => isWithin(rank, list))
    .sort((a, b) => compareRanks(a.rank, b.rank))
    .map(({ row }) => row);
