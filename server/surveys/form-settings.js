// A survey stores only what differs from the standard form, so the rest follows its language.
import { invalid } from '../problems.js';
import { wordsIn } from './words.js';

const TEXTS = ['question', 'commentPrompt', 'thanks'];

function standardForm(kind, language = 'en') {
  const { questions, commentPrompt, thanks } = wordsIn(language);
  return {
    enabled: false,
    question: questions[kind],
    commentPrompt,
    thanks,
    language,
    reasons: [],
  };
}

export function formOf(row) {
  const own = JSON.parse(row.form);
  return { ...standardForm(row.kind, own.language), ...own };
}

/** The row's `form` column with `changes` merged in. */
export function mergeForm(row, changes = {}) {
  const before = JSON.parse(row.form);
  const own = { ...before, ...changes };
  // A client may send back the standard wording that it was given, beside a new language.
  const standard = standardForm(row.kind, before.language);
  for (const text of TEXTS) if ([null, standard[text]].includes(own[text])) delete own[text];
  if (row.anonymous) {
    if (changes.reasons?.length > 0) {
      throw invalid('form', 'An anonymous survey cannot offer reasons, as they point to a person');
    }
    delete own.reasons;
  }
  return JSON.stringify(own);
}
