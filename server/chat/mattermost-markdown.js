const ZERO_WIDTH_SPACE = '\u200b';

/**
 * A backslash stops formatting and bare addresses, but not a mention, an entity, a formula or an
 * emoji. Those are broken up by an invisible space, as is a start that would make a list or code.
 */
const escaped = (line) =>
  line
    .replace(/[\\`*_~[\]#|>]|\.(?=[\p{L}\p{N}])/gu, '\\$&')
    .replace(/[@&$<:;](?=\S)/g, `$&${ZERO_WIDTH_SPACE}`)
    .replace(/^(?=[-+=\d\s])/, ZERO_WIDTH_SPACE);

/** Not a code block, which the phone app cuts to four lines and does not wrap. */
const quoted = (text) => text.split(/\r\n?|\n/).map((line) => `> ${escaped(line)}`);

/** An underscore that could open emphasis would cut the name in two. */
const mentioning = (username) => `@${username.replace(/(?<![a-z\d])_/g, '\\_')}`;

/** Mattermost reads every post as Markdown. This writes a message so that it shows as typed. */
export function toMarkdown({ lines, quote, usernames = [], link }) {
  const text = [...lines.map(escaped), ...(quote ? quoted(quote) : [])].join('\n');
  const address = link?.replace(/[()]/g, '\\$&');
  const foot = [...usernames.map(mentioning), ...(link ? [`[Open in the app](${address})`] : [])];
  return foot.length > 0 ? `${text}\n\n${foot.join(' ')}` : text;
}
