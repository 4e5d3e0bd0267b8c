import { pageQuery, ticketQuery } from '../../domain/inputs/queries.js';
import { commentInput, ticketChanges, ticketInput } from '../../domain/inputs/tickets.js';
import { pageOf } from '../http/replies.js';
import { event, ticket } from './replies.js';
import { addComment, changeTicket } from './change.js';
import { createTicket } from './open.js';
import { getTicket, listTickets } from './queries.js';
import { getEvent, listEvents } from './timeline.js';

export const ticketRoutes = [
  {
    route: 'GET /tickets',
    summary: 'List tickets by priority, then age',
    access: 'work',
    query: ticketQuery,
    reply: { 200: pageOf(ticket) },
    handler: ({ db, query, member }) => listTickets(db, query, member),
  },
  {
    route: 'POST /tickets',
    summary: 'Open a ticket',
    access: 'manageTickets',
    body: ticketInput,
    reply: { 201: ticket, 200: ticket },
    handler: ({ writeOnce, body, member }) =>
      writeOnce((tx) => createTicket(tx, body, member), getTicket),
  },
  {
    route: 'GET /tickets/:id',
    summary: 'One ticket',
    access: 'work',
    reply: { 200: ticket },
    handler: ({ db, params, member }) => getTicket(db, params.id, member),
  },
  {
    route: 'PATCH /tickets/:id',
    summary: 'Change a ticket; staff can only move its status',
    access: 'work',
    body: ticketChanges,
    reply: { 200: ticket },
    handler: ({ writeOnce, params, body, member }) =>
      writeOnce((tx) => changeTicket(tx, params.id, body, member), getTicket),
  },
  {
    route: 'GET /tickets/:id/events',
    summary: "A ticket's timeline, newest first",
    access: 'work',
    query: pageQuery,
    reply: { 200: pageOf(event) },
    handler: ({ db, params, query, member }) => listEvents(db, params.id, query, member),
  },
  {
    route: 'POST /tickets/:id/comments',
    summary: 'Comment on a ticket',
    access: 'work',
    body: commentInput,
    reply: { 201: event, 200: event },
    handler: ({ writeOnce, params, body, member }) =>
      writeOnce((tx) => addComment(tx, params.id, body, member), getEvent),
  },
];
