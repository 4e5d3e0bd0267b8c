import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { wordsIn } from '../surveys/words.js';

const eta = new Eta({
  views: fileURLToPath(new URL('views', import.meta.url)),
  cache: true,
  rmWhitespace: true,
});

/** A file of browser/, less its indents and lines of comment. */
const compact = (name) =>
  readFileSync(new URL(`browser/${name}`, import.meta.url), 'utf8')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => !/^(\/\/|\/\*.*\*\/$|$)/.test(line))
    .join(name.endsWith('.css') ? '' : '\n');

const filesOf = (type, names) =>
  Object.fromEntries(names.map((name) => [name, compact(`${name}.${type}`)]));

// Each page carries its own, so that it takes one request.
const STYLES = filesOf('css', ['page', 'question', 'sites', 'posters']);
const SCRIPTS = filesOf('js', ['kiosk', 'forget', 'print']);

export const KIOSK_WORKER = compact('kiosk-worker.js');

const allowing = (script) => `'sha256-${hash('sha256', script, 'base64')}'`;

export const PAGE_HEADERS = {
  'cache-control': 'no-store',
  'x-robots-tag': 'noindex',
  'content-security-policy': [
    `default-src 'none'; base-uri 'none'; img-src data:; style-src 'unsafe-inline'`,
    `script-src ${Object.values(SCRIPTS).map(allowing).join(' ')}`,
    `worker-src 'self'; connect-src 'self'; form-action 'self'; frame-ancestors 'self'`,
  ].join('; '),
};

export const bytesOnPage = (text) => Buffer.byteLength(eta.config.escapeFunction(text));

/** Makes `reply` a page, and gives its HTML. */
export function render(reply, view, data, language = data.survey.form.language) {
  reply.type('text/html; charset=utf-8');
  return eta.render(view, { ...data, language, words: wordsIn(language), STYLES, SCRIPTS });
}
