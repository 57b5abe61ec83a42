import { isLargeEnough } from '../domain/photo';
import { SECOND_MS } from '../domain/time';
import { encodePhoto, UNREADABLE, type Shot } from './prepare-photo';
import { serverUrl } from './server-url';

/** A camera that shows nothing new for this long has been unplugged or taken by another app. */
const FRAME_TIMEOUT_MS = 5 * SECOND_MS;
/** A camera's first frames can be black or unreadable, and are usually followed by good ones. */
const FRAMES_TRIED = 10;

export type Viewfinder =
  { kind: 'open'; capture(): Promise<Shot>; close(): void } | { kind: 'denied' | 'no_camera' };

async function openStream(simulatedModuleUrl?: string): Promise<MediaStream> {
  if (simulatedModuleUrl === undefined) {
    return navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment', width: { ideal: 1920 }, height: { ideal: 1080 } },
    });
  }
  const url = new URL(simulatedModuleUrl, serverUrl).href;
  const camera = (await import(/* @vite-ignore */ url)) as { openCamera(): MediaStream };
  return camera.openCamera();
}

function nextFrame(video: HTMLVideoElement): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, FRAME_TIMEOUT_MS, false);
    video.requestVideoFrameCallback(() => {
      clearTimeout(timer);
      resolve(true);
    });
  });
}

/** Shows the rear camera in `video`. Unlike a file input, it offers no way to a gallery. */
export async function openViewfinder(
  video: HTMLVideoElement,
  simulatedModuleUrl?: string,
): Promise<Viewfinder> {
  let stream: MediaStream | undefined;
  const size = () => ({ width: video.videoWidth, height: video.videoHeight });
  const close = () => {
    stream?.getTracks().forEach((track) => track.stop());
    if (video.srcObject === stream) video.srcObject = null;
  };
  // Waiting for a new frame keeps a frozen picture from being sent as both views.
  async function capture(): Promise<Shot> {
    let shot = UNREADABLE;
    for (let tries = 0; tries < FRAMES_TRIED && (await nextFrame(video)); tries += 1) {
      shot = await encodePhoto(video, size(), 'trip');
      if (shot.kind === 'photo') break;
    }
    return shot;
  }

  try {
    stream = await openStream(simulatedModuleUrl);
    video.muted = true;
    video.playsInline = true;
    video.srcObject = stream;
    await video.play();
  } catch (error) {
    close();
    const isDenied = !stream && error instanceof DOMException && error.name === 'NotAllowedError';
    return { kind: isDenied ? 'denied' : 'no_camera' };
  }
  if (isLargeEnough(size())) return { kind: 'open', capture, close };
  close();
  return { kind: 'no_camera' };
}
