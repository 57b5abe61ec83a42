import { isNative, pluginErrorCode } from './host';
import { preparePhoto, UNREADABLE, type Shot } from './prepare-photo';

export type { Shot };

/** Square, so that it bounds either orientation. It spares the WebView a 48-megapixel decode. */
const NATIVE_BOUND_PX = 2880;

/** Never prompts: taking a photo does that. */
export async function cameraAccess(): Promise<'granted' | 'prompt' | 'denied'> {
  if (!isNative) {
    // Some browsers do not know this permission by name, and only asking will tell.
    const status = await navigator.permissions.query({ name: 'camera' }).catch(() => null);
    return status?.state ?? 'prompt';
  }
  const { Camera } = await import('@capacitor/camera');
  const { camera } = await Camera.checkPermissions();
  return camera === 'granted' || camera === 'denied' ? camera : 'prompt';
}

export async function takeNativePhoto(use: 'trip' | 'document' = 'trip'): Promise<Shot> {
  const [{ Camera, CameraErrorCode, EncodingType }, { deleteFile }] = await Promise.all([
    import('@capacitor/camera'),
    import('./files'),
  ]);
  let uri: string | undefined;
  try {
    const taken = await Camera.takePhoto({
      quality: 90,
      targetWidth: NATIVE_BOUND_PX,
      targetHeight: NATIVE_BOUND_PX,
      correctOrientation: true,
      encodingType: EncodingType.JPEG,
      saveToGallery: false,
      editable: 'no',
    });
    uri = taken.uri;
    if (!taken.webPath) return UNREADABLE;
    // eslint-disable-next-line no-restricted-globals -- This reads a file on the phone.
    const file = await fetch(taken.webPath);
    return await preparePhoto(await file.blob(), use);
  } catch (error) {
    const code = pluginErrorCode(error);
    if (code === CameraErrorCode.TakePhotoCancelled) return { kind: 'cancelled' };
    if (code === CameraErrorCode.CameraPermissionDenied) return { kind: 'denied' };
    if (code === CameraErrorCode.NoCameraAvailable) return { kind: 'no_camera' };
    return UNREADABLE;
  } finally {
    if (uri) await deleteFile(uri).catch(() => undefined);
  }
}
