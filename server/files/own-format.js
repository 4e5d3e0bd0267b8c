// What export writes and import must recognise.
export const RESPONSE_COLUMNS = [
  ...['id', 'answeredAt', 'survey', 'kind', 'site', 'region'],
  ...['score', 'comment', 'answers'],
];

export const isOwnExport = (columns) => RESPONSE_COLUMNS.every((name, at) => columns[at] === name);

// Text that already looks guarded is guarded again, so that removing one apostrophe is always right.
const NEEDS_GUARD = /^'*(?:[\t\r\n]|\s*[-=+@－＝＋＠])/;

/** A spreadsheet runs no cell that starts with an apostrophe. */
export const guard = (text) => (text && NEEDS_GUARD.test(text) ? `'${text}` : text);

export const unguard = (cell) => (cell[0] === "'" && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell);

/** A response's answers as JSON, in the order of its questions, which an object may not keep. */
export function writeAnswers({ answers, questions }) {
  if (!questions) return answers;
  const answerTo = JSON.parse(answers);
  const pair = (question) => `${JSON.stringify(question)}:${JSON.stringify(answerTo[question])}`;
  return `{${JSON.parse(questions).map(pair).join(',')}}`;
}

/** The reverse, as `[question, answer]` pairs. Null unless it is an object of texts. */
export function readAnswers(cell) {
  try {
    const answerTo = JSON.parse(cell);
    const isText = (answer) => typeof answer === 'string';
    if (!cell.startsWith('{') || !Object.values(answerTo).every(isText)) return null;
  } catch {
    return null;
  }
  const pairs = cell.matchAll(/("(?:[^"\\]|\\.)*")\s*:\s*("(?:[^"\\]|\\.)*")/g);
  return Array.from(pairs, ([, question, answer]) => [JSON.parse(question), JSON.parse(answer)]);
}
