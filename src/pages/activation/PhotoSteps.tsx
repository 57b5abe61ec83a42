import { Camera, Check, RotateCcw } from 'lucide-react';
import { useEffect, useRef, type ReactNode } from 'react';
import { useCamera } from '../../hooks/device/use-camera';
import type { TripPhotos } from '../../hooks/trips/use-trip-photos';
import { PHOTO_MAX_AGE_MS, PHOTO_VIEWS, type PhotoView } from '../../lib/domain/photo';
import { MINUTE_MS } from '../../lib/domain/time';
import type { VehicleType } from '../../lib/domain/vehicle';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Photo } from '../../ui/Photo';
import { ShotGuide } from '../../ui/ShotGuide';
import { CameraTrouble } from './CameraTrouble';
import styles from './PhotoSteps.module.css';

const NAMES: Record<PhotoView, string> = { front: 'Front', rear: 'Rear' };

const INSTRUCTIONS: Record<VehicleType, Record<PhotoView, string>> = {
  motorcycle: {
    front: 'Stand at a front corner and fit the whole bike in. Show the plate if it has one here.',
    rear: 'Move to the opposite rear corner. The plate must be readable in one of the two photos.',
  },
  classic_car: {
    front: 'Stand at a front corner and fit the whole car in, with the plate readable.',
    rear: 'Move to the opposite rear corner and fit the whole car in.',
  },
};

/** On a small phone, a refusal would appear above the part of the sheet that is showing. */
function bringIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

interface Props {
  type: VehicleType;
  trip: TripPhotos;
  locked: boolean;
}

export function PhotoSteps({ type, trip, locked }: Props): ReactNode {
  const { attachVideo, ...camera } = useCamera();
  const next = PHOTO_VIEWS.find((view) => !trip.photos[view]);
  const inTrouble = camera.status === 'denied' || camera.status === 'no_camera';

  // Retake is below the viewfinder, which must not open out of sight.
  const stage = useRef<HTMLElement>(null);
  useEffect(() => {
    stage.current?.scrollIntoView({ block: 'nearest' });
  }, [next]);

  async function take(view: PhotoView): Promise<void> {
    const jpeg = await camera.take();
    if (jpeg) trip.keep(view, jpeg);
  }

  function retake(view: PhotoView): void {
    // The phone's own camera can be cancelled, and then the first photo stays.
    if (camera.inPage) trip.drop([view]);
    else void take(view);
  }

  return (
    <div className={styles.steps}>
      {trip.expired && (
        <Notice tone="waiting" title="A photo needs taking again">
          Photos must be under {PHOTO_MAX_AGE_MS / MINUTE_MS} minutes old when cover starts.
        </Notice>
      )}
      {inTrouble && (next || !camera.inPage) && <CameraTrouble camera={camera} />}
      {camera.retakeReason && (
        <div ref={bringIntoView}>
          <Notice tone="problem" title={camera.retakeReason} />
        </div>
      )}
      {next && (
        <section ref={stage} className={styles.stage} hidden={inTrouble}>
          <div className={styles.frame}>
            {camera.inPage && <video ref={attachVideo} aria-label="Camera view" />}
            <div className={camera.inPage ? styles.inset : styles.guide}>
              <ShotGuide type={type} view={next} />
            </div>
          </div>
          <div className={styles.words}>
            <div aria-live="polite">
              <h2>
                {PHOTO_VIEWS.indexOf(next) + 1} of {PHOTO_VIEWS.length}: {next} three-quarter view
              </h2>
              <p>{INSTRUCTIONS[type][next]}</p>
            </div>
            <Button
              look="tinted"
              icon={Camera}
              busy={camera.taking || camera.status === 'opening'}
              onClick={() => void take(next)}
            >
              Take {next} photo
            </Button>
          </div>
        </section>
      )}
      <div className={styles.previews}>
        {PHOTO_VIEWS.map((view) => {
          const photo = trip.photos[view];
          return (
            <div key={view} className={styles.preview}>
              <div className={styles.frame}>
                {photo ? (
                  <Photo jpeg={photo.jpeg} alt={`${NAMES[view]} photo`} />
                ) : (
                  <ShotGuide type={type} view={view} />
                )}
              </div>
              <div className={styles.caption}>
                <span>
                  {photo && <Check />}
                  {NAMES[view]}
                </span>
                {photo && (
                  <Button
                    icon={RotateCcw}
                    aria-label={`Retake ${view} photo`}
                    disabled={locked || camera.taking}
                    onClick={() => retake(view)}
                  >
                    Retake
                  </Button>
                )}
              </div>
            </div>
          );
        })}
      </div>
    </div>
  );
}
