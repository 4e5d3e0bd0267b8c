import pino from 'pino';

// A driver's error can carry the failed row, so only these parts of one are written.
const err = ({ name, code, message, stack }) => ({ name, code, message, stack });

export const createLog = (level) => pino({ level, serializers: { err } });
