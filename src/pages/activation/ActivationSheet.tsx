import { useState, type ReactNode } from 'react';
import { useActivationForm } from '../../hooks/cover/use-activation-form';
import { useCoverState, useDisplayedCover } from '../../hooks/cover/use-cover';
import type { OpenSheet } from '../../hooks/cover/use-open-sheet';
import { useTripPhotos } from '../../hooks/trips/use-trip-photos';
import type { Vehicle } from '../../lib/contract/vehicle';
import { quoteChanges, sheetNotice } from '../../lib/wording/sheet';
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
  sheet: NonNullable<OpenSheet['sheet']>;
  rooted: boolean;
  onClose: () => void;
}

/** Switches cover on, or renews it. */
export function ActivationSheet({ vehicle, sheet, rooted, onClose }: Props): ReactNode {
  const { photos, changePhotos, renewalOf } = sheet;
  const state = useCoverState((current) => current);
  const { shown, nowMs } = useDisplayedCover(vehicle);
  const form = useActivationForm(vehicle, useTripPhotos(photos, changePhotos), renewalOf);
  const { quote, agreed, sending } = form;
  const [handoverMs] = useState(shown.state === 'on' ? shown.autoOffAtMs : null);

  const renewing = shown.state === 'on' && shown.session.id === renewalOf ? shown.renewal : null;
  const subject = renewalOf ? renewing : shown;
  const upload = subject && 'progress' in subject ? subject : null;
  const idle = subject && 'blocker' in subject ? subject : null;
  const isOpen = upload !== null || idle !== null;
  const obstacle = rooted
    ? 'This phone is rooted or jailbroken'
    : form.quoteChanged
      ? problemText('quote_changed')
      : undefined;
  const refusal = idle && sheetNotice(state, vehicle, nowMs, obstacle);

  const footer = (
    <>
      {upload && <UploadProgress fraction={upload.progress} renewing={renewalOf !== undefined} />}
      {refusal && <Notice {...refusal} />}
      {!upload && quote && <Agreement quote={quote} agreed={agreed} onAgree={form.agree} />}
      <Button
        look="filled"
        disabled={!photos.front || !photos.rear || !agreed || Boolean(idle?.blocker) || rooted}
        busy={sending}
        onClick={form.confirm}
      >
        Confirm
      </Button>
    </>
  );

  return (
    <Sheet
      title={renewalOf ? 'Keep cover on' : 'Switch cover on'}
      isOpen={isOpen}
      // An upload cannot be taken back. It goes on, and Home shows it.
      closeLabel={sending ? 'Hide' : 'Cancel'}
      footer={footer}
      onClose={onClose}
    >
      <Inline>
        <bdi>{vehicleName(vehicle)}</bdi>
        <Plate>{vehicle.plate}</Plate>
      </Inline>
      {isOpen && <PhotoSteps type={vehicle.type} trip={form.photos} locked={sending} />}
      {quoteChanges(state, vehicle).map((change) => (
        <Notice key={change.kind} {...change} />
      ))}
      {quote && (
        <QuoteAndTerms vehicle={vehicle} quote={quote} handoverMs={handoverMs} nowMs={nowMs} />
      )}
    </Sheet>
  );
}
