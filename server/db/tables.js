const table = (name, key, terms) => ({ name, key, terms });

/**
 * Every table of organisations' rows, each after those that it refers to. `key` puts one
 * organisation's rows in order, and `terms` names the search index that holds them by that key.
 */
export const TABLES = [
  table('jobs', ['id']),
  table('member_ids', ['id']),
  table('regions', ['id']),
  table('sites', ['id']),
  table('surveys', ['id']),
  table('held_answers', ['id']),
  table('alert_rules', ['id']),
  table('rule_site_states', ['ruleId', 'siteId']),
  table('imports', ['id']),
  table('import_blocks', ['importId', 'answeredAt', 'line']),
  table('import_spans', ['importId', 'firstSeq']),
  table('import_sites', ['importId', 'siteId']),
  table('requests', ['requestKey']),
  table('day_counts', ['generation', 'period', 'source', 'siteId']),
  table('month_counts', ['generation', 'period', 'source', 'siteId']),
  table('hour_counts', ['generation', 'period', 'siteId', 'source']),
  table('responses', ['seq'], 'response_terms'),
  table('tickets', ['number'], 'ticket_terms'),
  table('response_tickets', ['responseId']),
  table('ticket_events', ['id']),
  table('ticket_wordings', ['id']),
  table('alerts', ['seq']),
  table('integrations', ['platform', 'regionId']),
  table('chat_outbox', ['seq', 'platform']),
  table('chat_holds', ['platform', 'topic']),
  table('chat_threads', ['platform', 'ticketId']),
  table('chat_messages', ['platform', 'remoteId']),
  table('members', ['id']),
  table('alert_reads', ['memberId', 'alertSeq']),
  table('alert_site_reads', ['memberId', 'siteId']),
  table('chat_links', ['memberId', 'platform']),
  table('chat_link_codes', ['memberId', 'platform']),
  table('sessions', ['memberId', 'tokenHash']),
  table('invites', ['issuedBy', 'codeHash']),
  table('reset_codes', ['memberId', 'codeHash']),
];

export const tableNamed = (name) => TABLES.find((one) => one.name === name);
