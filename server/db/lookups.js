/** The look-ups that cross organisations, because they are how the organisation is found. */
export function createLookups(kysely) {
  const rowWhere = (table, column) => (value) =>
    kysely.selectFrom(table).selectAll().where(column, '=', value).executeTakeFirst();
  const liveOrganisations = kysely
    .selectFrom('organisations')
    .select('id')
    .where('deletedAt', 'is', null);
  const running = kysely.selectFrom('jobs').where('state', '=', 'running');

  return {
    organisationById: rowWhere('organisations', 'id'),
    memberByEmail: rowWhere('members', 'email'),
    inviteByCodeHash: rowWhere('invites', 'codeHash'),
    resetByCodeHash: rowWhere('reset_codes', 'codeHash'),
    surveyByIntakeKey: rowWhere('surveys', 'intakeKey'),

    surveyByFormCode: (formCode) =>
      kysely
        .selectFrom('surveys')
        .innerJoin('organisations', 'organisations.id', 'surveys.orgId')
        .selectAll('surveys')
        .select('organisations.name as organisationName')
        .where('formCode', '=', formCode)
        .where('deletedAt', 'is', null)
        .executeTakeFirst(),

    /** The surveys that have been holding at least `count` answers since before `time`. */
    surveysHolding: (count, time) =>
      kysely
        .selectFrom('held_answers')
        .select(['orgId', 'surveyId'])
        .where('heldAt', '<', time)
        .where('orgId', 'in', liveOrganisations)
        .groupBy(['orgId', 'surveyId'])
        .having((eb) => eb.fn.countAll(), '>=', count)
        .execute(),

    /** The member's columns, with the session's and what reads need of the organisation. */
    sessionByTokenHash: (tokenHash) =>
      kysely
        .selectFrom('sessions')
        .innerJoin('members', (join) =>
          join
            .onRef('members.orgId', '=', 'sessions.orgId')
            .onRef('members.id', '=', 'sessions.memberId'),
        )
        .innerJoin('organisations', 'organisations.id', 'sessions.orgId')
        .selectAll('members')
        .select(['lastUsedAt', 'timeZone', 'lastResponseSeq'])
        .where('tokenHash', '=', tokenHash)
        .executeTakeFirst(),

    runningJobs: () => running.select(['orgId', 'id', 'kind', 'state', 'done', 'total']).execute(),

    organisationsWithoutJob: (kind) =>
      liveOrganisations
        .where('id', 'not in', running.select('orgId').where('kind', '=', kind))
        .execute(),

    organisationsWithUnreportedAnswers: () =>
      kysely
        .selectFrom('tickets')
        .select('orgId')
        .distinct()
        .where('unreportedFrom', 'is not', null)
        .where('orgId', 'in', liveOrganisations)
        .execute(),

    enabledRulesOfTypes: (types) =>
      kysely
        .selectFrom('alert_rules')
        .select(['orgId', 'id'])
        .where('enabled', '=', 1)
        .where('type', 'in', types)
        .where('orgId', 'in', liveOrganisations)
        .orderBy('orgId')
        .orderBy('number')
        .execute(),
  };
}
