import { randomUUID } from 'node:crypto';
import { personApi } from './person-api.js';

/** What a reader sees of a post, with a link as its address on a line of its own, as on Matrix. */
const shown = (markdown) =>
  markdown
    .replace('\n\n', '\n')
    .replace(/\s\[Open in the app\]\((.*)\)$/, '\n$1')
    .replace(/^> /gm, '')
    .replace(/\\(.)/g, '$1')
    .replaceAll('\u200b', '');

/** A person on Mattermost, who offers what `matrixPerson` does. */
export async function mattermostPerson({ url, botToken, humanToken }) {
  const call = personApi(`${url}/api/v4`, humanToken);
  const bot = await personApi(`${url}/api/v4`, botToken)('GET', '/users/me');
  const teams = await call('GET', '/users/me/teams');

  async function createChannel({
    withBot = true,
    isPublic = false,
    name = `tickets-${randomUUID()}`,
    team = 0,
  } = {}) {
    const { id } = await call('POST', '/channels', {
      team_id: teams[team].id,
      name,
      type: isPublic ? 'O' : 'P',
    });
    const link = `https://chat.example.org/${teams[team].name}/channels/${name}`;
    const post = async (fields, caller = call) =>
      (await caller('POST', '/posts', { channel_id: id, ...fields })).id;

    async function messages() {
      const all = [];
      for (let page = 0; all.length === page * 200; page += 1) {
        const { order, posts } = await call(
          'GET',
          `/channels/${id}/posts?per_page=200&page=${page}`,
        );
        all.push(...order.map((postId) => posts[postId]));
      }
      return all.reverse().map((each) => ({
        id: each.id,
        rootId: each.root_id || null,
        fromBot: each.user_id === bot.id,
        text: shown(each.message),
        ticks: each.metadata.reactions?.length ?? 0,
        raw: each,
      }));
    }

    /** What anybody in the channel can do. */
    const actingAs = (caller) => ({
      say: (message) => post({ message }, caller),
      reply: (rootId, message) => post({ root_id: rootId, message }, caller),
      edit: (postId, message) => caller('PUT', `/posts/${postId}/patch`, { message }),
      pings: async () => (await caller('GET', `/channels/${id}/members/me`)).mention_count,
    });

    /** Brings in the user who has this token. */
    async function admit(token) {
      const caller = personApi(`${url}/api/v4`, token);
      const user = await caller('GET', '/users/me');
      await call('POST', `/channels/${id}/members`, { user_id: user.id });
      return {
        ...actingAs(caller),
        handle: `@${user.username}`,
        leave: () => caller('DELETE', `/channels/${id}/members/${user.id}`),
        changeUsername: (username) => caller('PUT', '/users/me/patch', { username }),
      };
    }

    const channel = {
      id,
      ref: link,
      refs: [link, `${link}/?view=all`, ` ${id} `, name, `~${name}`, `${teams[team].name}/${name}`],
      post,
      messages,
      admit,
      ...actingAs(call),
      replyWithFile: (rootId, name) =>
        post({ root_id: rootId, message: '', metadata: { files: [{ name }] } }),
      async replyAsMachines(rootId) {
        await post({ root_id: rootId, message: 'From a bot', props: { from_bot: 'true' } });
        await post({ root_id: rootId, message: 'From a hook', props: { from_webhook: 'true' } });
        await post({ root_id: rootId, message: 'Pinned', type: 'system_generic' });
      },
      sayAsMachine: (message) => post({ message, props: { from_webhook: 'true' } }),
      remove: (postId) => call('DELETE', `/posts/${postId}`),
      archive: () => call('DELETE', `/channels/${id}`),
      unarchive: () => call('POST', `/channels/${id}/restore`),
      addBot: () => call('POST', `/channels/${id}/members`, { user_id: bot.id }),
      removeBot: () => call('DELETE', `/channels/${id}/members/${bot.id}`),
      hasBot: () =>
        call('GET', `/channels/${id}/members/${bot.id}`).then(
          Boolean,
          (error) => error.status !== 404,
        ),
      pingFromBot: () =>
        personApi(`${url}/api/v4`, botToken)('POST', '/posts', {
          channel_id: id,
          message: '\\@Channel',
        }),
    };
    if (withBot) await channel.addBot();
    return channel;
  }

  return { name: 'Hana Human', handle: '@hana', botHandle: `@${bot.username}`, createChannel };
}
