// An invite can be listed, carry a scope and be used many times.
export const invites = ({ text }) => [
  `alter table invites add column id ${text} not null default ''`,
  `alter table invites add column scope ${text}`,
  `alter table invites add column "usesLeft" integer not null default 0`,
  `update invites set "usesLeft" = 1 where "usedBy" is null`,
  `update invites set id = 'i_' || numbered.number
    from (select "codeHash", row_number() over () as number from invites) as numbered
    where numbered."codeHash" = invites."codeHash"`,
  `alter table invites drop column "usedBy"`,
  `create index invites_by_expiry on invites ("orgId", "expiresAt", id)`,
];
