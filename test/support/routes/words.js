export const EVERYONE = ['admin', 'manager', 'staff'];
export const MANAGERS = ['admin', 'manager'];
export const ADMINS = ['admin'];
export const PUBLIC = 'public';

/** Stands in a query or body for the id of the world's record of this kind. */
export class Reference {
  constructor(kind) {
    this.kind = kind;
  }
}
const KINDS = ['region', 'site', 'survey', 'member', 'response', 'ticket'];
export const [region, site, survey, member, response, ticket] = KINDS.map(
  (kind) => new Reference(kind),
);

export const page = { limit: 10, cursor: undefined };
export const requestId = undefined;
