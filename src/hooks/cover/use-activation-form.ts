import { useState } from 'react';
import { hasCode, type ApiError } from '../../lib/api/api-error';
import type { Quote } from '../../lib/contract/session';
import type { Vehicle } from '../../lib/contract/vehicle';
import { isSameQuote, quoteOf } from '../../lib/display/quote';
import { PHOTO_VIEWS, type PhotoView } from '../../lib/domain/photo';
import { switchFeedback } from '../../lib/platform/haptics';
import { useServices } from '../use-services';
import type { TripPhotos } from '../trips/use-trip-photos';

const FIELDS: Record<PhotoView, string> = { front: 'photoFront', rear: 'photoRear' };

export interface ActivationForm {
  quote: Quote | null;
  /** The terms are ticked, for the very quote that is on screen. */
  agreed: boolean;
  quoteChanged: boolean;
  sending: boolean;
  photos: TripPhotos;
  agree: (agreed: boolean) => void;
  confirm: () => void;
}

function refusedViews(error?: ApiError | null): readonly PhotoView[] {
  if (error?.code === 'photo_reused') return PHOTO_VIEWS;
  return PHOTO_VIEWS.filter((view) => error?.issues.some(({ field }) => field === FIELDS[view]));
}

/** Switches cover on or, with `renewalOf`, renews it. A refusal goes once its cause is mended. */
export function useActivationForm(
  vehicle: Vehicle,
  trip: TripPhotos,
  renewalOf?: string,
): ActivationForm {
  const { cover } = useServices();
  const [accepted, setAccepted] = useState<Quote | null>(null);
  const [sending, setSending] = useState(false);
  const quote = quoteOf(vehicle);
  const agreed = accepted !== null && quote !== null && isSameQuote(accepted, quote);
  const lastError = () => cover.getState().failedAttempts[vehicle.id]?.error;

  async function send(): Promise<void> {
    const { front, rear } = trip.photos;
    if (!agreed || !front || !rear || trip.dropExpired()) return;
    setSending(true);
    const outcome = await cover.activate({
      ...accepted,
      vehicleId: vehicle.id,
      renewalOf,
      photoFront: front.jpeg,
      photoRear: rear.jpeg,
    });
    switchFeedback(outcome.kind === 'on' ? 'on' : 'refused');
    if (outcome.kind === 'on') trip.drop(PHOTO_VIEWS);
    if (outcome.kind === 'failed') {
      if (hasCode(outcome.error, 'quote_changed')) {
        await cover.refresh();
        setAccepted(null);
      }
      trip.drop(refusedViews(outcome.error));
    }
    setSending(false);
  }

  return {
    quote,
    agreed,
    quoteChanged: accepted !== null && quote !== null && !agreed && !sending,
    sending,
    photos: {
      ...trip,
      keep(view, jpeg) {
        trip.keep(view, jpeg);
        if (refusedViews(lastError()).includes(view)) cover.dismissFailure(vehicle.id);
      },
    },
    agree(isAgreed) {
      setAccepted(isAgreed ? quote : null);
      if (hasCode(lastError(), 'quote_changed')) cover.dismissFailure(vehicle.id);
    },
    confirm: () => void send(),
  };
}
