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

    async function messages() {
      const all = [];
      for (let from = ''; from !== null;) {
        const { chunk, end } = await call('GET', `${room}/messages?dir=f&limit=500${from}`);
        all.push(...chunk.filter(({ type, content }) => type === 'm.room.message' && content.body));
        from = end ? `&from=${encode(end)}` : null;
      }
      return all.map((event) => ({
        id: event.event_id,
        rootId: event.content['m.relates_to']?.event_id ?? null,
        fromBot: event.sender === botId,
        text: event.content.body,
        raw: event,
      }));
    }

    async function pings() {
      const { notifications } = await call('GET', '/notifications?only=highlight');
      return notifications.filter((each) => each.room_id === id).length;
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
      pings,
      say: (body) => post({ body }),
      reply: (rootId, body) => post({ body, 'm.relates_to': inThread(rootId) }),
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
      edit: (eventId, body) =>
        post({
          body: `* ${body}`,
          'm.new_content': { msgtype: 'm.text', body },
          'm.relates_to': { rel_type: 'm.replace', event_id: eventId },
        }),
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

  return { name: NAME, handle: userId, createChannel };
}
