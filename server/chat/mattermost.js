import { mattermostChannels } from './mattermost-channels.js';
import { toMarkdown } from './mattermost-markdown.js';
import { followSocket } from './mattermost-socket.js';
import { nullIfHidden, path, platformApi, ThreadGone } from './platform-api.js';

const KEY_PROP = 'survey_feedback_key';
const SINCE_CAP = 1000;
const PAGE_SIZE = 200;
// A post is stamped before it is saved, so a slow one can appear behind a cursor.
const OVERLAP_MS = 60_000;
const ROOT_ERRORS = [
  'api.post.create_post.root_id.app_error',
  'api.post.create_post.channel_root_id.app_error',
];

const POST_EVENTS = ['posted', 'post_edited', 'post_deleted'];

const writtenAt = (post) => post.edit_at || post.create_at;

const isFromPerson = ({ type, props }) =>
  !type.startsWith('system_') && props?.from_bot !== 'true' && props?.from_webhook !== 'true';

function itemsOf(post, botId) {
  // An edit leaves the old version behind as a deleted post with a new id.
  if (post.delete_at) return post.original_id ? [] : [{ kind: 'deleted', id: post.id }];
  if (post.user_id === botId) return [{ kind: 'own', id: post.id, key: post.props?.[KEY_PROP] }];
  // A post meant to destroy itself must not be copied to a timeline that keeps everything.
  if (!isFromPerson(post) || post.type === 'burn_on_read') return [];
  const fileNames = (post.metadata?.files ?? []).map((file) => file.name);
  return [
    {
      kind: 'said',
      id: post.edit_at ? `${post.id}:${post.edit_at}` : post.id,
      authorId: post.user_id,
      parentId: post.root_id,
      writtenAt: writtenAt(post),
      edited: post.edit_at > 0,
      text: [post.message_source || post.message, ...fileNames].filter(Boolean).join('\n'),
    },
  ];
}

/** Mattermost's API v4. A cursor is the newest update time seen, by Mattermost's clock. */
export function mattermost({ url, token, signal }) {
  const baseUrl = `${url}/api/v4`;
  const readError = ({ message, id }) => ({ message, code: id });
  const call = platformApi({ name: 'Mattermost', baseUrl, token, signal, readError });
  const find = (route) => call('GET', route).catch(nullIfHidden);

  let bot;
  const identify = async () => (bot = await call('GET', '/users/me'));
  const whoAmI = async () => bot ?? identify();

  const batchOf = (posts) => ({
    items: posts.flatMap((post) => itemsOf(post, bot.id)),
    cursor: posts.length
      ? String(posts.reduce((newest, post) => Math.max(newest, post.update_at), 0))
      : undefined,
  });

  async function whoIsIn(channelId, accountIds) {
    const asking = call('POST', path`/channels/${channelId}/members/ids`, { body: accountIds });
    const present = new Set((await asking.catch(nullIfHidden))?.map((member) => member.user_id));
    return accountIds.filter((id) => present.has(id));
  }

  /** Asked each time, since a username can be changed and then taken by somebody else. */
  async function usernamesOf(accountIds) {
    if (accountIds.length === 0) return [];
    const users = await call('POST', '/users/ids', { body: accountIds });
    const active = (id) => users.filter((user) => user.id === id && !user.delete_at);
    return accountIds.flatMap(active).map(({ username }) => username);
  }

  async function send({ channelId, key, thread, mentions = [], ...message }) {
    const body = {
      channel_id: channelId,
      root_id: thread?.rootId,
      message: toMarkdown({ ...message, usernames: await usernamesOf(mentions) }),
      // This stops a repeat for 30 seconds only. After that, `findSent` looks for the prop.
      pending_post_id: key,
      // `unsafe_links` would switch off our own link too. People's are escaped either way.
      props: { [KEY_PROP]: key, unsafe_links: message.link ? undefined : 'true' },
    };
    try {
      return (await call('POST', '/posts', { body })).id;
    } catch (error) {
      throw ROOT_ERRORS.includes(error.code) ? new ThreadGone() : error;
    }
  }

  /** A second one changes nothing. */
  async function react({ messageId }) {
    const body = { user_id: (await whoAmI()).id, post_id: messageId.split(':')[0] };
    await call('POST', '/reactions', { body: { ...body, emoji_name: 'white_check_mark' } }).catch(
      nullIfHidden,
    );
  }

  /** Newest first. `posts` also holds thread roots that were not asked for, so follow `order`. */
  async function listPosts(channelId, query) {
    const { order, posts } = await call('GET', path`/channels/${channelId}/posts`, {
      query: { ...query, skipFetchThreads: true },
    });
    return order.map((id) => posts[id]);
  }

  async function pageBackTo(channelId, since) {
    const found = [];
    for (let before; ;) {
      const page = await listPosts(channelId, { per_page: PAGE_SIZE, before });
      found.push(...page);
      const oldest = page.at(-1);
      if (!oldest || oldest.create_at <= since || page.length < PAGE_SIZE) return found;
      // `before` compares times, so step back from a later post to keep the oldest one's ties.
      before = (page.findLast((post) => post.create_at > oldest.create_at) ?? oldest).id;
    }
  }

  async function postsSince(channelId, cursor) {
    await whoAmI();
    // A `since` of 0 would mean "not given".
    const since = Math.max(1, Number(cursor) - OVERLAP_MS);
    const changed = await listPosts(channelId, { since });
    // At the cap Mattermost gives an arbitrary selection, and no way to ask for the rest.
    const paged = changed.length >= SINCE_CAP ? await pageBackTo(channelId, since) : [];
    const posts = new Map([...paged, ...changed].map((post) => [post.id, post]));
    return [...posts.values()].reverse().sort((a, b) => writtenAt(a) - writtenAt(b));
  }

  async function findSent({ channelId, key, cursor }) {
    const posts = await postsSince(channelId, cursor);
    const isOurs = (post) => post.user_id === bot.id && !post.original_id;
    return posts.find((post) => isOurs(post) && post.props?.[KEY_PROP] === key)?.id;
  }

  async function* history(channelId, cursor) {
    yield batchOf(await postsSince(channelId, cursor));
  }

  async function listen({ onReady, onBatch, onGap }) {
    // The socket takes a bad token in silence, so let this call put it into words.
    await identify();
    await followSocket({ url: `${baseUrl}/websocket`, token, signal }, (message) => {
      const { event, data, broadcast } = message;
      const isAboutBot = (data?.user_id || broadcast?.user_id) === bot.id;
      const changesStanding =
        ['channel_deleted', 'channel_restored'].includes(event) ||
        (['user_added', 'user_removed'].includes(event) && isAboutBot);
      // Leaving a team leaves all its channels, with no word of each.
      if (event === 'hello' || (event === 'leave_team' && isAboutBot)) onReady();
      if (changesStanding) onGap(data.channel_id || broadcast.channel_id);
      if (!POST_EVENTS.includes(event)) return;
      const post = JSON.parse(data.post);
      // The post in a `post_deleted` event is as it was before the deletion.
      const deleted = { items: [{ kind: 'deleted', id: post.id }] };
      onBatch(post.channel_id, event === 'post_deleted' ? deleted : batchOf([post]));
    });
  }

  async function describePerson(_channelId, accountId) {
    const user = await find(path`/users/${accountId}`);
    if (!user) return { handle: accountId };
    // A server's privacy settings can blank the full name.
    const name = [user.first_name, user.last_name].join(' ').trim() || user.username;
    return { name, handle: `@${user.username}` };
  }

  const handle = async () => `@${(await whoAmI()).username}`;

  return {
    ...mattermostChannels({ call, find, whoAmI }),
    ...{ handle, send, react, findSent, listen, history, describePerson, whoIsIn },
  };
}
