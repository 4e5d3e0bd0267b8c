import { resolve } from 'node:path';
import * as z from 'zod';
import { OperatorError } from './problems.js';

const oneOf = (...values) => z.enum(values, `must be one of ${values.join(', ')}`);

const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
  .transform((url) => url.replace(/\/+$/, ''));

// Paths are added to it. The address that the server prints ends in /app/, and gets pasted here.
const publicAddress = webAddress
  .refine((url) => !/[?#@]/.test(url), 'must be an address with no ?, # or user name')
  .transform((url) => url.replace(/([^/])\/app$/, '$1'));

const token = z.string().regex(/^[\x21-\x7e]+$/, 'must be a token, without spaces');

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const environment = z.object({
  PORT: z
    .string()
    .refine((port) => /^\d+$/.test(port) && port <= 65535, 'must be a number from 0 to 65535')
    .transform(Number)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: publicAddress.optional(),
  MATTERMOST_URL: webAddress.optional(),
  MATTERMOST_TOKEN: token.optional(),
  MATRIX_URL: webAddress.optional(),
  MATRIX_TOKEN: token.optional(),
  ALLOW_SIGNUP: oneOf('true', 'false').default('true'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(
      (entries) => entries.every((entry) => proxy.safeParse(entry).success && !/\/0$/.test(entry)),
      'must list addresses or ranges, such as 10.0.0.1,192.168.0.0/16',
    )
    .default(['loopback']),
  RATE_LIMITS: oneOf('on', 'off').default('on'),
  LOG_LEVEL: oneOf('silent', 'error', 'warn', 'info', 'debug').default('info'),
});

function botSettings(values, prefix) {
  const names = [`${prefix}_URL`, `${prefix}_TOKEN`];
  const [url, token] = names.map((name) => values[name]);
  return { url, token, missing: names.filter((name) => !values[name]) };
}

export function readSettings(env) {
  const given = Object.keys(environment.shape).map((name) => [
    name,
    env[name]?.toString().trim() || undefined,
  ]);
  const { data: values, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new OperatorError(`${error.issues[0].path[0]} ${error.issues[0].message}`);
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL,
    allowSignup: values.ALLOW_SIGNUP === 'true',
    trustProxy: values.TRUST_PROXY,
    rateLimits: values.RATE_LIMITS === 'on',
    logLevel: values.LOG_LEVEL,
    chat: { chatA: botSettings(values, 'MATTERMOST'), chatB: botSettings(values, 'MATRIX') },
  };
}
