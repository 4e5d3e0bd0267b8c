// The words that head columns, and how a row of them is told from a row of answers.
import { fold } from '../../../domain/keywords.js';

export const RECOMMENDING =
  /\be?nps\b|recomm|recomend|empfehl|consigl|aanbevel|likely|推奨|勧め|推荐/;
export const SATISFACTION = /\bcsat\b|satisf|zufrieden|soddisf|tevreden|満足|满意/;
export const SCORE =
  /score|\brat(e|ing)\b|\bstars\b|\bnot[ae]\b|bewertung|punt|\bvoto|оценка|評価|点数|评分|점수/;
export const BOOKKEEPING =
  /\bid\b|^#|^no\b|page|duration|progress|status|finished|nps group|\bseed\b/;
export const ENDING = /answered|submit|complet|\bend\b|timestamp|lastdata/;
export const TIME = /dat[aeu]|time|\bwhen\b|created|zeit|fecha|дата|日|时间/;
export const COMMENT =
  /comment|[ck]om+ent|feedback|remark|anmerkung|opmerking|коммент|コメント|感想|评论|의견/;
export const REASON = /\bwhy\b|reason|improve|suggest|anything else|tell us|warum|pourquoi|理由/;
export const SITE =
  /\b(site|location|store|branch|shop|venue|outlet|office|standort|filiale|lieu|magasin|sede|sucursal|tienda|loja|vestiging)\b|филиал|店舗|拠点|门店|지점/;
const OTHER_TIME = /\b(start(ed)?|day|local|utc)\b|일시/;
// Such as "no date", "not completed" and "3 days ago".
const ANSWERING = /^(not?\b|\d)/;
// What SurveyMonkey and Qualtrics write under their first row.
const TOOLS_MARK = /^((Open-Ended )?Response$|\{"ImportId")/;

/** Headers such as submitDate and submit_date become words. */
export const asWords = (text) => fold(text.replace(/(?<=[a-z])(?=[A-Z])|_/g, ' ')).trim();

export const isProse = (text) => text.split(' ', 4).length > 3;

const says = (words, ...topics) =>
  !ANSWERING.test(words) && topics.some((topic) => topic.test(words));

export const namesTime = (cell) => says(asWords(cell), TIME, ENDING, OTHER_TIME);

/** Whether a row describes its columns. `time` and `score` are its cells in those two. */
export function isHeading(cells, time, score) {
  if (cells.some((cell) => TOOLS_MARK.test(cell))) return true;
  const words = asWords(score);
  if (namesTime(time)) {
    const namesOther = cells.some((cell) => !isProse(cell) && says(asWords(cell), COMMENT));
    return (
      namesOther || isProse(words) || says(words, SCORE, RECOMMENDING, SATISFACTION, /^points$/)
    );
  }
  if (asWords(time)) return false;
  // With only the score's cell to go by, "Very likely" and "five stars" are answers.
  if (isProse(words)) return says(words, SCORE, /\?|^how /);
  return !words.includes(' ') && says(words, SCORE, /\p{Lo}\?/u);
}
