// Whether a mention in chat will reach a member whose app is closed, and if not, why.
import { PLATFORM_NAMES } from '@domain/ticket-events';

/** How a channel stands for a linked member. `joined` is null if the platform did not say. */
export function channelState({ working, joined }) {
  if (!working) return 'broken';
  if (joined === null) return 'unknown';
  return joined ? 'reached' : 'absent';
}

export const CHANNEL_STATES = {
  reached: { tone: 'good', icon: 'check', label: 'You are in it' },
  absent: { tone: 'caution', icon: 'account-plus-outline', label: 'Join it to be mentioned' },
  broken: { tone: 'bad', icon: 'alert-circle-outline', label: 'Posts aren’t getting through' },
  unknown: { tone: 'quiet', icon: 'help-circle-outline', label: 'Couldn’t check just now' },
};

const notReached = (advice) => ({ tone: 'caution', verdict: 'Not reached at once', advice });

const REACH = {
  off: { tone: 'quiet', verdict: 'Not reached', advice: 'Your notifications are off.' },
  noChannel: notReached('An admin must first connect a chat channel.'),
  unlinked: notReached('Link your chat account.'),
  absent: notReached('Join your team’s chat channel.'),
  broken: notReached('Posts aren’t getting through to chat. An admin can see why in Integrations.'),
  unknown: { tone: 'quiet', verdict: 'Not known', advice: 'The chat server didn’t answer.' },
  partly: {
    tone: 'caution',
    verdict: 'Reached for some sites only',
    advice: 'The others have no working channel with you in it.',
  },
};

/** Gives `{ tone, verdict, advice }`. */
export function describeReach({ pushEnabled, scope }, { links, channels }) {
  if (!pushEnabled) return REACH.off;
  if (channels.length === 0) return REACH.noChannel;
  const linked = channels.filter(({ platform }) =>
    links.some((link) => link.platform === platform),
  );
  if (linked.length === 0) return REACH.unlinked;
  const reaching = linked.filter((channel) => channelState(channel) === 'reached');
  if (reaching.length === 0) return REACH[channelState(linked[0])];

  // The organisation's own channel has no region, and takes whatever no region's does.
  const needed = [...channels.map(({ regionId }) => regionId), ...(scope ? [] : [null])];
  if (!needed.every((id) => reaching.some(({ regionId }) => regionId === id))) return REACH.partly;
  const platforms = new Set(reaching.map(({ platform }) => PLATFORM_NAMES[platform]));
  const except = reaching.some(({ postAlerts }) => postAlerts) ? '' : ', but not about alerts';
  const advice = `You are mentioned in ${[...platforms].join(' and ')}${except}.`;
  return { tone: 'good', verdict: 'Reached at once', advice };
}
