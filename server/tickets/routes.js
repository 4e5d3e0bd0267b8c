import { newsQuery, pageQuery, ticketQuery } from '../../domain/inputs/queries.js';
import {
  bulkInput,
  commentInput,
  ticketChanges,
  ticketInput,
} from '../../domain/inputs/tickets.js';
import { count, pageOf } from '../http/replies.js';
import { getJob } from '../jobs/jobs.js';
import { dryRun, job } from '../jobs/replies.js';
import { listTicketAnswers } from './answers.js';
import { describeBulk, requireKnownIds, startBulkChange } from './bulk.js';
import { addComment, changeTicket, takeTicket } from './change.js';
import { listTickets } from './list.js';
import { listNews } from './news.js';
import { createTicket } from './open.js';
import { getTicket } from './queries.js';
import { event, news, ticket, ticketAnswers } from './replies.js';
import { getEvent, listEvents } from './timeline.js';

/** @returns {Author} */
const authorOf = ({ userId }, { requestId } = {}) => ({ userId, requestId });

export const ticketRoutes = [
  {
    route: 'GET /tickets',
    summary: 'List tickets by priority, then age',
    access: 'work',
    query: ticketQuery,
    reply: { 200: pageOf(ticket) },
    handler: ({ db, query }) => listTickets(db, query),
  },
  {
    route: 'POST /tickets',
    summary: 'Open a ticket',
    access: 'manageTickets',
    body: ticketInput,
    reply: { 201: ticket, 200: ticket },
    handler: ({ writeOnce, body, member }) =>
      writeOnce((tx) => createTicket(tx, body, authorOf(member, body)), getTicket),
  },
  {
    route: 'GET /tickets/news',
    summary: "Assignments, comments and reopenings by others on the caller's tickets, newest first",
    access: 'work',
    query: newsQuery,
    reply: { 200: news },
    handler: ({ db, now, query }) => listNews(db, now, query.since),
  },
  {
    route: 'GET /tickets/:id',
    summary: 'One ticket',
    access: 'work',
    reply: { 200: ticket },
    handler: ({ db, params }) => getTicket(db, params.id),
  },
  {
    route: 'PATCH /tickets/:id',
    summary: 'Change a ticket; staff can only move its status',
    access: 'work',
    body: ticketChanges,
    reply: { 200: ticket },
    handler: ({ writeOnce, params, body, member }) =>
      writeOnce((tx) => changeTicket(tx, params.id, body, authorOf(member, body)), getTicket),
  },
  {
    route: 'POST /tickets/:id/take',
    summary: 'Assign an unassigned ticket to the caller',
    access: 'work',
    reply: { 200: ticket },
    handler: ({ write, params, member }) =>
      write((tx) => takeTicket(tx, params.id, authorOf(member))),
  },
  {
    route: 'POST /tickets/bulk',
    summary: 'Make one change to many tickets, or count them with dryRun',
    access: 'manageTickets',
    body: bulkInput,
    reply: { 202: job, 200: dryRun.extend({ throughNumber: count }).or(job) },
    handler: async ({ db, writeOnce, body, reply }) => {
      const task = await describeBulk(db, body);
      if (!body.dryRun) return writeOnce((tx) => startBulkChange(tx, body, task), getJob);
      await requireKnownIds(db, body, task);
      reply.code(200);
      return { total: task.numbers.count, throughNumber: task.numbers.last };
    },
  },
  {
    route: 'GET /tickets/:id/events',
    summary: "A ticket's timeline, newest first",
    access: 'work',
    query: pageQuery,
    reply: { 200: pageOf(event) },
    handler: ({ db, params, query }) => listEvents(db, params.id, query),
  },
  {
    route: 'GET /tickets/:id/responses',
    summary: "The customers' answers that opened or joined a ticket, newest first",
    access: 'work',
    query: pageQuery,
    reply: { 200: ticketAnswers },
    handler: ({ db, params, query }) => listTicketAnswers(db, params.id, query),
  },
  {
    route: 'POST /tickets/:id/comments',
    summary: 'Comment on a ticket',
    access: 'work',
    body: commentInput,
    reply: { 201: event, 200: event },
    handler: ({ writeOnce, params, body, member }) =>
      writeOnce((tx) => addComment(tx, params.id, body.text, authorOf(member, body)), getEvent),
  },
];
