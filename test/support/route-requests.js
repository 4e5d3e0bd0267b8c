import { importFile, sendFile } from './files.js';
import {
  addRegion,
  addRule,
  addSite,
  addSurvey,
  addTicket,
  answerAll,
  createTeam,
  erase,
  repeat,
} from './fixtures.js';
import { ROUTES } from './route-catalogue.js';
import { newFile } from './routes/responses.js';
import { Reference } from './routes/words.js';

/** An organisation with one of everything, each carrying `mark` in its text. */
export async function createWorld(server, mark) {
  const team = await createTeam(server, { name: mark, organisationName: mark });
  const { admin, staff } = team;
  const region = await addRegion(admin, mark);
  const site = await addSite(admin, mark, { regionId: region.id });
  const survey = await addSurvey(admin, { name: mark, siteIds: [site.id] });
  const rule = await addRule(admin);
  const [responseId] = await answerAll(server, survey, [2, ...repeat(9, 4)], {
    siteId: site.id,
    comment: mark,
  });
  const ticket = await addTicket(admin, {
    title: mark,
    assigneeId: staff.userId,
    siteId: site.id,
    responseId,
  });
  const [alert] = await admin.all('/alerts');
  const ids = {
    region: region.id,
    site: site.id,
    survey: survey.id,
    rule: rule.id,
    response: responseId,
    ticket: ticket.id,
    alert: alert.id,
    member: staff.userId,
    invite: (await admin.create('/invites', { role: 'staff' })).id,
    import: (await importFile(admin, survey, newFile())).importId,
    job: (await erase(admin, { q: 'nowhere' })).id,
  };
  return { ...team, server, ids, intakeKey: survey.intakeKey };
}

/** The catalogue's name for an entry of the server's route table. */
export const nameOf = ({ method, url }) => `${method} ${url.replace(/:\w*[iI]d\b/, ':id')}`;

const isReference = (value) => [value].flat()[0] instanceof Reference;

function resolve(value, ids) {
  if (Array.isArray(value)) return value.map((item) => resolve(item, ids));
  return value instanceof Reference ? ids[value.kind] : value;
}

/**
 * The route's working request in this world. `references` gives, for each field of the query or
 * body that holds an id, the same field with another world's id.
 */
export async function requestFor(name, world) {
  const route = ROUTES[name];
  const [method, pattern] = name.split(' ');
  const given = Object.entries(route.query ?? route.upload ?? (await route.body?.(world)) ?? {});
  const fields = Object.fromEntries(
    given.map(([field, value]) => [field, resolve(value, world.ids)]),
  );
  const pathWith = (id) => pattern.replace(/:platform|:id/, () => id);
  return {
    method,
    isUpload: Boolean(route.upload),
    pathWith,
    path: pathWith(route.id ? ((await route.fresh?.(world)) ?? world.ids[route.id]) : 'chatA'),
    fields: given.length > 0 ? fields : undefined,
    references: (ids) =>
      given
        .filter(([, value]) => isReference(value))
        .map(([field, value]) => ({ [field]: resolve(value, ids) })),
  };
}

/** Sends the fields as the query of a GET or an upload, and as the body of anything else. */
export function call(client, { method, path, fields, isUpload }) {
  if (isUpload) return sendFile(client, newFile(), fields);
  return method === 'GET'
    ? client.get(path, fields)
    : client.request(method, path, { body: fields });
}
