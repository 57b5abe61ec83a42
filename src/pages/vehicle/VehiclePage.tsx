import { useState, type ReactNode } from 'react';
import { useHome, useVehicle } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useToast } from '../../hooks/interaction/use-toast';
import { useFinish } from '../../hooks/navigation/use-finish';
import { useDeleteVehicle } from '../../hooks/vehicles/use-vehicle-writes';
import { useVisit } from '../../hooks/navigation/use-visit';
import { hasCode } from '../../lib/api/api-error';
import type { Vehicle } from '../../lib/contract/vehicle';
import { formatAmount, problemText, VEHICLE_TYPE_NAMES } from '../../lib/display/words';
import { isEditable } from '../../lib/domain/vehicle';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { ActionRow, Fact, Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Note, Stack } from '../../ui/Text';
import { VehicleHeading } from '../../ui/VehicleHeading';
import { ContactInsurer } from '../shared/ContactInsurer';
import { StaleNotice } from '../shared/StaleNotice';
import { StoredDocument } from '../shared/StoredDocument';
import { VehicleBadges } from '../shared/VehicleBadges';
import { VehicleGone } from '../shared/VehicleGone';
import { Rates } from './Rates';
import { RecentTrips } from './RecentTrips';

function Decision({ vehicle: { status, rejectionReason } }: { vehicle: Vehicle }): ReactNode {
  if (status === 'approved') return null;
  return status === 'pending' ? (
    <Notice tone="waiting" title={problemText('vehicle_pending')}>
      The insurer is reviewing this vehicle, and sets its rate on approval.
    </Notice>
  ) : (
    <Notice
      tone="problem"
      title={problemText(`vehicle_${status}`)}
      actions={status === 'suspended' && <ContactInsurer />}
    >
      <bdi>{rejectionReason}</bdi>
      <br />
      {status === 'rejected' ? 'Edit it to submit it again.' : 'Contact them to have it reviewed.'}
    </Notice>
  );
}

function Details({ vehicle, covered }: { vehicle: Vehicle; covered: boolean }): ReactNode {
  const { open, showSwitch } = useNavigation();
  const isApproved = vehicle.status === 'approved';
  const canRequest = !useHome().deletionRequest && isApproved;
  return (
    <>
      <VehicleHeading look="hero" type={vehicle.type} of={vehicle}>
        <VehicleBadges vehicle={vehicle} />
      </VehicleHeading>
      <Decision vehicle={vehicle} />
      {(isApproved || covered) && (
        <Button look="tinted" onClick={() => showSwitch(vehicle.id)}>
          Go to its switch
        </Button>
      )}
      <Rates vehicle={vehicle} />
      <Group
        title="Details"
        note={canRequest && covered && 'To request a change, switch its cover off first.'}
      >
        <Fact label="Type">{VEHICLE_TYPE_NAMES[vehicle.type]}</Fact>
        <Fact label="Year">{vehicle.year}</Fact>
        <Fact label="Engine">{vehicle.engineCc === 0 ? 'Electric' : `${vehicle.engineCc} cc`}</Fact>
        <Fact label="Frame number">{vehicle.vin}</Fact>
        <Fact label="Declared value">
          {formatAmount(vehicle.declaredValue, vehicle.declaredValueCurrency)}
        </Fact>
        {canRequest && !covered && (
          <ActionRow onClick={() => open('edit-vehicle', vehicle.id)}>Request a change</ActionRow>
        )}
      </Group>
      <RecentTrips vehicleId={vehicle.id} />
      <Group title="Registration document">
        <StoredDocument url={vehicle.registrationPhotoUrl} />
      </Group>
    </>
  );
}

export function VehiclePage({ id }: { id: string }): ReactNode {
  const vehicle = useVehicle(id);
  const { activeSessions, deletionRequest } = useHome();
  const covered = activeSessions.some(({ vehicleId }) => vehicleId === id);
  const { open, back } = useNavigation();
  const toast = useToast();
  const removal = useDeleteVehicle(id);
  const [asking, setAsking] = useState(false);
  const finish = useFinish();
  const { showing } = useVisit({ onReturn: () => removal.isError && removal.reset() });
  if (asking && !(showing && vehicle)) setAsking(false);

  const onDeleted = () => finish('Vehicle deleted');
  /** The notice is at the foot of a page that the rider may have left. */
  const onFailed = ({ message }: Error) => toast(message);

  const canEdit = vehicle && isEditable(vehicle.status) && !covered && !deletionRequest;
  return (
    <Screen
      title="Vehicle"
      onBack={back}
      action={canEdit && <Button onClick={() => open('edit-vehicle', id)}>Edit</Button>}
    >
      <StaleNotice />
      {vehicle ? (
        <>
          <Details vehicle={vehicle} covered={covered} />
          <Stack>
            {removal.error && !hasCode(removal.error, 'vehicle_covered') && (
              <Notice tone="problem" title="Deleting it could not be confirmed">
                {removal.error.message}
              </Notice>
            )}
            <Button
              look="destructive"
              disabled={covered || deletionRequest !== null}
              busy={removal.isPending}
              onClick={() => setAsking(true)}
            >
              Delete vehicle
            </Button>
            {deletionRequest && <Note centred>{problemText('deletion_requested')}</Note>}
            {covered && <Note centred>{problemText('vehicle_covered')}</Note>}
          </Stack>
        </>
      ) : (
        <VehicleGone />
      )}
      {asking && (
        <Confirm
          title="Delete this vehicle?"
          message="Its trips stay in History. To cover it again, you would add it and wait for approval."
          confirmLabel="Delete"
          onConfirm={() => void removal.mutateAsync().then(onDeleted, onFailed)}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
