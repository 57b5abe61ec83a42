import { Directory, Encoding, Filesystem } from '@capacitor/filesystem';
import { Share } from '@capacitor/share';
import { isNative } from './host';

/** In the cache, which is the one folder that Android's manifest lets other apps be shown. */
const OUTBOX = { directory: Directory.Cache, path: 'shared' };
/** Android copies what crosses the bridge several times, and runs out of memory at about 26 MB. */
const PIECE_BYTES = 512 * 1024;
/** The browser has begun the download long before this. */
const DOWNLOAD_GRACE_MS = 60_000;

/** Closing the sheet is no failure. The plugin's native side gives it no code. */
function ignoreDismissal(error: unknown): void {
  const { name, message } = error as Error;
  if (name !== 'AbortError' && message !== 'Share canceled') throw error;
}

/** Opens the share sheet, or copies the link in a browser that has none. Call it from a tap. */
export async function shareLink(link: {
  title: string;
  url: string;
}): Promise<'shared' | 'copied'> {
  if (!(await Share.canShare()).value) {
    await navigator.clipboard.writeText(link.url);
    return 'copied';
  }
  await Share.share(link).catch(ignoreDismissal);
  return 'shared';
}

function download(name: string, content: Blob): void {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

/** The receiving app may read a file after the sheet has closed, so it is deleted only later. */
export async function deleteSharedFiles(): Promise<void> {
  if (isNative) await Filesystem.rmdir({ ...OUTBOX, recursive: true }).catch(() => undefined);
}

/** Resolves to the file's address. */
async function writeInPieces(name: string, content: Blob): Promise<string> {
  const file = { ...OUTBOX, path: `${OUTBOX.path}/${name}`, encoding: Encoding.UTF8 };
  // It keeps the byte-order mark by which a spreadsheet knows the encoding, and holds back a
  // character that the end of a piece has cut in two.
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });
  const pieceAt = async (at: number) =>
    decoder.decode(await content.slice(at, at + PIECE_BYTES).arrayBuffer(), { stream: true });

  const { uri } = await Filesystem.writeFile({ ...file, data: await pieceAt(0), recursive: true });
  for (let at = PIECE_BYTES; at < content.size; at += PIECE_BYTES) {
    await Filesystem.appendFile({ ...file, data: await pieceAt(at) });
  }
  return uri;
}

/** Hands over a UTF-8 file: through the share sheet on a phone, and as a download in a browser. */
export async function shareTextFile(name: string, content: Blob): Promise<void> {
  if (!isNative) return download(name, content);
  await deleteSharedFiles();
  const uri = await writeInPieces(name, content);
  await Share.share({ title: name, files: [uri] }).catch(ignoreDismissal);
}
