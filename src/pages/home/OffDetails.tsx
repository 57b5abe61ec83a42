import { WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useNavigation } from '../../hooks/use-navigation';
import type { ApiError } from '../../lib/api/api-error';
import type { Vehicle } from '../../lib/contract/vehicle';
import type { DisplayedCover } from '../../lib/cover/displayed';
import { quoteOf } from '../../lib/display/quote';
import { AUTO_OFF_HOURS, formatAmount, problemText } from '../../lib/display/words';
import type { ActivationBlocker } from '../../lib/domain/activation';
import type { Destination } from '../../lib/navigation/paths';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

const NOTES = {
  activation_failed: 'Cover did not start, and nothing was charged.',
  ran_out: `Cover ran out after ${AUTO_OFF_HOURS} hours.`,
};

function remedyFor(blocker: ActivationBlocker, vehicleId: string): [string, Destination] | null {
  switch (blocker) {
    case 'vehicle_rejected':
    case 'vehicle_suspended':
      return ['See why', ['vehicle', vehicleId]];
    case 'profile_incomplete':
    case 'licence_expired':
      return ['Edit profile', ['profile']];
    case 'payment_declined':
      return ['Update card', ['add-card']];
    case 'card_required':
      return ['Add card', ['add-card']];
    default:
      return null;
  }
}

function Blocker({ blocker, vehicleId }: { blocker: ActivationBlocker; vehicleId: string }) {
  const { open } = useNavigation();
  const remedy = remedyFor(blocker, vehicleId);
  return (
    <Notice
      tone={remedy ? 'problem' : 'waiting'}
      title={problemText(blocker)}
      actions={remedy && <Button onClick={() => open(...remedy[1])}>{remedy[0]}</Button>}
    />
  );
}

interface Props {
  vehicle: Vehicle;
  off: DisplayedCover & { state: 'off' };
  rooted: boolean;
  /** Why the last tap could not reach the server. */
  failure: ApiError | null;
  onSwitchOff: (sessionId: string) => void;
}

export function OffDetails({ vehicle, off, rooted, failure, onSwitchOff }: Props): ReactNode {
  const quote = quoteOf(vehicle);
  const { note, ranOutSessionId } = off;
  return (
    <>
      {quote && (
        <p>
          {formatAmount(quote.hourlyRate, quote.currency)} an hour, at most{' '}
          {formatAmount(quote.dailyCap, quote.currency)} a day
        </p>
      )}
      {off.blocker && <Blocker blocker={off.blocker} vehicleId={vehicle.id} />}
      {!off.blocker && rooted && <p>Cover cannot be switched on from this phone.</p>}
      {failure && (
        <Notice tone="problem" icon={WifiOff} title={failure.message}>
          Cover stays off.{failure.code === 'offline' && ' Try again where there is a signal.'}
        </Notice>
      )}
      {note && (
        <Notice
          tone="waiting"
          title={NOTES[note]}
          actions={
            ranOutSessionId && (
              <Button onClick={() => onSwitchOff(ranOutSessionId)}>Switch off to be sure</Button>
            )
          }
        />
      )}
    </>
  );
}
