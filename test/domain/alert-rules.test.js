import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  RULE_DEFAULTS,
  scoreRuleFires,
  stepKpiRule,
  watchesSurvey,
} from '../../domain/alert-rules.js';
import { HOUR_MS } from '../../domain/calendar.js';
import { KINDS } from '../../domain/kpi.js';
import { LIMITS } from '../../domain/limits.js';
import { READY_RULES, ruleForSurvey } from '../../domain/ready-rules.js';
import { ticketDraftFor } from '../../domain/responses.js';
import { seeded } from '../support/seeded.js';

const response = {
  id: 'r',
  kind: 'nps',
  surveyId: 'stay',
  surveyName: 'Stay',
  siteId: 'lobby',
  score: 3,
  lateByMs: 0,
};
const scoreRule = (details) => ({
  ...RULE_DEFAULTS,
  type: 'single_score_below',
  threshold: 4,
  ...details,
});

test('a score rule fires strictly below its threshold, on its own survey and site', () => {
  assert.ok(scoreRuleFires(scoreRule(), response));
  assert.ok(scoreRuleFires(scoreRule({ surveyId: 'stay', siteId: 'lobby' }), response));
  for (const miss of [{ threshold: 3 }, { surveyId: 'spa' }, { siteId: 'pool' }]) {
    assert.equal(scoreRuleFires(scoreRule(miss), response), false, JSON.stringify(miss));
  }
});

test('a rule on any survey skips CSAT once every CSAT answer would match', () => {
  const csat = { ...response, kind: 'csat' };
  assert.ok(scoreRuleFires(scoreRule({ threshold: 5 }), csat));
  assert.equal(scoreRuleFires(scoreRule({ threshold: 6 }), csat), false);
  assert.ok(scoreRuleFires(scoreRule({ threshold: 6, surveyId: 'stay' }), csat));
});

/** The positions of the hourly KPI readings at which a "below 0 over 3 hours" rule fires. */
function firings(readings) {
  let state = {};
  return readings.flatMap((value, hour) => {
    state = stepKpiRule({ threshold: 0, windowHours: 3 }, state, value, hour * HOUR_MS);
    return state.fires ? [hour] : [];
  });
}

test('a KPI rule fires once while the KPI stays down', () => {
  assert.deepEqual(firings([0, -1, -1, -50, -1, -1, -1]), [1]);
});

test('it fires again only after a recovery and a whole window', () => {
  assert.deepEqual(firings([-1, 0, -1, -1, -1]), [0, 3]);
});

test('too few answers neither fire nor recover it', () => {
  assert.deepEqual(firings([null, -1, null, null, null, -1]), [1]);
});

test('whatever the readings, it fires exactly when below, recovered and rested', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(null, -1, 0, 1), { maxLength: 40, size: 'max' }),
      (readings) => {
        const expected = [];
        readings.forEach((value, hour) => {
          const last = expected.at(-1);
          const recovered = readings.slice(last, hour).some((seen) => seen === 0 || seen === 1);
          if (value === -1 && (last === undefined || (recovered && hour - last >= 3)))
            expected.push(hour);
        });
        assert.deepEqual(firings(readings), expected);
      },
    ),
    seeded(300),
  );
});

test('a ticket draft quotes a customer within the limits, and never an employee', () => {
  const comment = '😀'.repeat(2000);
  const draft = ticketDraftFor({ ...response, comment });
  assert.equal([...draft.title].length, 120);
  assert.ok(draft.title.isWellFormed());
  assert.ok(draft.description.includes(comment));
  assert.doesNotMatch(
    JSON.stringify(ticketDraftFor({ ...response, kind: 'enps', comment })),
    /😀/u,
  );
});

test('wording leads with the problem and the place, and a long comment leaves room for both', () => {
  const at = { ...response, siteName: 'Lobby', comment: null };
  const reasons = { ...at, answers: { Reasons: 'Dirty, No soap' } };
  const both = { ...reasons, comment: 'It\nsmells' };
  assert.deepEqual(
    [at, reasons, both].map((one) => ticketDraftFor(one).title),
    [
      'Stay at Lobby (NPS 3/10)',
      'Dirty, No soap · Lobby (NPS 3/10)',
      'It smells · Lobby (NPS 3/10)',
    ],
  );
  assert.equal(
    ticketDraftFor(both).description,
    '“It\nsmells”\n\nReasons: Dirty, No soap\n\nNPS score 3/10 at Lobby on Stay.',
  );
  const longest = ticketDraftFor({
    ...at,
    comment: 'x'.repeat(2000),
    answers: { Reasons: 'y'.repeat(15_000) },
  });
  assert.match(longest.title, /^x+… · Lobby \(NPS 3\/10\)$/);
  assert.ok(longest.description.length <= LIMITS.ticketDescription);
  const { title, description } = ticketDraftFor({ ...both, kind: 'enps' });
  assert.doesNotMatch(title + description, /\d|smells|soap/);
});

test('the rule made for a survey watches it, as one that is off, elsewhere or deaf to it does not', () => {
  for (const survey of KINDS.flatMap((kind) =>
    [false, true].map((anonymous) => ({ id: 'stay', kind, anonymous })),
  )) {
    const rule = { ...RULE_DEFAULTS, ...ruleForSurvey(survey) };
    assert.ok(watchesSurvey(rule, survey));
    for (const change of [{ enabled: false }, { surveyId: 'spa' }, READY_RULES.complaint]) {
      assert.equal(watchesSurvey({ ...rule, ...change }, survey), false);
    }
    assert.equal(
      watchesSurvey(scoreRule({ threshold: 7 }), survey),
      survey.kind !== 'csat' && !survey.anonymous,
    );
    assert.equal(watchesSurvey(scoreRule(READY_RULES.morale), survey), survey.kind !== 'csat');
  }
});
