import { CameraOff } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import type { Camera } from '../../hooks/device/use-camera';
import { PHOTO_MIN_LONG_SIDE_PX } from '../../lib/domain/photo';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Stack } from '../../ui/Text';

type Props = { camera: Pick<Camera, 'status' | 'retry' | 'openSettings' | 'simulate'> };

export function CameraTrouble({ camera }: Props): ReactNode {
  const [explaining, setExplaining] = useState(false);
  const denied = camera.status === 'denied';
  return (
    <Stack>
      <Notice
        tone="problem"
        icon={CameraOff}
        title={denied ? 'Camera access is turned off' : 'No suitable camera was found'}
      >
        {denied
          ? 'Cover starts with two new photos of your vehicle, and they cannot come from your gallery. Allow the camera to take them.'
          : `Cover starts with two new photos, from a camera that gives at least ${PHOTO_MIN_LONG_SIDE_PX} pixels. Close other apps that use it, or use your phone.`}
      </Notice>
      {denied && (
        <Button look="tinted" onClick={camera.openSettings ?? (() => setExplaining(true))}>
          Open settings
        </Button>
      )}
      {denied && explaining && (
        <Notice title="Change it in your browser">
          Tap the icon beside the address, choose the site’s permissions, and set Camera to Allow.
          Then try again.
        </Notice>
      )}
      {(!denied || explaining) && <Button onClick={camera.retry}>Try the camera again</Button>}
      {camera.simulate && (
        <Button look={denied ? 'plain' : 'tinted'} onClick={camera.simulate}>
          Use the simulated camera
        </Button>
      )}
    </Stack>
  );
}
