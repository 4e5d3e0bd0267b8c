import * as inputs from '../../domain/inputs/accounts.js';
import { nameQuery } from '../../domain/inputs/queries.js';
import { nothing, pageOf } from '../http/replies.js';
import { waitForJob } from '../jobs/jobs.js';
import { job } from '../jobs/replies.js';
import { Problem } from '../problems.js';
import { issueInvite, issueResetCode } from './codes.js';
import {
  changeRole,
  hashNewPassword,
  listMembers,
  removeMember,
  updateProfile,
} from './members.js';
import { updateOrganisation } from './organisation.js';
import { toOrganisation } from './records.js';
import * as replies from './replies.js';
import { endSession } from './sessions.js';
import { joinWithInvite, resetPassword, signIn, signUp } from './sign-in.js';

export const accountRoutes = ({ database, settings, limits }) => [
  {
    route: 'POST /auth/signup',
    summary: 'Create an organisation and its first admin',
    access: 'public',
    body: inputs.signUpInput,
    reply: { 201: replies.session },
    handler: ({ body, ip, now }) => {
      if (!settings.allowSignup) {
        throw new Problem('signup_closed', 'Sign-up is closed here. Ask for an invite code.');
      }
      return limits.authAttempt(ip, () => signUp(database, body, now));
    },
  },
  {
    route: 'POST /auth/signin',
    summary: 'Sign in',
    access: 'public',
    body: inputs.signInInput,
    reply: { 200: replies.session },
    handler: ({ body, ip }) => limits.passwordAttempt(ip, body.email, () => signIn(database, body)),
  },
  {
    route: 'POST /auth/invite',
    summary: 'Join an organisation with an invite code',
    access: 'public',
    body: inputs.joinInput,
    reply: { 201: replies.session },
    handler: ({ body, ip }) => limits.authAttempt(ip, () => joinWithInvite(database, body)),
  },
  {
    route: 'POST /auth/reset',
    summary: 'Set a new password with a reset code',
    access: 'public',
    body: inputs.resetInput,
    reply: { 200: replies.session },
    handler: ({ body, ip }) => limits.authAttempt(ip, () => resetPassword(database, body)),
  },
  {
    route: 'POST /auth/signout',
    summary: 'End this token',
    access: 'work',
    reply: nothing,
    handler: ({ write, session }) => write((tx) => endSession(tx, session)),
  },
  {
    route: 'GET /me',
    summary: 'The caller and their organisation',
    access: 'work',
    reply: { 200: replies.session.omit({ token: true }) },
    handler: async ({ member }) => ({
      member,
      organisation: toOrganisation(await database.lookups.organisationById(member.orgId)),
    }),
  },
  {
    route: 'PATCH /me',
    summary: 'Change my name, password or notifications',
    access: 'work',
    body: inputs.profileChanges,
    reply: { 200: replies.member },
    handler: async ({ db, write, session, member, body, ip }) => {
      const passwordHash =
        body.password &&
        (await limits.passwordAttempt(ip, member.email, () =>
          hashNewPassword(db, member.userId, body),
        ));
      return write((tx) => updateProfile(tx, session, { ...body, passwordHash }));
    },
  },
  {
    route: 'DELETE /me',
    summary: 'Delete my data',
    access: 'work',
    reply: nothing,
    handler: ({ write, member }) => write((tx) => removeMember(tx, member.userId, member)),
  },
  {
    route: 'PATCH /organisation',
    summary: "Change the organisation's name or time zone",
    access: 'administer',
    body: inputs.organisationChanges,
    reply: { 200: replies.organisation, 202: job },
    handler: async ({ db, write, member, body, reply }) => {
      const recount = await write((tx) => updateOrganisation(tx, body, member));
      if (recount && body.wait === false) return recount;
      if (recount) await waitForJob(db, recount.id, member);
      reply.code(200);
      return toOrganisation(await database.lookups.organisationById(member.orgId));
    },
  },
  {
    route: 'POST /invites',
    summary: 'Make an invite code',
    access: 'administer',
    body: inputs.roleInput,
    reply: { 201: replies.invite },
    handler: ({ write, member, body }) => write((tx) => issueInvite(tx, body.role, member.userId)),
  },
  {
    route: 'GET /members',
    summary: 'List members by name',
    access: 'monitor',
    query: nameQuery,
    reply: { 200: pageOf(replies.member) },
    handler: ({ db, query }) => listMembers(db, query),
  },
  {
    route: 'PATCH /members/:userId',
    summary: "Change a member's role",
    access: 'administer',
    body: inputs.roleInput,
    reply: { 200: replies.member },
    handler: ({ write, params, body }) => write((tx) => changeRole(tx, params.userId, body.role)),
  },
  {
    route: 'DELETE /members/:userId',
    summary: 'Remove a member',
    access: 'administer',
    reply: nothing,
    handler: ({ write, params, member }) => write((tx) => removeMember(tx, params.userId, member)),
  },
  {
    route: 'POST /members/:userId/reset-code',
    summary: 'Make a password reset code for a member',
    access: 'administer',
    reply: { 201: replies.code },
    handler: ({ write, params, member }) =>
      write((tx) => issueResetCode(tx, params.userId, member.userId)),
  },
];
