import { Agent } from 'node:http';
import { onCleanup } from './cleanup.js';
import { expectStatus, send, withQuery } from './http.js';
import { listen } from './socket.js';

export const PASSWORD = 'correct horse battery';

let people = 0;

/** Details for somebody who has no account yet. */
export const newPerson = (name) => ({
  name,
  email: `person-${++people}@example.org`,
  password: PASSWORD,
});

function verbs(request) {
  const withBody = (method) => (path, body, options) => request(method, path, { body, ...options });
  const get = (path, query, options) => request('GET', withQuery(path, query), options);
  const read = async (path, query) => expectStatus(await get(path, query), 200, `GET ${path}`);
  const [post, patch] = [withBody('POST'), withBody('PATCH')];

  /** Follows a list's cursors to the end. `betweenPages` runs while there are more to come. */
  async function all(path, query = {}, betweenPages = () => {}) {
    const items = [];
    let cursor;
    do {
      const page = await read(path, { limit: 200, ...query, cursor });
      items.push(...page.items);
      cursor = page.nextCursor;
      if (cursor !== null) await betweenPages(page);
    } while (cursor !== null);
    return items;
  }

  return {
    request,
    get,
    post,
    patch,
    put: withBody('PUT'),
    delete: withBody('DELETE'),
    // These four assert success and give the body.
    read,
    all,
    create: async (path, body) => expectStatus(await post(path, body), 201, `POST ${path}`),
    change: async (path, body) => expectStatus(await patch(path, body), 200, `PATCH ${path}`),
  };
}

/** What anybody can do with the server at `address()`, and the ways to become a member there. */
export function createVisitor(t, address) {
  const agent = new Agent({ keepAlive: true, timeout: 4000 });
  onCleanup(t, () => agent.destroy());
  const requestWith = (token) => (method, path, options) =>
    send(address(), method, path, { token, agent, ...options });
  const visitor = verbs(requestWith(undefined));

  async function connect(options) {
    const recorder = await listen(address(), options);
    onCleanup(t, recorder.close);
    return recorder;
  }

  /** A client for a session, which may come from another server on the same database. */
  function as({ token, member, organisation, email, password }) {
    const client = {
      ...verbs(requestWith(token)),
      token,
      member,
      organisation,
      email,
      password,
      userId: member?.userId,
      listen: () => connect({ auth: { token } }),
      async invite(role, name = `Invited ${role}`, details = {}) {
        const { code } = await client.create('/invites', { role });
        return enter('/auth/invite', 201, { code, ...newPerson(name), ...details });
      },
    };
    return client;
  }

  async function enter(path, status, body) {
    const session = expectStatus(await visitor.post(path, body), status, `POST ${path}`);
    return as({ ...session, email: body.email, password: body.password });
  }

  return {
    ...visitor,
    as,
    connect,
    dropConnections: () => agent.destroy(),
    intake: (body, options) => visitor.post('/intake', body, options),
    signIn: ({ email, password }) => enter('/auth/signin', 200, { email, password }),
    signUp: (details) =>
      enter('/auth/signup', 201, {
        ...newPerson('Ada Admin'),
        organisationName: 'Harbour Hotel',
        ...details,
      }),
  };
}
