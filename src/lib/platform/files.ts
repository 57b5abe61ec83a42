import { Directory, Encoding, Filesystem } from '@capacitor/filesystem';
import { pluginErrorCode } from './host';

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

export function deleteFile(uri: string): Promise<void> {
  return Filesystem.deleteFile({ path: uri });
}
