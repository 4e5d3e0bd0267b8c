// A body too large for memory. It waits in a file that has no name, so not even a crash leaves it.
import { createHash } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '../../domain/inputs/files.js';
import { newId } from '../ids.js';
import { malformed, Problem } from '../problems.js';
import { allowWhileMoving } from './deadlines.js';

// Other requests get their turn between chunks.
const CHUNK_BYTES = 32 * 1024;

const cutOff = () => malformed('The upload was cut off');

function requireRoomFor(bytes) {
  if (bytes > MAX_FILE_BYTES) throw new Problem('too_large', FILE_TOO_LARGE);
}

/** Gives the hash of the body. */
async function receive(body, file) {
  const hash = createHash('sha256');
  const stopWatching = allowWhileMoving(body);
  let bytes = 0;
  try {
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      requireRoomFor((bytes += chunk.length));
      hash.update(chunk);
      await file.appendFile(chunk);
    }
    return hash.digest('base64url');
  } catch (error) {
    if (error.code === 'ENOSPC') throw new Problem('unavailable', 'The server has no room for it');
    throw body.errored ? cutOff() : error;
  } finally {
    stopWatching();
    body.resume(); // A client that cannot finish sending may never read the refusal.
  }
}

async function* chunksOf(file, socket) {
  for (let position = 0; ;) {
    if (socket.destroyed) throw cutOff();
    const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(CHUNK_BYTES), { position });
    if (bytesRead === 0) return;
    position += bytesRead;
    yield buffer.subarray(0, bytesRead);
  }
}

/** Calls `use({ hash, chunks })`. `chunks()` reads from the start, while the sender still waits. */
export async function withUpload(body, use) {
  const { headers, socket } = body;
  requireRoomFor(Number(headers['content-length']));
  const path = join(tmpdir(), newId('survey-feedback-upload'));
  const file = await open(path, 'ax+', 0o600);
  try {
    await unlink(path);
    return await use({ hash: await receive(body, file), chunks: () => chunksOf(file, socket) });
  } finally {
    await file.close();
  }
}
