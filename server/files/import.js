import { Problem } from '../problems.js';
import { isoTime } from '../time.js';
import { alreadyImported, isImported } from './imports.js';
import { checkFile } from './reading/check.js';
import { planReading } from './reading/plan.js';
import { unknownSites } from './sites.js';
import { stageImport } from './staging.js';

const toProblem = ({ line, message }) => ({ line, message });

const toSample = ({ answeredAt, answers, ...row }) => ({
  ...row,
  answeredAt: isoTime(answeredAt),
  answers: Object.fromEntries(answers),
});

export async function previewImport({ db, organisation, query, now }, survey, upload) {
  const plan = await planReading(upload, survey, organisation, query);
  const { sample, siteNames, problems, ...findings } = await checkFile(plan, now);
  return {
    columns: plan.columns,
    otherColumns: plan.otherColumns,
    mapping: plan.mapping,
    sample: sample.map(toSample),
    newSites: await unknownSites(db, siteNames),
    problems: problems.map(toProblem),
    ...findings,
    isUnicode: !plan.encoding.example,
    needsEncoding: Boolean(plan.encoding.isDoubtful),
    alreadyImported: await isImported(db, { surveyId: survey.id, fileHash: upload.hash }),
  };
}

function refusalOf(problems) {
  const [{ line, message }] = problems;
  const fields = problems.filter(({ field }) => field).map((one) => [one.field, one.message]);
  return new Problem('invalid', `Nothing was imported. Line ${line}: ${message}`, {
    fields: fields.length > 0 ? Object.fromEntries(fields) : undefined,
    problems: problems.map(toProblem),
  });
}

export async function startImport(call, survey, upload) {
  const { db, organisation, query, now } = call;
  const file = { surveyId: survey.id, fileHash: upload.hash, fileName: query.fileName ?? null };
  if (await isImported(db, file)) throw alreadyImported();
  const plan = await planReading(upload, survey, organisation, query);
  const { total, skipped, siteNames, problems } = await checkFile(plan, now);
  if (problems.length > 0) throw refusalOf(problems);
  return stageImport(call, { ...file, total, skipped }, plan, siteNames);
}
