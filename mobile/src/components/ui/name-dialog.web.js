/** A ref that names the modal around it, for a library that passes its Modal no props. */
export const nameDialog = (name) => (node) =>
  node?.closest('[aria-modal]').setAttribute('aria-label', name);
