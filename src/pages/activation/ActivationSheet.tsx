import type { ReactNode } from 'react';
import { useActivation } from '../../hooks/use-activation';
import { useDisplayedCover } from '../../hooks/use-cover';
import { useTripPhotos, type TripPhotos } from '../../hooks/use-trip-photos';
import type { Vehicle } from '../../lib/contract/vehicle';
import { problemText, vehicleName } from '../../lib/display/words';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Inline } from '../../ui/Text';
import { Plate } from '../../ui/VehicleHeading';
import { UploadProgress } from '../shared/UploadProgress';
import { PhotoSteps } from './PhotoSteps';
import { Agreement, QuoteAndTerms } from './QuoteAndTerms';

interface Props {
  vehicle: Vehicle;
  draft: TripPhotos['photos'];
  rooted: boolean;
  onClose: () => void;
}

export function ActivationSheet({ vehicle, draft, rooted, onClose }: Props): ReactNode {
  const { shown } = useDisplayedCover(vehicle);
  const trip = useTripPhotos(draft);
  const activation = useActivation(vehicle, trip);
  const { quote, agreed, sending, failure } = activation;

  const blocker = shown.state === 'off' ? shown.blocker : null;
  const hasPhotos = Boolean(trip.photos.front && trip.photos.rear);
  const refusal =
    (rooted && 'This phone is rooted or jailbroken') ||
    (blocker && problemText(blocker)) ||
    (activation.quoteChanged && problemText('quote_changed')) ||
    (failure && (failure.issues[0]?.message ?? failure.message));

  const footer = (
    <>
      {shown.state === 'activating' ? (
        <UploadProgress fraction={shown.progress} />
      ) : (
        <>
          {refusal && (
            <Notice tone="problem" title={refusal}>
              {failure?.code !== 'already_covered' && 'Cover is off, and nothing has been charged.'}
            </Notice>
          )}
          {quote && <Agreement quote={quote} agreed={agreed} onAgree={activation.agree} />}
        </>
      )}
      <Button
        look="filled"
        disabled={!hasPhotos || !agreed || blocker !== null || rooted}
        busy={sending}
        onClick={activation.confirm}
      >
        Confirm
      </Button>
    </>
  );

  return (
    <Sheet
      title="Switch cover on"
      isOpen={shown.state === 'off' || shown.state === 'activating'}
      // An upload cannot be taken back. It goes on, and Home shows it.
      closeLabel={sending ? 'Hide' : 'Cancel'}
      footer={footer}
      onClose={onClose}
    >
      <Inline>
        <bdi>{vehicleName(vehicle)}</bdi>
        <Plate>{vehicle.plate}</Plate>
      </Inline>
      <PhotoSteps type={vehicle.type} trip={trip} locked={sending} />
      {quote && <QuoteAndTerms quote={quote} />}
    </Sheet>
  );
}
