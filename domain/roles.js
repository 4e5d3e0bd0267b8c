export const ROLES = ['admin', 'manager', 'staff'];
export const ROLE_LABELS = { admin: 'Admin', manager: 'Manager', staff: 'Staff' };
export const FORMER_MEMBER = 'Former member';

/** The roles table. Routes, socket events and screens all ask it through `may`. */
const ROLES_WHO_MAY = {
  // Their own account, the list of sites, and the tickets and alerts that they can see.
  work: ROLES,
  // KPIs, responses, and the lists of surveys and members.
  monitor: ['admin', 'manager'],
  // See every ticket and alert in their scope; create, edit, assign and close tickets.
  manageTickets: ['admin', 'manager'],
  // Intake keys, rules, integrations, invites, and the organisation's members, sites and surveys.
  administer: ['admin'],
};

export const may = (member, ability) => ROLES_WHO_MAY[ability].includes(member.role);

export const mayChangeTicket = (member, field, value) =>
  may(member, 'manageTickets') || (field === 'status' && value !== 'closed');

/** Staff see the tickets that are offered to them, but must take one before they work on it. */
export const mayWorkOn = (member, ticket) =>
  may(member, 'manageTickets') || ticket.assigneeId === member.userId;
