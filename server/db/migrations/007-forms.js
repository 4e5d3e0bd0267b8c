// The collection form, and anonymous surveys with the answers that they hold back.
import { belongsTo, orgColumn } from './001-core.js';

export const forms = ({ text, randomCode }) => [
  `alter table surveys add column form ${text} not null default '{}'`,
  `alter table surveys add column "formCode" ${text}`,
  `update surveys set "formCode" = ${randomCode}`,
  `create unique index surveys_by_form_code on surveys ("formCode")`,
  `alter table surveys add column anonymous smallint not null default 0`,
  `alter table responses add column anonymous smallint not null default 0`,
  `create table held_answers (
    ${orgColumn(text)},
    id ${text} not null,
    "surveyId" ${text} not null,
    "siteId" ${text},
    "heldAt" bigint not null,
    score smallint not null,
    comment ${text},
    primary key ("orgId", id),
    ${belongsTo('surveyId', 'surveys')},
    ${belongsTo('siteId', 'sites')}
  )`,
  `create index held_answers_by_place on held_answers ("orgId", "surveyId", "siteId", "heldAt")`,
];
