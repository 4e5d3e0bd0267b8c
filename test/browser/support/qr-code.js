import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** What a camera would read from a page, or from part of one. */
export async function scan(target) {
  const { data, width, height } = PNG.sync.read(await target.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}
