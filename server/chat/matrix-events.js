export const KEY_FIELD = 'survey_feedback.key';

/** State events after which a room is of no use, and what to tell the admin. */
const ENDINGS = {
  'm.room.encryption':
    "This room is encrypted, so the bot can't read replies. Connect a room without encryption",
  'm.room.tombstone':
    'This room has been replaced. Invite the bot to the new room and connect that',
};

export const endingOf = ({ type, state_key: key }) =>
  key === '' && Object.hasOwn(ENDINGS, type) ? ENDINGS[type] : null;

export const EVENT_TYPES = ['m.room.message', 'm.room.redaction'];
/** Synapse tells of a room that the bot was removed from only if the filter lets that event by. */
export const WATCHED_TYPES = ['m.room.member', ...Object.keys(ENDINGS)];

const FILE_TYPES = ['m.file', 'm.image', 'm.video', 'm.audio'];
const FALLBACK_QUOTE = /^> (?:\* )?<@[^\s:>]+:[^\s>]+>[^\n]*\n(?:>(?: [^\n]*)?\n)*\n?/;

// Homeservers pass on whatever a client put in `content`, so no field of it can be trusted.
const asText = (value) => (typeof value === 'string' ? value : '');

function textOf(content) {
  // Bots send notices.
  if (content?.msgtype === 'm.notice') return '';
  const body = asText(content?.body);
  const fileName = FILE_TYPES.includes(content?.msgtype) ? asText(content.filename) : '';
  // A file's body is its name, or a caption if the name is given separately.
  return fileName && fileName !== body ? `${body}\n${fileName}` : body;
}

function said({ event_id: id, sender: authorId, origin_server_ts: writtenAt, content }) {
  const message = { kind: 'said', id, authorId, writtenAt };
  const relation = content['m.relates_to'];
  const relatedId = asText(relation?.event_id);
  if (relation?.rel_type === 'm.replace') {
    const text = textOf(content['m.new_content']);
    return { ...message, text, parentId: relatedId, edited: true, replaces: true };
  }
  const answeredId = asText(relation?.['m.in_reply_to']?.event_id);
  const parentId = relation?.rel_type === 'm.thread' ? relatedId : answeredId;
  // Older clients quote the message answered; in a plain thread message the quote is the writer's.
  const isReply = answeredId && !relation.is_falling_back;
  const text = isReply ? textOf(content).replace(FALLBACK_QUOTE, '') : textOf(content);
  return { ...message, text, parentId };
}

/** What a room event means to us, as a list of none or one. */
export function itemsOf(event, botId) {
  const { type, content } = event;
  if (type === 'm.room.redaction') {
    return [{ kind: 'deleted', id: asText(event.redacts ?? content.redacts) }];
  }
  if (type !== 'm.room.message') return [];
  if (event.sender === botId) return [{ kind: 'own', id: event.event_id, key: content[KEY_FIELD] }];
  return [said(event)];
}
