import { randomUUID } from 'node:crypto';
import { personApi } from './person-api.js';

const NAME = 'Hana Human';
const encode = encodeURIComponent;

export const inThread = (rootId) => ({
  rel_type: 'm.thread',
  event_id: rootId,
  is_falling_back: true,
  'm.in_reply_to': { event_id: rootId },
});

/** A person on Matrix, using nothing but the Client-Server API, so any homeserver will do. */
export async function matrixPerson({ url, botToken, humanToken }) {
  const [asBot, call] = [botToken, humanToken].map((token) =>
    personApi(`${url}/_matrix/client/v3`, token),
  );
  const { user_id: botId } = await asBot('GET', '/account/whoami');
  const { user_id: userId } = await call('GET', '/account/whoami');

  async function createChannel({ withBot = true, isPublic = false } = {}) {
    const name = `tickets-${randomUUID()}`;
    const { room_id: id } = await call('POST', '/createRoom', {
      room_alias_name: name,
      preset: isPublic ? 'public_chat' : 'private_chat',
      // Any member may then ping the room, as a bot with a moderator's rights could.
      power_level_content_override: { notifications: { room: 0 } },
    });
    const alias = `#${name}${userId.slice(userId.indexOf(':'))}`;
    const room = `/rooms/${encode(id)}`;
    const setState = (type, content, key = '') =>
      call('PUT', `${room}/state/${type}/${encode(key)}`, content);
    const sendAs =
      (caller) =>
      async (content, type = 'm.room.message') =>
        (
          await caller('PUT', `${room}/send/${type}/${randomUUID()}`, {
            msgtype: 'm.text',
            ...content,
          })
        ).event_id;
    const post = sendAs(call);

    async function events() {
      const all = [];
      for (let from = ''; from !== null;) {
        const { chunk, end } = await call('GET', `${room}/messages?dir=f&limit=500${from}`);
        all.push(...chunk);
        from = end ? `&from=${encode(end)}` : null;
      }
      return all;
    }

    async function messages() {
      const all = await events();
      const ticked = all
        .filter(({ type, sender }) => type === 'm.reaction' && sender === botId)
        .map(({ content }) => content['m.relates_to'].event_id);
      const isMessage = ({ type, content }) => type === 'm.room.message' && content.body;
      return all.filter(isMessage).map((event) => ({
        id: event.event_id,
        rootId: event.content['m.relates_to']?.event_id ?? null,
        fromBot: event.sender === botId,
        text: event.content.body,
        ticks: ticked.filter((eventId) => eventId === event.event_id).length,
        raw: event,
      }));
    }

    /** What anybody in the room can do. */
    const actingAs = (caller) => ({
      say: (body) => sendAs(caller)({ body }),
      reply: (rootId, body) => sendAs(caller)({ body, 'm.relates_to': inThread(rootId) }),
      edit: (eventId, body) =>
        sendAs(caller)({
          body: `* ${body}`,
          'm.new_content': { msgtype: 'm.text', body },
          'm.relates_to': { rel_type: 'm.replace', event_id: eventId },
        }),
      leave: () => caller('POST', `${room}/leave`, {}),
      async pings() {
        const { notifications } = await caller('GET', '/notifications?only=highlight');
        return notifications.filter((each) => each.room_id === id).length;
      },
    });

    /** Brings in the user who has this token. */
    async function admit(token) {
      const caller = personApi(`${url}/_matrix/client/v3`, token);
      const { user_id: handle } = await caller('GET', '/account/whoami');
      await call('POST', `${room}/invite`, { user_id: handle });
      await caller('POST', `/join/${encode(id)}`, {});
      return { handle, ...actingAs(caller) };
    }

    const channel = {
      id,
      ref: alias,
      refs: [
        ` ${alias} `,
        id,
        `https://matrix.to/#/${encode(alias)}`,
        `https://matrix.to/#/${id}?via=example.org`,
        `https://app.element.io/#/room/${alias}`,
        `matrix:r/${alias.slice(1)}`,
        `matrix:roomid/${id.slice(1)}?action=join`,
      ],
      post,
      postAsBot: sendAs(asBot),
      setState,
      messages,
      admit,
      ...actingAs(call),
      replyWithFile: (rootId, body) =>
        post({
          msgtype: 'm.image',
          body,
          url: 'mxc://example.org/a',
          'm.relates_to': inThread(rootId),
        }),
      async replyAsMachines(rootId) {
        await post({ msgtype: 'm.notice', body: 'From a bot', 'm.relates_to': inThread(rootId) });
        await post({ body: 'A sticker', 'm.relates_to': inThread(rootId) }, 'm.sticker');
      },
      sayAsMachine: (body) => post({ msgtype: 'm.notice', body }),
      remove: (eventId) => call('PUT', `${room}/redact/${encode(eventId)}/${randomUUID()}`, {}),
      rename: (displayname) =>
        setState('m.room.member', { membership: 'join', displayname }, userId),
      addBot: () => call('POST', `${room}/invite`, { user_id: botId }),
      removeBot: () => call('POST', `${room}/kick`, { user_id: botId }),
      hasBot: () =>
        call('GET', `${room}/state/m.room.member/${encode(botId)}`).then(
          ({ membership }) => membership === 'join',
          (error) => error.status !== 404,
        ),
      pingFromBot: () => sendAs(asBot)({ body: '@room' }),
    };
    await channel.rename(NAME);
    if (withBot) await channel.addBot();
    return channel;
  }

  return { name: NAME, handle: userId, botHandle: botId, createChannel };
}
