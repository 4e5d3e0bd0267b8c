import { isTimeZone } from '@domain/calendar';
import { may } from '@domain/roles';
import { useMemo } from 'react';
import { create } from 'zustand';
import { DEFAULT_SERVER_URL } from '@/data/constants/server';

export const useSession = create(() => ({
  /** 'restoring', 'signedOut' or 'signedIn'. */
  status: 'restoring',
  serverUrl: DEFAULT_SERVER_URL,
  token: null,
  // These outlast the token, because screens render once more on their way out.
  member: null,
  organisation: null,
  /** Whether the server, rather than the member, ended the last session. */
  expired: false,
  /** Whether the member was an admin before some change to their account since the app opened. */
  wasAdmin: false,
}));

export const useMember = () => useSession((session) => session.member);

export const useOrganisation = () => useSession((session) => session.organisation);

/**
 * The zone to work out days and times in. A phone's list of zones is as old as its system, so a name
 * that it lacks gives way to the offset that the server last reported, or failing that its own.
 */
export const zoneOf = ({ timeZone, utcOffset = -new Date().getTimezoneOffset() }) =>
  isTimeZone(timeZone) ? timeZone : utcOffset;

export function useTimeZone() {
  const organisation = useOrganisation();
  return useMemo(() => organisation && zoneOf(organisation), [organisation]);
}

export const useMay = (ability) =>
  useSession(({ member }) => member !== null && may(member, ability));

/** Stored data belongs to one member on one server. Null while nobody is signed in. */
export const ownerOf = ({ token, serverUrl, member }) =>
  token ? `${encodeURIComponent(serverUrl)}/${member.userId}` : null;

export const currentOwner = () => ownerOf(useSession.getState());

// An account that an earlier release stored has no count.
export const erasuresOf = ({ organisation }) => organisation.erasures ?? 0;
