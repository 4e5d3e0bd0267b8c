// What ticket events and alerts put in the outbox, in the write that makes them.
import { whoIsToldOf } from '../../domain/sight.js';
import { rowsWhereIn } from '../db/rows.js';
import { distinct } from '../distinct.js';
import { addEntries, RANK } from './entries.js';
import { isTold, reachableMembers, sitesOfAlert } from './reach.js';
import { channelFor, collectingChannels, regionsOfSites, shareOut } from './routing.js';
import { endStrayThreads } from './thread-ends.js';

function rankOfEvent({ event, ticket }, mentions, inBulk) {
  // Thousands of these can come at once, so they give way to any other mention.
  if (inBulk) return mentions ? RANK.bulkMention : RANK.bulk;
  const turnsUrgent = ['created', 'priority'].includes(event.kind);
  if (ticket.priority === 'urgent' && (turnsUrgent || mentions)) return RANK.urgent;
  return mentions ? RANK.personal : RANK.usual;
}

/**
 * Clearing out old tickets must not start a thread for each, so what waits for those goes too. A
 * ticket that was closed already keeps what waits for it, and only then is its change posted.
 */
async function withoutClosedUnposted(tx, channels, platform, news) {
  const closed = distinct(news.map(({ ticket }) => ticket.status === 'closed' && ticket.id));
  const threads = tx.select('chat_threads').selectAll().where('platform', '=', platform);
  const unposted = new Set(closed);
  for (const { ticketId, channelId } of await rowsWhereIn(threads, 'ticketId', closed)) {
    if (channels.some((channel) => channel.channelId === channelId)) unposted.delete(ticketId);
  }
  const waiting = (query, ids) => rowsWhereIn(query.where('platform', '=', platform), 'topic', ids);
  const cleared = news
    .filter(({ event }) => event.kind === 'status' && unposted.has(event.ticketId))
    .map(({ ticket }) => ticket.id);
  await waiting(tx.remove('chat_outbox'), distinct(cleared));
  for (const { topic } of await waiting(tx.select('chat_outbox').select('topic'), [...unposted])) {
    unposted.delete(topic);
  }
  return news.filter(({ ticket }) => !unposted.has(ticket.id));
}

/**
 * A ticket that has changed site leaves its thread at once. So does one that is found with no
 * channel, for which no sender will look. What rules do is not checked, to spare intake.
 */
async function endThreadsLeft(tx, channels, news) {
  const byPeople = news.filter(({ event }) => event.authorId || event.chatAuthor);
  for (const platform of distinct(channels.map((channel) => channel.platform))) {
    const homes = new Map();
    for (const { event, ticket, regionId } of byPeople) {
      const home = channelFor(channels, platform, regionId);
      if (!home || (event.kind === 'edit' && event.text === 'siteId')) homes.set(ticket.id, home);
    }
    await endStrayThreads(tx, platform, homes);
  }
}

/** Queues each `{ event, ticket }` for every platform but the one that it came from. */
export async function queueEvents(tx, happenings, { source, inBulk }) {
  const channels = (await collectingChannels(tx)).filter(({ platform }) => platform !== source);
  if (channels.length === 0) return;
  const regions = await regionsOfSites(
    tx,
    happenings.map(({ ticket }) => ticket.siteId),
  );
  const all = happenings.map(({ event, ticket }) => {
    const [regionId, toldId] = [regions.get(ticket.siteId), whoIsToldOf(event, ticket)];
    return { event, ticket, regionId, toldId };
  });
  await endThreadsLeft(tx, channels, all);

  for (const [channel, share] of shareOut(channels, all)) {
    const { platform, postAlerts } = channel;
    // A repeat's alert says the same.
    let news = share.filter(({ event }) => event.kind !== 'repeat' || !postAlerts);
    if (inBulk) news = await withoutClosedUnposted(tx, channels, platform, news);
    const reachable = await reachableMembers(tx, platform, distinct(news.map((one) => one.toldId)));
    const mentions = ({ toldId }) => reachable.some(({ userId }) => userId === toldId);
    const toEntry = (one) => ({
      kind: one.event.kind === 'created' ? 'opening' : 'event',
      topic: one.ticket.id,
      rank: rankOfEvent(one, mentions(one), inBulk),
      ticketId: one.ticket.id,
      eventId: one.event.id,
      toldId: one.toldId,
    });
    await addEntries(tx, channel, news.map(toEntry));
  }
}

const topicOf = ({ ticketId, ruleId, siteId }) => ticketId ?? `${ruleId} ${siteId}`;

/** With no ticket to name, such an alert would say nothing but that one employee scored low. */
const isEmployeeScore = ({ kind, responseId, ticketId }) =>
  kind === 'enps' && responseId && !ticketId;

/** A hold that has run out still gathers while others wait on it, or their count would never go. */
async function heldTopics(tx, platform, alerts) {
  const waiting = tx
    .select('chat_outbox')
    .select('rank')
    .whereRef('chat_outbox.topic', '=', 'chat_holds.topic')
    .where('chat_outbox.platform', '=', platform)
    .limit(1);
  const holds = tx
    .select('chat_holds')
    .select('topic')
    .where('platform', '=', platform)
    .where((eb) => eb('endsAt', '>', tx.now).or(waiting, 'is not', null));
  const topics = distinct(alerts.map((alert) => !alert.ticketId && topicOf(alert)));
  return new Set((await rowsWhereIn(holds, 'topic', topics)).map(({ topic }) => topic));
}

/** Takes new alerts' rows, each with its survey's `kind`. */
export async function queueAlerts(tx, alerts) {
  const channels = alerts.length > 0 ? await collectingChannels(tx) : [];
  if (!channels.some(({ postAlerts }) => postAlerts)) return;
  const regions = await regionsOfSites(tx, alerts.flatMap(sitesOfAlert));
  // A figure for a whole region has no site. Its ticket, if it has one, is the organisation's.
  const regionOf = ({ siteId, ticketId, pooledRegionId }) =>
    siteId || ticketId ? regions.get(siteId) : pooledRegionId;
  const all = alerts
    .filter((alert) => !isEmployeeScore(alert))
    .map((alert) => ({ ...alert, regionId: regionOf(alert) }));

  for (const [channel, share] of shareOut(channels, all)) {
    if (!channel.postAlerts) continue;
    const reachable = await reachableMembers(tx, channel.platform);
    const held = await heldTopics(tx, channel.platform, share);
    const toEntry = (alert) => ({
      ...(held.has(topicOf(alert)) ? { kind: 'more_alerts', held: 1 } : { kind: 'alert' }),
      topic: topicOf(alert),
      rank: reachable.some((member) => isTold(member, alert, regions)) ? RANK.alerting : RANK.usual,
      ticketId: alert.ticketId,
      alertId: alert.id,
    });
    await addEntries(tx, channel, share.map(toEntry));
  }
}
