// Long enough for any browser to have begun saving.
const KEEP_MS = 60_000;

export const forgetFiles = () => {};

export const sendFile = ({ file }, url, options) => fetch(url, { ...options, body: file });

/** The body of a success is the file, for `offerFile`. Reading it fails if it was cut short. */
export async function receiveFile(_name, url, options) {
  const reply = await fetch(url, options);
  const isFile = reply.ok && reply.headers.get('content-type')?.startsWith('text/csv');
  return isFile ? { status: reply.status, ok: true, json: () => reply.blob() } : reply;
}

export function offerFile(name, blob) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
}
