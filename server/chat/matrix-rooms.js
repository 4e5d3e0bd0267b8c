// Finding the Matrix room that an admin pasted, and whether the bot can use it.
import { unescape } from 'node:querystring';
import { endingOf } from './matrix-events.js';
import { nullIfHidden, path, UnusableChannel } from './platform-api.js';

const COPY_LINK = 'Copy its link from Share room, or type an address such as #feedback:example.org';

/** The room id or alias in what was pasted: itself, a matrix.to or Element link, or a matrix: URI. */
function roomIn(ref) {
  if (/^[#!]/.test(ref)) return ref;
  const [, type, name] = /^matrix:(r|roomid)\/([^/?#]+)/.exec(ref) ?? [];
  if (name) return (type === 'r' ? '#' : '!') + unescape(name);
  return unescape(/#\/(?:room\/)?([^/?]+)/.exec(ref)?.[1] ?? '');
}

export function matrixRooms({ call, find, whoAmI, snapshot }) {
  async function idOf(channelRef) {
    const ref = channelRef.trim();
    if (/\s/.test(ref)) throw new UnusableChannel(`A room's address has no spaces. ${COPY_LINK}`);
    const room = roomIn(ref);
    if (/^!./.test(room)) return room;
    if (!/^#.+:./.test(room))
      throw new UnusableChannel(`That is not a room's link or address. ${COPY_LINK}`);
    const listed = await find(path`/directory/room/${room}`).catch((error) => {
      // The homeserver's own 502 says that it could not ask the server that the address names.
      if (error.status !== 502 || !error.code) throw error;
    });
    if (!listed) throw new UnusableChannel('No room has that address. Check its spelling');
    return listed.room_id;
  }

  /** The room's state events, if the bot is in it. After leaving, it is shown them as they were. */
  async function stateIfJoined(roomId) {
    const botId = await whoAmI();
    const state = await find(path`/rooms/${roomId}/state`);
    const own = state?.find(
      ({ type, state_key: key }) => type === 'm.room.member' && key === botId,
    );
    return own?.content.membership === 'join' ? state : null;
  }

  /** Anybody can join a public room, so an invitation has to be looked for. */
  async function joinIfInvited(roomId) {
    const now = await snapshot([roomId]).catch(nullIfHidden);
    if (now?.rooms?.invite?.[roomId])
      await call('POST', path`/join/${roomId}`, { body: {} }).catch(nullIfHidden);
    return stateIfJoined(roomId);
  }

  async function faultOf(roomId, whenOutside) {
    const state = (await stateIfJoined(roomId)) ?? (await joinIfInvited(roomId));
    return state ? (state.map(endingOf).find(Boolean) ?? null) : whenOutside;
  }

  async function enter(channelRef) {
    const channelId = await idOf(channelRef);
    const { next_batch: cursor } = await snapshot([]);
    const fault = await faultOf(channelId, `Invite ${await whoAmI()} to the room, then try again`);
    if (fault) throw new UnusableChannel(fault);
    return { channelId, cursor };
  }

  const whyUnusable = async (roomId) =>
    faultOf(roomId, `The bot was removed from this room. Invite ${await whoAmI()} to it again`);

  async function leave(roomId) {
    await call('POST', path`/rooms/${roomId}/leave`, { body: {} });
  }

  return { enter, whyUnusable, leave };
}
