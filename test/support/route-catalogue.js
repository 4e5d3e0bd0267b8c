import { accounts } from './routes/accounts.js';
import { chat } from './routes/chat.js';
import { figures } from './routes/figures.js';
import { responses } from './routes/responses.js';
import { rules } from './routes/rules.js';
import { sites } from './routes/sites.js';
import { surveys } from './routes/surveys.js';
import { tickets } from './routes/tickets.js';
import { PUBLIC } from './routes/words.js';

/**
 * Every route of the server: who may call it, by the roles table and not by the server's code, and
 * a request that works and names every field. `id` is the kind of record in the path; `fresh` makes
 * one that the request may use up; `endsSession` needs a caller who can be spared.
 */
export const ROUTES = {
  'GET /health': { roles: PUBLIC },
  'GET /ready': { roles: PUBLIC },
  ...accounts,
  ...sites,
  ...surveys,
  ...figures,
  ...responses,
  ...rules,
  ...tickets,
  ...chat,
};
