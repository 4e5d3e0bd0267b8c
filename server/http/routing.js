import * as z from 'zod';
import { may } from '../../domain/roles.js';
import { storable } from '../../domain/text.js';
import { describeRequest, openRequestLog } from '../db/requests.js';
import { forbidden, notFound } from '../problems.js';
import { problem } from './replies.js';

export const bearerToken = (headers) => /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];

/** Runs `work` unless the body's requestId has been seen, when `reload` gives its record. */
async function writeOnce(tx, { request, reply, member }, work, reload) {
  const { requestId, ...content } = request.body;
  if (!requestId) return work(tx);
  const target = [request.method, request.routeOptions.url, Object.values(request.params)];
  const attempt = describeRequest(member.userId, requestId, [target, content]);
  const requestLog = await openRequestLog(tx, [attempt]);
  const earlierId = requestLog.earlierRecordId(attempt);
  if (earlierId) {
    reply.code(200);
    return reload(tx, earlierId, member);
  }
  const record = await work(tx);
  requestLog.remember(attempt, record.id);
  await requestLog.save();
  return record;
}

/** What a handler gets. Its `db` and `write` have the caller's organisation and sight. */
function describeCall({ database, clock, sessions }, access, request, reply) {
  const { body, query, params, session } = request;
  if (Object.values(params).some((id) => id !== storable(id))) throw notFound('Record');
  const call = { body, query, params, reply, ip: request.ip, now: clock() };
  if (!session) return call;
  const { member, organisation } = session;
  // The caller may have been removed, or given another role or scope, while the request was on its way.
  const write = (work) =>
    database.write(member.orgId, async (tx) => {
      Object.assign(member, { siteIds: undefined }, await sessions.confirmMember(tx, session));
      if (!may(member, access)) throw forbidden();
      return work(tx.as(member));
    });
  return {
    ...call,
    session,
    member,
    organisation,
    db: database.read(member.orgId).as(member),
    write,
    writeOnce: (work, reload) =>
      write((tx) => writeOnce(tx, { request, reply, member }, work, reload)),
  };
}

/** Checks a route's token and role before its body is read. */
const guard =
  ({ database, clock, sessions }, access) =>
  async (request) => {
    request.session = await sessions.identify(database, bearerToken(request.headers), clock());
    if (!may(request.session.member, access)) throw forbidden();
  };

/**
 * Adds routes written as `{ route: 'GET /sites', access, query, body, reply, handler }`.
 * `access` is 'public' or an ability, and `reply` maps each success status to its schema; the
 * highest one is the status unless the handler sets another.
 */
export function addRoutes(app, services, routes) {
  for (const { route, summary, access, query, body, reply: replies, handler } of routes) {
    const [method, url] = route.split(' ');
    const status = Math.max(...Object.keys(replies));
    const isPublic = access === 'public';
    const names = url.match(/(?<=:)\w+/g);
    const schema = {
      summary,
      tags: [url.split('/')[1]],
      security: isPublic ? [] : [{ token: [] }],
      response: { ...replies, default: problem },
      ...(names && { params: z.object(Object.fromEntries(names.map((n) => [n, z.string()]))) }),
      ...(query && { querystring: query }),
      ...(body && { body }),
    };
    app.routeTable.push({ method, url, access, schema });
    app.route({
      method,
      url,
      schema,
      onRequest: isPublic ? [] : [guard(services, access)],
      handler: async (request, reply) => {
        const result = await handler(describeCall(services, access, request, reply.code(status)));
        return reply.send(status === 204 ? undefined : result);
      },
    });
  }
}
