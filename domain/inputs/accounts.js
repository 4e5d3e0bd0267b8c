import { isTimeZone } from '../calendar.js';
import { LIMITS } from '../limits.js';
import { ROLES } from '../roles.js';
import { lengthOf } from '../text.js';
import {
  choice,
  flag,
  name as named,
  optional,
  record,
  requestId,
  string,
  text,
  wholeNumber,
} from './fields.js';
import { nameQuery, withDefault } from './queries.js';
import { scope } from './sites.js';

const name = named('Name', LIMITS.personName);
const organisationName = named('Organisation name', LIMITS.organisationName);

const AN_EMAIL = 'Email must look like name@example.com';
const A_ZONE = 'Time zone must be a name such as Europe/London';

/** Any email that may be stored. */
export const email = text('Email', LIMITS.email)
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+$/, AN_EMAIL);

const DOMAIN_LABEL = /^(?!-)[\p{L}\p{M}\p{N}-]{1,63}$/u;

function hasWellFormedDomain(address) {
  const labels = address.split('@').at(-1).split('.');
  const isWellFormed = (label) => DOMAIN_LABEL.test(label) && !label.endsWith('-');
  return labels.length > 1 && labels.every(isWellFormed) && /^\D./.test(labels.at(-1));
}

const newEmail = email.refine(hasWellFormedDomain, AN_EMAIL);

const timeZone = text('Time zone', LIMITS.id).trim().refine(isTimeZone, A_ZONE);

// An abbreviation can mean several places (BST is also Bangladesh), and an offset has no summer.
export const newTimeZone = timeZone.regex(
  /^UTC$|^(?!Etc\/GMT[+-]|SystemV).*\//i,
  `${A_ZONE}, or UTC, and not an abbreviation or an offset`,
);

const code = text('Code', LIMITS.id).overwrite((typed) =>
  typed.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase(),
);

const typedPassword = (label) => string(label).min(1, `${label} is required`);

const newPassword = string('Password').refine(
  (typed) => lengthOf(typed) >= LIMITS.passwordMin && lengthOf(typed) <= LIMITS.password,
  `Password must have ${LIMITS.passwordMin} to ${LIMITS.password} characters`,
);

export const signUpInput = record({
  name,
  email: newEmail,
  password: newPassword,
  organisationName,
  timeZone: optional(newTimeZone.nullable()),
  requestId,
});

export const signInInput = record({ email, password: typedPassword('Password') });

export const joinInput = record({ code, name, email: newEmail, password: newPassword, requestId });

export const resetInput = record({ code, password: newPassword, requestId });

export const profileChanges = record({
  name: name.optional(),
  email: newEmail.optional(),
  pushEnabled: flag('pushEnabled').optional(),
  password: newPassword.optional(),
  currentPassword: string('Current password').optional(),
  requestId,
}).refine(
  ({ email, password, currentPassword }) =>
    (email ?? password) === undefined || Boolean(currentPassword),
  {
    path: ['currentPassword'],
    error: 'Current password is required',
  },
);

export const organisationChanges = record({
  name: organisationName,
  timeZone,
  wait: flag('wait').describe('false answers a change of zone at once, with its job'),
}).partial();

const role = choice('Role', ROLES);

export const inviteInput = record({
  role,
  scope: scope.optional(),
  uses: withDefault(wholeNumber('The number of people', 1, LIMITS.inviteUses), 1),
}).refine(({ role, uses }) => role !== 'admin' || uses === 1, {
  path: ['uses'],
  error: 'An admin’s invite is for one person',
});

export const accessChanges = record({ role, scope })
  .partial()
  .refine((changes) => Object.keys(changes).length > 0, {
    path: ['role'],
    error: 'Role is required',
  });

export const memberQuery = nameQuery.extend({ role: optional(role) });
