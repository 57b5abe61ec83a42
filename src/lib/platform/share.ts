import { Directory, Encoding, Filesystem } from '@capacitor/filesystem';
import { Share } from '@capacitor/share';
import { isNative } from './host';

/** In the cache, which is the one folder that Android's manifest lets other apps be shown. */
const OUTBOX = { directory: Directory.Cache, path: 'shared' };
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

/** Hands over a UTF-8 file: through the share sheet on a phone, and as a download in a browser. */
export async function shareTextFile(name: string, content: Blob): Promise<void> {
  if (!isNative) return download(name, content);
  await deleteSharedFiles();
  const { uri } = await Filesystem.writeFile({
    directory: OUTBOX.directory,
    path: `${OUTBOX.path}/${name}`,
    // `Blob.text` would drop the byte-order mark by which a spreadsheet knows the encoding.
    data: new TextDecoder('utf-8', { ignoreBOM: true }).decode(await content.arrayBuffer()),
    encoding: Encoding.UTF8,
    recursive: true,
  });
  await Share.share({ title: name, files: [uri] }).catch(ignoreDismissal);
}
