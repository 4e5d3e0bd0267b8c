import { LIMITS } from '../limits.js';
import { ROLES } from '../roles.js';
import { lengthOf } from '../text.js';
import { choice, flag, name as named, optional, record, string, text, timeZone } from './fields.js';

const name = named('Name', LIMITS.personName);
const organisationName = named('Organisation name', LIMITS.organisationName);

export const email = text('Email', LIMITS.email)
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+$/, 'Email must look like name@example.com');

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
  email,
  password: newPassword,
  organisationName,
  timeZone: optional(timeZone.nullable()),
});

export const signInInput = record({ email, password: typedPassword('Password') });

export const joinInput = record({ code, name, email, password: newPassword });

export const resetInput = record({ code, password: newPassword });

export const profileChanges = record({
  name: name.optional(),
  pushEnabled: flag('pushEnabled').optional(),
  password: newPassword.optional(),
  currentPassword: string('Current password').optional(),
}).refine((changes) => changes.password === undefined || Boolean(changes.currentPassword), {
  path: ['currentPassword'],
  error: 'Current password is required',
});

export const organisationChanges = record({
  name: organisationName,
  timeZone,
  wait: flag('wait').describe('false answers a change of zone at once, with its job'),
}).partial();

export const roleInput = record({ role: choice('Role', ROLES) });
