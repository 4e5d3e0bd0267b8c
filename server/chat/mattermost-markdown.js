const ZERO_WIDTH_SPACE = '\u200b';

/**
 * A backslash stops formatting but not a mention, an entity, a formula or an emoji, so those are
 * broken up by an invisible space, as is a start of line that would make a list.
 */
const escaped = (line) =>
  line
    .replace(/[\\`*_~[\]#|>]/g, '\\$&')
    .replace(/[@&$<:](?=\S)/g, `$&${ZERO_WIDTH_SPACE}`)
    .replace(/^(?=[-+=\d])/, ZERO_WIDTH_SPACE);

/** Nothing inside code is formatted or mentions anybody, so long as it can't close the fence. */
function fenced(text) {
  const longestRun = Math.max(2, ...(text.match(/`+/g) ?? []).map((run) => run.length));
  const fence = '`'.repeat(longestRun + 1);
  return `${fence}\n${text}\n${fence}`;
}

/** Mattermost reads every post as Markdown. This writes a message so that it shows as typed. */
export const toMarkdown = ({ lines, quote }) =>
  [...lines.map(escaped), ...(quote ? [fenced(quote)] : [])].join('\n');
