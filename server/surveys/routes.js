import { archivableQuery } from '../../domain/inputs/queries.js';
import { surveyChanges, surveyInput } from '../../domain/inputs/surveys.js';
import { pageOf } from '../http/replies.js';
import { posterKey, survey, surveyWithSites } from './replies.js';
import {
  createSurvey,
  getPosterKey,
  getSurvey,
  listSurveys,
  rotateFormCode,
  rotateIntakeKey,
  updateSurvey,
} from './surveys.js';

/** `onArchive(tx, surveyId)` runs in the write that archives a survey. */
export const surveyRoutes = ({ onArchive }) => [
  {
    route: 'GET /surveys',
    summary: 'List surveys by name',
    access: 'monitor',
    query: archivableQuery,
    reply: { 200: pageOf(survey) },
    handler: ({ db, query, member }) => listSurveys(db, query, member),
  },
  {
    route: 'GET /surveys/:id',
    summary: 'One survey, with the names of its sites',
    access: 'monitor',
    reply: { 200: surveyWithSites },
    handler: ({ db, params, member }) => getSurvey(db, params.id, member),
  },
  {
    route: 'POST /surveys',
    summary: 'Create a survey, its form and its intake key',
    access: 'administer',
    body: surveyInput,
    reply: { 201: surveyWithSites, 200: surveyWithSites },
    handler: ({ writeOnce, body, member }) =>
      writeOnce((tx) => createSurvey(tx, body, member), getSurvey),
  },
  {
    route: 'PATCH /surveys/:id',
    summary: 'Edit, archive or restore a survey',
    access: 'administer',
    body: surveyChanges,
    reply: { 200: surveyWithSites },
    handler: ({ writeOnce, params, body, member }) =>
      writeOnce(async (tx) => {
        const changed = await updateSurvey(tx, params.id, body, member);
        if (body.archived) await onArchive(tx, params.id);
        return changed;
      }, getSurvey),
  },
  {
    route: 'POST /surveys/:id/rotate-key',
    summary: 'Replace the intake key; the old one stops working',
    access: 'administer',
    reply: { 200: surveyWithSites },
    handler: ({ write, params, member }) => write((tx) => rotateIntakeKey(tx, params.id, member)),
  },
  {
    route: 'POST /surveys/:id/rotate-form',
    summary: 'Replace the form’s code; its old links and printed QR codes stop working',
    access: 'administer',
    reply: { 200: surveyWithSites },
    handler: ({ write, params, member }) => write((tx) => rotateFormCode(tx, params.id, member)),
  },
  {
    route: 'GET /surveys/:id/poster-key',
    summary: 'The key with which /f/{formCode}/poster?all={key} gives a poster for every site',
    access: 'administer',
    reply: { 200: posterKey },
    handler: ({ db, params }) => getPosterKey(db, params.id),
  },
];
