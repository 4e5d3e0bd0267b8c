// Finding the Mattermost channel that an admin pasted, and whether the bot can use it.
import { path, UnusableChannel } from './platform-api.js';

const LINK =
  /(?:^|\/)([a-z0-9_-]+)\/(?:channels\/)?([a-z0-9_-]+)(?:\/[a-z0-9]{26})?\/?(?:[?#].*)?$/;
const NAME = /^[~#]?([a-z0-9_-]+)$/;
const ID = /^[a-z0-9]{26}$/;

const COPY_LINK = 'Open the channel in Mattermost, copy its link and paste that';

export function mattermostChannels({ call, find, whoAmI }) {
  async function channelsCalled(name, team) {
    const byId = ID.test(name) && (await find(path`/channels/${name}`));
    if (byId) return [byId];
    if (team) return [await find(path`/teams/name/${team}/channels/name/${name}`)];
    const teams = await call('GET', path`/users/${(await whoAmI()).id}/teams`);
    return Promise.all(teams.map(({ id }) => find(path`/teams/${id}/channels/name/${name}`)));
  }

  const isMemberOf = async (channelId) =>
    Boolean(await find(path`/channels/${channelId}/members/${(await whoAmI()).id}`));

  async function enter(channelRef) {
    const ref = channelRef.trim().toLowerCase();
    if (/\s/.test(ref)) throw new UnusableChannel(`A channel's link has no spaces. ${COPY_LINK}`);
    const [, team, name = NAME.exec(ref)?.[1]] = LINK.exec(ref) ?? [];
    if (!name) throw new UnusableChannel(`That is not a channel's link or id. ${COPY_LINK}`);

    const isOpen = (channel) => channel && !channel.delete_at && ['O', 'P'].includes(channel.type);
    const found = (await channelsCalled(name, team)).filter(isOpen);
    const joined = [];
    for (const channel of found) if (await isMemberOf(channel.id)) joined.push(channel);
    if (joined.length === 1)
      return { channelId: joined[0].id, cursor: String(joined[0].last_post_at) };

    const { username } = await whoAmI();
    if (joined.length > 1)
      throw new UnusableChannel(`Several teams have a channel of that name. ${COPY_LINK}`);
    // Mattermost answers alike for a channel that does not exist and one that is hidden.
    throw new UnusableChannel(
      found.length > 0
        ? `Add @${username} to the channel, then try again`
        : `The bot sees no such channel. Check the spelling, and that @${username} is in the channel and its team`,
    );
  }

  async function whyUnusable(channelId) {
    const channel = await find(path`/channels/${channelId}`);
    if (channel?.delete_at) return 'This channel is archived. Unarchive it, or use another channel';
    if (channel && (await isMemberOf(channelId))) return null;
    return `The bot was removed from this channel. Add @${(await whoAmI()).username} to it again`;
  }

  async function leave(channelId) {
    await call('DELETE', path`/channels/${channelId}/members/${(await whoAmI()).id}`);
  }

  return { enter, whyUnusable, leave };
}
