import { ruleChanges, ruleInput } from '../../domain/inputs/alert-rules.js';
import { pageQuery } from '../../domain/inputs/queries.js';
import { alertPage, nothing, pageOf, rule } from '../http/replies.js';
import { listAlerts, markAllRead, markRead } from './inbox.js';
import { createRule, deleteRule, getRule, listRules, updateRule } from './rules.js';

export const alertRoutes = [
  {
    route: 'GET /alerts',
    summary: 'List alerts, newest first',
    access: 'work',
    query: pageQuery,
    reply: { 200: alertPage },
    handler: ({ db, query, member }) => listAlerts(db, query, member),
  },
  {
    route: 'POST /alerts/:id/read',
    summary: 'Mark an alert read',
    access: 'work',
    reply: nothing,
    handler: ({ write, params, member }) => write((tx) => markRead(tx, params.id, member)),
  },
  {
    route: 'POST /alerts/read-all',
    summary: 'Mark every alert read',
    access: 'work',
    reply: nothing,
    handler: ({ write, member }) => write((tx) => markAllRead(tx, member)),
  },
  {
    route: 'GET /alert-rules',
    summary: 'List alert rules, oldest first',
    access: 'administer',
    query: pageQuery,
    reply: { 200: pageOf(rule) },
    handler: ({ db, query }) => listRules(db, query),
  },
  {
    route: 'GET /alert-rules/:id',
    summary: 'One alert rule',
    access: 'administer',
    reply: { 200: rule },
    handler: ({ db, params }) => getRule(db, params.id),
  },
  {
    route: 'POST /alert-rules',
    summary: 'Add an alert rule',
    access: 'administer',
    body: ruleInput,
    reply: { 201: rule, 200: rule },
    handler: ({ writeOnce, body }) => writeOnce((tx) => createRule(tx, body), getRule),
  },
  {
    route: 'PATCH /alert-rules/:id',
    summary: 'Change an alert rule, or switch it on or off',
    access: 'administer',
    body: ruleChanges,
    reply: { 200: rule },
    handler: ({ writeOnce, params, body }) =>
      writeOnce((tx) => updateRule(tx, params.id, body), getRule),
  },
  {
    route: 'DELETE /alert-rules/:id',
    summary: 'Delete an alert rule; its alerts stay',
    access: 'administer',
    reply: nothing,
    handler: ({ write, params }) => write((tx) => deleteRule(tx, params.id)),
  },
];
