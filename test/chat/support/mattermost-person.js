import { randomUUID } from 'node:crypto';
import { personApi } from './person-api.js';

/** What a reader sees of a post: escapes resolved, and code without its fence. */
function shown(markdown) {
  const [, prose, , code] = /^([^]*?)(?:\n(`{3,})\n([^]*)\n\2)?$/.exec(markdown);
  const text = prose.replace(/\\(.)/g, '$1').replaceAll('\u200b', '');
  return code === undefined ? text : `${text}\n${code}`;
}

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
    const post = async (fields) => (await call('POST', '/posts', { channel_id: id, ...fields })).id;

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
        raw: each,
      }));
    }

    const channel = {
      id,
      ref: link,
      refs: [link, `${link}/?view=all`, ` ${id} `, name, `~${name}`, `${teams[team].name}/${name}`],
      post,
      messages,
      say: (message) => post({ message }),
      reply: (rootId, message) => post({ root_id: rootId, message }),
      replyWithFile: (rootId, name) =>
        post({ root_id: rootId, message: '', metadata: { files: [{ name }] } }),
      async replyAsMachines(rootId) {
        await post({ root_id: rootId, message: 'From a bot', props: { from_bot: 'true' } });
        await post({ root_id: rootId, message: 'From a hook', props: { from_webhook: 'true' } });
        await post({ root_id: rootId, message: 'Pinned', type: 'system_generic' });
      },
      sayAsMachine: (message) => post({ message, props: { from_webhook: 'true' } }),
      edit: (postId, message) => call('PUT', `/posts/${postId}/patch`, { message }),
      remove: (postId) => call('DELETE', `/posts/${postId}`),
      archive: () => call('DELETE', `/channels/${id}`),
      addBot: () => call('POST', `/channels/${id}/members`, { user_id: bot.id }),
      removeBot: () => call('DELETE', `/channels/${id}/members/${bot.id}`),
      hasBot: () =>
        call('GET', `/channels/${id}/members/${bot.id}`).then(
          Boolean,
          (error) => error.status !== 404,
        ),
      pings: async () => (await call('GET', `/channels/${id}/members/me`)).mention_count,
      pingFromBot: () =>
        personApi(`${url}/api/v4`, botToken)('POST', '/posts', {
          channel_id: id,
          message: '\\@Channel',
        }),
    };
    if (withBot) await channel.addBot();
    return channel;
  }

  return { name: 'Hana Human', handle: '@hana', createChannel };
}
