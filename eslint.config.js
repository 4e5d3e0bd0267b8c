import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const noImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const OUTSIDE_SERVER = {
  regex: '^(\\.\\./)+(mobile|scripts|test|bench)/',
  message: 'The installed server holds only server/ and domain/.',
};
const ENGINES = {
  regex: '^(pg|better-sqlite3|kysely|@socket\\.io/postgres-adapter)(/|$)|/db/(sqlite|postgres)/',
  message: 'Only server/db knows which engine runs, or writes raw SQL.',
};
const ROUTES = { regex: '/routes\\.js$', message: 'Only app.js assembles routes.' };
const ASSEMBLY = '(app|start|commands|job-kinds|rebuild)\\.js$';

/** The server's folders. Each imports only from those before it. */
const LAYERS = [
  ...['db', 'http', 'jobs', 'sites', 'surveys', 'kpis', 'responses', 'outbox', 'alerts', 'tickets'],
  ...['rules', 'intake', 'form', 'chat', 'accounts', 'erasing', 'files', 'realtime'],
];
function layersAbove(layer) {
  const allowed = ['\\.\\.', 'domain', ...LAYERS.slice(0, LAYERS.indexOf(layer))].join('|');
  return {
    regex: `^(\\.\\./)+((?!(${allowed})/)[^/]+/|${ASSEMBLY})`,
    message: `Imports point one way: ${LAYERS.join(' < ')}.`,
  };
}
const UNSCOPED_QUERIES = [
  ...['selectFrom', 'insertInto', 'updateTable', 'deleteFrom', 'mergeInto', 'replaceInto'],
  ...['innerJoin', 'leftJoin', 'rightJoin', 'fullJoin', 'crossJoin'],
  ...['innerJoinLateral', 'leftJoinLateral', 'crossJoinLateral'],
  ...['clearWhere', 'using', 'withRecursive', 'modifyFront', 'modifyEnd'],
].map((property) => ({
  property,
  message: 'Outside server/db, use the organisation-bound handle, which cannot miss its filter.',
}));

export default defineConfig([
  globalIgnores(['mobile/{dist,generated,.expo,android,ios}/']),
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },

  {
    files: ['*.js', '{server,scripts,test,bench}/**/*.js', 'mobile/assets/*.mjs'],
    languageOptions: { globals: globals.nodeBuiltin },
  },
  // These hold functions that run in the page.
  {
    files: ['test/browser/**', 'bench/**', 'server/form/browser/*'],
    languageOptions: { globals: globals.browser },
  },

  {
    files: ['domain/**'],
    rules: noImports(
      { regex: '^(?!zod$|\\.)', message: 'The rules run on phone and server alike: zod only.' },
      { regex: '^(\\.\\./)+(server|mobile)/', message: 'The rules depend on neither side.' },
    ),
  },

  {
    files: ['server/**'],
    ignores: ['server/db/**'],
    rules: {
      ...noImports(OUTSIDE_SERVER, ENGINES),
      'no-restricted-properties': ['error', ...UNSCOPED_QUERIES],
    },
  },
  ...LAYERS.map((layer) => ({
    files: [`server/${layer}/**`],
    rules: noImports(
      OUTSIDE_SERVER,
      ROUTES,
      layersAbove(layer),
      ...(layer === 'db' ? [] : [ENGINES]),
    ),
  })),

  {
    files: ['mobile/**/*.{js,jsx}'],
    extends: [expo],
    settings: {
      'import/resolver': { typescript: { project: `${import.meta.dirname}/mobile/jsconfig.json` } },
    },
    rules: noImports({ regex: '^(\\.\\./)+server/', message: 'The app shares only domain/.' }),
  },
  {
    files: ['mobile/src/{data,stores,utils}/**/*.{js,jsx}'],
    rules: noImports({
      regex: '^(@/|(\\.\\./)+)(screens|components|server)/',
      message: 'Screens use data and stores, never the other way round.',
    }),
  },
  { files: ['mobile/*.js'], languageOptions: { globals: globals.node } },
  {
    files: [
      'mobile/**/*.test.{js,jsx}',
      'mobile/{test,__mocks__}/**/*.{js,jsx}',
      'mobile/jest*.js',
    ],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
