import { isIos, isNative, pluginErrorCode } from './host';
import { createTurns } from './in-turn';
import { preparePhoto, UNREADABLE, type PhotoUse, type Shot } from './prepare-photo';

/**
 * Android decodes the photo for a thumbnail, and this keeps 48 megapixels from filling its memory.
 * It is square so as to bound either orientation, and the file may still come back full size.
 */
const ANDROID_BOUNDS = { targetWidth: 2880, targetHeight: 2880 };

/** Keeps a clean-up from deleting the file that the camera is writing. */
const inTurn = createTurns();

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

function deleteFiles(uri?: string): Promise<void> {
  // What cannot be deleted now is found by the next clean-up.
  return import('./files')
    .then(({ deleteCameraFiles }) => deleteCameraFiles(uri))
    .catch(() => undefined);
}

async function take(use: PhotoUse): Promise<Shot> {
  const { Camera, CameraErrorCode, EncodingType } = await import('@capacitor/camera');
  let uri: string | undefined;
  try {
    const taken = await Camera.takePhoto({
      quality: 90,
      ...(isIos ? {} : ANDROID_BOUNDS),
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
    await deleteFiles(uri);
  }
}

export function takeNativePhoto(use: PhotoUse = 'trip'): Promise<Shot> {
  return inTurn(() => take(use));
}

/** A camera that outlived the app leaves a photo that nobody collects. */
export async function deleteUncollectedPhotos(): Promise<void> {
  if (isNative) await inTurn(deleteFiles);
}
