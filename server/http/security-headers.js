import { OutgoingMessage } from 'node:http';
import helmet from 'helmet';

const setHeaders = helmet({
  // A phone on the same network loads the app over plain HTTP, which an upgrade would blank.
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  strictTransportSecurity: { includeSubDomains: false },
});

// They are the same on every reply, so helmet is asked only once.
const sample = new OutgoingMessage();
setHeaders({}, sample, () => {});

export const SECURITY_HEADERS = { ...sample.getHeaders() };
