import { DELETE_STAGES } from './erasing/organisation.js';
import { announceErasure, ERASE_STAGES } from './erasing/responses.js';
import { IMPORT_STAGES } from './files/import-job.js';
import { UNDO_STAGES } from './files/undo.js';
import { abandonRecount, RECOUNT_STAGES } from './kpis/recount.js';
import { REBUILD_STAGES } from './rebuild.js';
import { announceBulkEnd } from './tickets/bulk-news.js';
import { BULK_STAGES } from './tickets/bulk.js';
import { UNASSIGN_STAGES } from './tickets/unassign.js';

/**
 * The stages of each kind of job. A running job stores its stage's number, so a migration that comes
 * with other stages must send those jobs back to the first. Every stage is safe to repeat.
 */
export const JOB_KINDS = {
  erase: { stages: ERASE_STAGES, onFailure: announceErasure },
  delete_organisation: { stages: DELETE_STAGES },
  unassign: { stages: UNASSIGN_STAGES },
  bulk: { stages: BULK_STAGES, onFailure: announceBulkEnd },
  import: { stages: IMPORT_STAGES, rollBack: UNDO_STAGES },
  undo_import: { stages: UNDO_STAGES, onFailure: announceErasure },
  time_zone: { stages: RECOUNT_STAGES, onFailure: abandonRecount },
  rebuild: { stages: REBUILD_STAGES },
  upgrade: { stages: REBUILD_STAGES },
};
