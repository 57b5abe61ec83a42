// Only its address, so that the library is shipped as its authors built it, in a file of its own.
import decoderUrl from 'heic-to/csp?url';

let failedLoads = 0;

/** Resolves to null if the decoder, which is 3 MB and so not kept for use offline, is out of reach. */
export async function decodeHeic(file: Blob): Promise<ImageBitmap | null> {
  // A browser never asks again for a module that failed to load, unless its address differs.
  const loading = import(/* @vite-ignore */ `${decoderUrl}#${failedLoads}`);
  const decoder = await (loading as Promise<typeof import('heic-to/csp')>).catch(() => null);
  if (decoder) return decoder.heicTo({ blob: file, type: 'bitmap' });
  failedLoads += 1;
  return null;
}
