import { createQueues } from '../db/queues.js';
import { withUpload } from '../http/uploads.js';
import { tooManyRequests } from '../problems.js';

const MOST_UPLOADS = 8;

/** Bounds what one organisation's uploads take: a few on disk, and one at a time being read. */
export function takingTurns() {
  const queues = createQueues(() => false);
  const uploads = new Set();
  return async (orgId, request, read) => {
    if ([...uploads].filter((upload) => upload.orgId === orgId).length >= MOST_UPLOADS) {
      throw tooManyRequests('Other files are still being read. Try again shortly', 10);
    }
    const entry = { orgId };
    uploads.add(entry);
    try {
      return await withUpload(request, (upload) => queues.add(orgId, () => read(upload)));
    } finally {
      uploads.delete(entry);
    }
  };
}
