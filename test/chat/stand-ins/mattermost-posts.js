import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from './json-server.js';

const SINCE_CAP = 1000;

export const newId = () => randomBytes(13).toString('hex');

export const refusal = (status, id, message) =>
  new Refusal(status, { id, message, request_id: newId(), status_code: status });

const newestFirst = (posts) => posts.toReversed().sort((a, b) => b.create_at - a.create_at);

/** Mattermost's table of posts. `publish(event, post)` is called for each change. */
export function createPosts({ settings, publish }) {
  const posts = new Map();
  const pending = new Map();
  const where = (matches) => [...posts.values()].filter(matches);
  const now = () => Date.now() + settings.clockOffsetMs;

  function existing(id) {
    const post = posts.get(id);
    if (!post || post.delete_at)
      throw refusal(404, 'app.post.get.app_error', 'Unable to get the post.');
    return post;
  }

  function checkRoot({ root_id: rootId, channel_id: channelId }) {
    const root = posts.get(rootId);
    if (!root || root.delete_at || root.root_id) {
      throw refusal(400, 'api.post.create_post.root_id.app_error', 'Invalid RootId parameter.');
    }
    if (root.channel_id !== channelId) {
      const message = 'Invalid ChannelId for RootId parameter.';
      throw refusal(400, 'api.post.create_post.channel_root_id.app_error', message);
    }
    return root;
  }

  function create(user, { pending_post_id: pendingId, props, ...given }) {
    const repeated = pending.get(pendingId);
    if (repeated && now() - repeated.create_at < settings.pendingPostMs) return repeated;
    if ([...given.message].length > settings.maxPostSize) {
      const message = 'Post Message property is longer than the maximum permitted length.';
      throw refusal(400, 'model.post.is_valid.message_length.app_error', message);
    }
    const root = given.root_id && checkRoot(given);
    const at = now();
    const post = {
      ...{ id: newId(), create_at: at, update_at: at, edit_at: 0, delete_at: 0, is_pinned: false },
      ...{ user_id: user.id, root_id: '', original_id: '', type: '', hashtags: '', file_ids: [] },
      ...{ pending_post_id: '', reply_count: 0, metadata: {}, ...given },
      props: { ...props, ...(user.is_bot && { from_bot: 'true' }) },
    };
    posts.set(post.id, post);
    if (root) root.update_at = at;
    if (pendingId) pending.set(pendingId, post);
    publish('posted', post);
    return post;
  }

  function edit(id, message) {
    const post = existing(id);
    const at = Math.max(now(), post.edit_at + 1);
    const old = { ...post, id: newId(), original_id: id, update_at: at, delete_at: at };
    posts.set(old.id, old);
    Object.assign(post, { message, edit_at: at, update_at: at });
    publish('post_edited', post);
    return post;
  }

  /** A reaction changes the post's update time, so catching up meets the post again. */
  function react({ post_id: id, ...reaction }) {
    const post = existing(id);
    const others = (post.metadata.reactions ?? []).filter(
      (one) => !isDeepStrictEqual(one, reaction),
    );
    post.metadata = { ...post.metadata, reactions: [...others, reaction] };
    post.update_at = now();
  }

  function remove(id) {
    publish('post_deleted', existing(id));
    for (const post of where((other) => other.id === id || other.root_id === id)) {
      Object.assign(post, { delete_at: now(), update_at: now() });
    }
  }

  function list(channelId, { since = 0, before, page = 0, per_page: perPage = 60 }) {
    const inChannel = where((post) => post.channel_id === channelId);
    let chosen;
    if (Number(since) > 0) {
      // The real selection at the cap is arbitrary. This one drops the oldest, which hurts most.
      chosen = newestFirst(inChannel.filter((post) => post.update_at > since)).slice(0, SINCE_CAP);
    } else {
      const limit = before ? posts.get(before).create_at : Infinity;
      const size = Math.min(perPage, 200);
      const live = inChannel.filter((post) => !post.delete_at && post.create_at < limit);
      chosen = newestFirst(live).slice(page * size, page * size + size);
    }
    const roots = chosen.filter((post) => post.root_id).map((post) => posts.get(post.root_id));
    const shown = (post) => [post.id, post.delete_at ? { ...post, message: '' } : post];
    return {
      order: chosen.map((post) => post.id),
      posts: Object.fromEntries([...roots, ...chosen].map(shown)),
      next_post_id: '',
      prev_post_id: '',
    };
  }

  return { create, existing, edit, react, remove, list, where, now };
}
