// What intake called before react.js.
import { withTickets } from './findings.js';
import { judge } from './react.js';

export { loadRules } from './react.js';
export const countScoreRules = () => 1;
export const judgeScores = () => [];
export const judgeTimedRules = async (tx, ...rest) => withTickets(tx, await judge(tx, ...rest));
