import { ruleChanges, ruleInput } from '../../domain/inputs/alert-rules.js';
import { pageQuery } from '../../domain/inputs/queries.js';
import { nothing, pageOf } from '../http/replies.js';
import { rule } from './replies.js';
import { createRule, deleteRule, getRule, listRules, updateRule } from './rules.js';

export const ruleRoutes = [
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
