// What a person's reply in a ticket's thread does: it is a comment, or a command.
import { LIMITS } from '../../domain/limits.js';
import { isBlank } from '../../domain/text.js';
import { PRIORITIES } from '../../domain/tickets.js';
import { rowById } from '../db/rows.js';
import { Problem } from '../problems.js';
import { findViewer } from '../sites/scopes.js';
import { changeTicket, takeTicket } from '../tickets/change.js';
import { recordEvents } from '../tickets/events.js';
import { HELP, LINK_FIRST, WHICH_PRIORITY } from './wording.js';

const STATUS_AFTER = { start: 'in_progress', done: 'resolved', reopen: 'open', close: 'closed' };
const WORDS = [...Object.keys(STATUS_AFTER), 'take', 'help'].join('|');
// People end a command as they would a sentence, and East Asian keyboards have their own marks.
const COMMAND = new RegExp(
  `^\\s*[!！](?:(${WORDS})|priority(?::?\\s+(${PRIORITIES.join('|')}))?)(?:[.,:;!！]*(?:\\s+|$)|[、。，]\\s*)`,
  'i',
);
const COMMENT_PARTS = new RegExp(`[^]{1,${LIMITS.ticketComment}}`, 'gu');

function commandIn(text) {
  const [whole, word = 'priority', level] = COMMAND.exec(text) ?? [];
  if (!whole) return null;
  return { word: word.toLowerCase(), level: level?.toLowerCase(), rest: text.slice(whole.length) };
}

/** The same operations as a tap in the app. */
function run(tx, ticketId, { word, level }, author) {
  if (word === 'take') return takeTicket(tx, ticketId, author);
  const changes = level ? { priority: level } : { status: STATUS_AFTER[word] };
  return changeTicket(tx, ticketId, changes, author);
}

/** Gives what to tell the person, unless it worked. */
async function obey(tx, ticketId, command, author) {
  if (command.word === 'help') return HELP;
  if (!author.userId) return LINK_FIRST;
  if (command.word === 'priority' && !command.level) return `Nothing changed. ${WHICH_PRIORITY}.`;
  try {
    await run(tx.as(await findViewer(tx, author.userId)), ticketId, command, author);
  } catch (error) {
    // A Problem is thrown before anything is written, so this write can go on.
    if (!(error instanceof Problem)) throw error;
    const isHidden = error.code === 'not_found';
    return `Nothing changed. ${isHidden ? 'You cannot see this ticket in the app' : error.message}.`;
  }
}

/** Anybody in the channel may comment, whatever their role. */
async function comment(tx, ticketId, text, author, edited) {
  if (isBlank(text)) return;
  const ticket = await rowById(tx, 'tickets', ticketId);
  const toEntry = (part) => ({ ticket, kind: 'comment', text: part, edited });
  await recordEvents(tx, text.match(COMMENT_PARTS).map(toEntry), author);
}

/** Gives the kind and text of the bot's answer, if it has one. */
export async function takeReply(tx, ticketId, { text, edited }, author) {
  const command = !edited && commandIn(text);
  if (!command) return void (await comment(tx, ticketId, text, author, edited));
  const answer = await obey(tx, ticketId, command, author);
  const onlyAsks = command.word === 'help' && isBlank(command.rest);
  await comment(tx, ticketId, answer && !onlyAsks ? text : command.rest, author);
  return answer ? { kind: 'answer', text: answer } : { kind: 'reaction' };
}
