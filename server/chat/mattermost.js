import { toMarkdown } from './mattermost-markdown.js';
import { followSocket } from './mattermost-socket.js';
import { nullIfHidden, path, platformApi, ThreadGone, UnusableChannel } from './platform-api.js';

const KEY_PROP = 'survey_feedback_key';
const SINCE_CAP = 1000;
const PAGE_SIZE = 200;
// A post is stamped before it is saved, so a slow one can appear behind a cursor.
const OVERLAP_MS = 60_000;
const ROOT_ERRORS = [
  'api.post.create_post.root_id.app_error',
  'api.post.create_post.channel_root_id.app_error',
];

const LINK =
  /(?:^|\/)([a-z0-9_-]+)\/(?:channels\/)?([a-z0-9_-]+)(?:\/[a-z0-9]{26})?\/?(?:[?#].*)?$/;
const NAME = /^~?([a-z0-9_-]+)$/;
const ID = /^[a-z0-9]{26}$/;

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

  async function channelsCalled(channelRef) {
    const ref = channelRef.trim().toLowerCase();
    const [, team, slug] = LINK.exec(ref) ?? [];
    const name = slug ?? NAME.exec(ref)?.[1];
    if (!name) return [];
    const byId = ID.test(name) && (await find(path`/channels/${name}`));
    if (byId) return [byId];
    if (team) return [await find(path`/teams/name/${team}/channels/name/${name}`)];
    const teams = await call('GET', path`/users/${bot.id}/teams`);
    return Promise.all(teams.map(({ id }) => find(path`/teams/${id}/channels/name/${name}`)));
  }

  async function enter(channelRef) {
    const { id: botId, username } = await whoAmI();
    const joined = [];
    for (const channel of await channelsCalled(channelRef)) {
      const isOpen = channel && !channel.delete_at && ['O', 'P'].includes(channel.type);
      if (isOpen && (await find(path`/channels/${channel.id}/members/${botId}`))) {
        joined.push(channel);
      }
    }
    if (joined.length === 0) {
      throw new UnusableChannel(
        `Add @${username} to the channel and its team in Mattermost, then paste the channel's link`,
      );
    }
    if (joined.length > 1) {
      throw new UnusableChannel(
        "Several teams have a channel of that name. Paste the channel's link",
      );
    }
    return { channelId: joined[0].id, cursor: String(joined[0].last_post_at) };
  }

  async function leave(channelId) {
    await call('DELETE', path`/channels/${channelId}/members/${(await whoAmI()).id}`);
  }

  async function send({ channelId, key, thread, ...message }) {
    const body = {
      channel_id: channelId,
      root_id: thread?.rootId,
      message: toMarkdown(message),
      // This stops a repeat for 30 seconds only. After that, `findSent` looks for the prop.
      pending_post_id: key,
      props: { [KEY_PROP]: key, unsafe_links: 'true' },
    };
    try {
      return (await call('POST', '/posts', { body })).id;
    } catch (error) {
      throw ROOT_ERRORS.includes(error.code) ? new ThreadGone() : error;
    }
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
    await followSocket({ url: `${baseUrl}/websocket`, token, signal }, ({ event, data }) => {
      if (event === 'hello') onReady();
      if (!['posted', 'post_edited', 'post_deleted'].includes(event)) return;
      const post = JSON.parse(data.post);
      // The post in a `post_deleted` event is as it was before the deletion.
      const deleted = { items: [{ kind: 'deleted', id: post.id }] };
      if (post.props?.addedUserId === bot.id) onGap(post.channel_id);
      onBatch(post.channel_id, event === 'post_deleted' ? deleted : batchOf([post]));
    });
  }

  async function displayName(_channelId, authorId) {
    const user = await find(path`/users/${authorId}`);
    // A server's privacy settings can blank the full name.
    return user && ([user.first_name, user.last_name].join(' ').trim() || user.username);
  }

  return { enter, leave, send, findSent, listen, history, displayName };
}
