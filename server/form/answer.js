import { formAnswer } from '../../domain/inputs/intake.js';
import { storable } from '../../domain/text.js';
import { digest } from '../digest.js';
import { invalid, Problem } from '../problems.js';
import { questionPage, sitesToOffer, UNCHOSEN } from './question.js';
import { pathTo, visitTo } from './visit.js';

function intakeRecord({ formCode, site }, body) {
  const { data, error } = formAnswer.safeParse(body);
  if (error) throw invalid(error.issues[0].path[0], error.issues[0].message);
  const { score, comment, answeredAt, requestId } = data;
  const siteId = data.siteId ?? site;
  const reasons = data.reasons ?? [];
  return {
    formCode,
    score,
    comment,
    siteId,
    answeredAt,
    reasons,
    answers: reasons.length > 0 ? [['Reasons', reasons.join(', ')]] : [],
    // One page sent again is a repeat. After Back and a change, it is another answer.
    requestId:
      requestId &&
      digest(JSON.stringify([requestId, score, comment, siteId, reasons])).slice(0, 22),
  };
}

/** What was posted, as far as the page can show it again. */
function givenIn(body) {
  const textOf = (value) => (typeof value === 'string' ? storable(value) : '');
  return {
    score: textOf(body.score),
    comment: textOf(body.comment),
    siteId: textOf(body.siteId).trim(),
    reasons: [body.reasons].flat(),
  };
}

function mistakeOf({ code, fields = {} }) {
  if (code === 'too_many_requests') return 'tooMany';
  if (fields.score) return 'noScore';
  if (fields.comment) return 'longComment';
  if (fields.answeredAt) return 'wrongClock';
  return fields.siteId ? 'chooseSite' : 'changed';
}

async function askAgain({ database }, address, given, problem, reply) {
  const isChosen = given.siteId && given.siteId !== UNCHOSEN;
  const visit = await visitTo(database, address, isChosen ? given.siteId : address.site);
  const offer = await sitesToOffer(visit);
  if (problem.retryAfter) reply.header('retry-after', problem.retryAfter);
  reply.code(problem.status);
  return questionPage(reply, visit, offer, { given, mistake: mistakeOf(problem) });
}

/** Reads nothing but what intake does, unless the answer is refused. */
export async function takeAnswer(services, address, request, reply) {
  const { intake, limits } = services;
  const body = request.body ?? {};
  try {
    const orgId = await intake.organisationOfForm(address.formCode);
    await limits.formPost(request.ip, address.formCode);
    await intake.submit(orgId, intakeRecord(address, body));
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    return askAgain(services, address, givenIn(body), error, reply);
  }
  return reply.redirect(`../${pathTo(address, '/thanks')}`, 303);
}
