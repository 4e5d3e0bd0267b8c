import { readFile } from 'node:fs/promises';
import { recordsOf } from '../../support/files.js';
import { openRow, openSetting, tap } from './controls.js';

export async function openImport(page, survey) {
  await openSetting(page, 'Surveys');
  await openRow(page, survey.name);
  await openRow(page, 'Import');
}

export async function chooseFile(page, name, content, button = 'Choose a file') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles({
    name,
    mimeType: 'application/vnd.ms-excel',
    buffer: Buffer.from(content),
  });
}

/** Taps Export in the open sheet, and gives the download's name and records. */
export async function download(page) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export as CSV')]);
  return { name: file.suggestedFilename(), records: recordsOf(await readFile(await file.path())) };
}
