import { DELETE_STAGES } from './erasing/organisation.js';
import { ERASE_STAGES } from './erasing/responses.js';
import { RECOUNT_STAGES } from './kpis/recount.js';
import { REBUILD_STAGES } from './rebuild.js';
import { UNASSIGN_STAGES } from './tickets/unassign.js';

/**
 * The stages of each kind of job. A running job stores its stage's number, so a migration that comes
 * with other stages must send those jobs back to the first. Every stage is safe to repeat.
 */
export const JOB_KINDS = {
  erase: ERASE_STAGES,
  delete_organisation: DELETE_STAGES,
  unassign: UNASSIGN_STAGES,
  time_zone: RECOUNT_STAGES,
  rebuild: REBUILD_STAGES,
  upgrade: REBUILD_STAGES,
};
