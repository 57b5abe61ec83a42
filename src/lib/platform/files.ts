import { Directory, Encoding, Filesystem } from '@capacitor/filesystem';
import { isIos, pluginErrorCode } from './host';

const FILE_NOT_FOUND = 'OS-PLUG-FILE-0008';
const INSTALL_MARK = { directory: Directory.LibraryNoCloud, path: 'installed' };

/** True only when the mark is certainly missing, not when it merely could not be read. */
export function isNewInstall(): Promise<boolean> {
  return Filesystem.stat(INSTALL_MARK).then(
    () => false,
    (error) => pluginErrorCode(error) === FILE_NOT_FOUND,
  );
}

export async function markInstalled(): Promise<void> {
  await Filesystem.writeFile({
    ...INSTALL_MARK,
    data: 'installed',
    encoding: Encoding.UTF8,
    recursive: true,
  });
}

/**
 * Deletes the camera plugin's files, which hold the location: the one named, and any that it left
 * in its folder because the app was killed or the capture failed. Nothing else keeps JPEGs there.
 */
export async function deleteCameraFiles(uri?: string): Promise<void> {
  if (uri) await Filesystem.deleteFile({ path: uri }).catch(() => undefined);
  const directory = isIos ? Directory.Temporary : Directory.Cache;
  const { files } = await Filesystem.readdir({ directory, path: '' });
  for (const { name } of files) {
    if (/\.jpe?g$/i.test(name)) await Filesystem.deleteFile({ directory, path: name });
  }
}
