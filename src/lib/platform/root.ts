import { isNative } from './host';

/** A check that cannot run is no evidence, and keeps nobody from their insurance. */
export async function isRooted(): Promise<boolean> {
  if (!isNative) return false;
  const { IsRoot } = await import('@capgo/capacitor-is-root');
  return IsRoot.isRooted().then(
    ({ result }) => result,
    () => false,
  );
}
