import { text } from '@domain/inputs/fields';

const MAX_LENGTH = 500;
// A bare address or a port means a machine on the local network, which seldom has a certificate.
const LOCAL = /^(localhost|[\d.]+|[^/]+\.local|[^/]+:\d+)(\/|$)/i;

function withScheme(typed) {
  if (typed.includes('://')) return typed.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  return `${LOCAL.test(typed) ? 'http' : 'https'}://${typed}`;
}

/** Takes what a person would type or paste, the web app's own link included. */
export const serverAddress = text('Server address', MAX_LENGTH)
  .trim()
  .overwrite((typed) => withScheme(typed).replace(/([^/])(\/app(\/.*)?|\/+)$/, '$1'))
  .regex(/^https?:\/\/[^\s/?#]+[^\s?#]*$/, 'Server address must look like feedback.example.com');
