import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { cameraAccess, takeNativePhoto } from '../../lib/platform/camera';
import { isNative } from '../../lib/platform/host';
import { openAppSettings } from '../../lib/platform/settings';
import { openViewfinder, type Viewfinder } from '../../lib/platform/viewfinder';
import { useOnResume } from './use-resume';
import { useServices } from '../use-services';

type CameraStatus = 'opening' | 'ready' | 'denied' | 'no_camera';

/** The same button takes the next view, so a double tap must not reach it. */
const SHUTTER_REST_MS = 700;

export interface Camera {
  status: CameraStatus;
  /** Whether the picture is shown in the page, rather than by the phone's own camera screen. */
  inPage: boolean;
  attachVideo: (video: HTMLVideoElement | null) => void;
  taking: boolean;
  /** Why the last shot must be taken again. */
  retakeReason: string | null;
  take: () => Promise<Blob | null>;
  retry: () => void;
  /** Null on the web, where a page cannot open its browser's settings. */
  openSettings: (() => void) | null;
  /** Null unless the server offers a simulated camera, as only the sandbox does. */
  simulate: (() => void) | null;
}

/** The camera runs only while a video element is attached, or while the phone's own is open. */
export function useCamera(): Camera {
  const { loadConfig } = useServices();
  const config = useQuery({ queryKey: ['config'], queryFn: loadConfig });
  const [status, setStatus] = useState<CameraStatus>('opening');
  const [moduleUrl, setModuleUrl] = useState<string>();
  const [video, attachVideo] = useState<HTMLVideoElement | null>(null);
  const [tries, setTries] = useState(0);
  const [taking, setTaking] = useState(false);
  const [retakeReason, setRetakeReason] = useState<string | null>(null);
  const viewfinder = useRef<Viewfinder & { kind: 'open' }>(null);
  const inPage = !isNative || moduleUrl !== undefined;

  useEffect(() => {
    let wanted = true;
    async function open(): Promise<CameraStatus> {
      if (!moduleUrl && (await cameraAccess()) === 'denied') return 'denied';
      if (!inPage) return 'ready';
      if (!video || !wanted) return 'opening';
      const opened = await openViewfinder(video, moduleUrl);
      if (opened.kind !== 'open') return opened.kind;
      if (wanted) viewfinder.current = opened;
      else opened.close();
      return 'ready';
    }
    void open()
      .catch(() => 'no_camera' as const)
      .then((next) => wanted && setStatus(next));
    return () => {
      wanted = false;
      viewfinder.current?.close();
      viewfinder.current = null;
    };
  }, [video, moduleUrl, inPage, tries]);

  const retry = () => setTries((count) => count + 1);
  useOnResume(() => {
    if (status === 'denied') retry();
  });

  async function take(): Promise<Blob | null> {
    setTaking(true);
    setRetakeReason(null);
    const shot = await (inPage ? viewfinder.current?.capture() : takeNativePhoto());
    setTimeout(setTaking, inPage ? SHUTTER_REST_MS : 0, false);
    setRetakeReason(shot?.kind === 'retake' ? shot.reason : null);
    if (shot?.kind === 'denied' || shot?.kind === 'no_camera') setStatus(shot.kind);
    // A picture that froze may come back when the camera is opened again.
    if (shot?.kind === 'retake' && inPage) retry();
    return shot?.kind === 'photo' ? shot.jpeg : null;
  }

  const offered = config.data?.modules.camera;
  function simulate(): void {
    setStatus('opening');
    setModuleUrl(offered);
    retry();
  }

  return {
    status,
    inPage,
    attachVideo,
    taking,
    retakeReason,
    take,
    retry,
    openSettings: isNative ? () => void openAppSettings() : null,
    simulate: offered ? simulate : null,
  };
}
