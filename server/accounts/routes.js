import * as inputs from '../../domain/inputs/accounts.js';
import { pageQuery } from '../../domain/inputs/queries.js';
import { nothing, pageOf } from '../http/replies.js';
import { waitForJob } from '../jobs/jobs.js';
import { job } from '../jobs/replies.js';
import { describeResetCode, issueResetCode } from './codes.js';
import { issueInvite, listInvites, withdrawInvite } from './invites.js';
import { changeAccess, getMember, listMembers, removeMember } from './members.js';
import { updateOrganisation } from './organisation.js';
import { updateProfile } from './profile.js';
import { toOrganisation } from './records.js';
import * as replies from './replies.js';
import { endSession } from './sessions.js';
import { joinWithInvite, resetPassword, signIn, signUp } from './sign-in.js';

const readOrganisation = async ({ database, clock }, { orgId }) =>
  toOrganisation(await database.lookups.organisationById(orgId), clock());

export const accountRoutes = (services) => [
  {
    route: 'POST /auth/signup',
    summary: 'Create an organisation and its first admin',
    access: 'public',
    body: inputs.signUpInput,
    reply: { 201: replies.session, 200: replies.session },
    handler: (call) => signUp(services, call),
  },
  {
    route: 'POST /auth/signin',
    summary: 'Sign in',
    access: 'public',
    body: inputs.signInInput,
    reply: { 200: replies.session },
    handler: (call) => signIn(services, call),
  },
  {
    route: 'POST /auth/invite',
    summary: 'Join an organisation with an invite code',
    access: 'public',
    body: inputs.joinInput,
    reply: { 201: replies.session, 200: replies.session },
    handler: (call) => joinWithInvite(services, call),
  },
  {
    route: 'POST /auth/reset',
    summary: 'Set a new password with a reset code',
    access: 'public',
    body: inputs.resetInput,
    reply: { 200: replies.session },
    handler: (call) => resetPassword(services, call),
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
      organisation: await readOrganisation(services, member),
    }),
  },
  {
    route: 'GET /address',
    summary: 'The address at which people reach this server, if the operator has set one',
    access: 'work',
    reply: { 200: replies.address },
    handler: () => ({ publicUrl: services.settings.publicUrl ?? null }),
  },
  {
    route: 'PATCH /me',
    summary: 'Change my name, email, password or notifications',
    access: 'work',
    body: inputs.profileChanges,
    reply: { 200: replies.member },
    handler: (call) => updateProfile(services, call),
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
      return readOrganisation(services, member);
    },
  },
  {
    route: 'POST /invites',
    summary: 'Make an invite code',
    access: 'administer',
    body: inputs.inviteInput,
    reply: { 201: replies.newInvite },
    handler: ({ write, member, body }) => write((tx) => issueInvite(tx, body, member)),
  },
  {
    route: 'GET /invites',
    summary: 'List the invites that still work, newest first, without their codes',
    access: 'administer',
    query: pageQuery,
    reply: { 200: pageOf(replies.invite) },
    handler: ({ db, query, now }) => listInvites(db, query, now),
  },
  {
    route: 'DELETE /invites/:id',
    summary: 'Withdraw an invite',
    access: 'administer',
    reply: nothing,
    handler: ({ write, params }) => write((tx) => withdrawInvite(tx, params.id)),
  },
  {
    route: 'GET /members',
    summary: 'List members by name',
    access: 'monitor',
    query: inputs.memberQuery,
    reply: { 200: pageOf(replies.member) },
    handler: ({ db, query }) => listMembers(db, query),
  },
  {
    route: 'GET /members/:userId',
    summary: 'One member',
    access: 'monitor',
    reply: { 200: replies.member },
    handler: ({ db, params }) => getMember(db, params.userId),
  },
  {
    route: 'PATCH /members/:userId',
    summary: "Change a member's role or scope",
    access: 'administer',
    body: inputs.accessChanges,
    reply: { 200: replies.member },
    handler: ({ write, params, body }) => write((tx) => changeAccess(tx, params.userId, body)),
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
  {
    route: 'GET /members/:userId/reset-code',
    summary: 'Whether a member has a reset code that still works',
    access: 'administer',
    reply: { 200: replies.codeState },
    handler: ({ db, params, now }) => describeResetCode(db, params.userId, now),
  },
];
