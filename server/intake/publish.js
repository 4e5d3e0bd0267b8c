import { recordResponses } from '../responses/record.js';
import { reactTo } from '../rules/react.js';

/** Stores new responses, tells people of them and runs the rules. */
export async function publish(tx, rules, responses) {
  const stored = responses.map(({ groupGoesOn, ...response }) => response);
  await recordResponses(tx, stored);
  await reactTo(tx, rules, responses);
}
