import { useState, type ReactNode } from 'react';
import { useDeleteVehicle } from '../../hooks/use-changes';
import { useHome, useVehicle } from '../../hooks/use-cover';
import { useNavigation } from '../../hooks/use-navigation';
import { useToast } from '../../hooks/use-toast';
import type { Vehicle } from '../../lib/contract/vehicle';
import {
  formatAmount,
  problemText,
  VEHICLE_TYPE_NAMES,
  vehicleName,
} from '../../lib/display/words';
import { isEditable } from '../../lib/domain/vehicle';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { Fact, Group } from '../../ui/Group';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Note, Stack } from '../../ui/Text';
import { VehicleHeading } from '../../ui/VehicleHeading';
import { VEHICLE_BADGES } from '../shared/badges';
import { StaleNotice } from '../shared/StaleNotice';
import { StoredDocument } from '../shared/StoredDocument';
import { VehicleGone } from '../shared/VehicleGone';
import { RecentTrips } from './RecentTrips';

function Decision({ vehicle: { status, rejectionReason } }: { vehicle: Vehicle }): ReactNode {
  if (status === 'approved') return null;
  return status === 'pending' ? (
    <Notice tone="waiting" title={problemText('vehicle_pending')}>
      The insurer is reviewing this vehicle, and sets its rate on approval.
    </Notice>
  ) : (
    <Notice tone="problem" title={problemText(`vehicle_${status}`)}>
      <bdi>{rejectionReason}</bdi>
      <br />
      {status === 'rejected' ? 'Edit it to submit it again.' : 'Contact them to have it reviewed.'}
    </Notice>
  );
}

function Details({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { hourlyRate, dailyCap, currency } = vehicle;
  return (
    <>
      <VehicleHeading
        look="hero"
        type={vehicle.type}
        name={vehicleName(vehicle)}
        plate={vehicle.plate}
      >
        <Badge {...VEHICLE_BADGES[vehicle.status]} />
      </VehicleHeading>
      <Decision vehicle={vehicle} />
      {hourlyRate && dailyCap && (
        <Group title="Rate">
          <Fact label="Hourly rate">{formatAmount(hourlyRate, currency)}</Fact>
          <Fact label="Daily cap">{formatAmount(dailyCap, currency)}</Fact>
        </Group>
      )}
      <Group title="Details">
        <Fact label="Type">{VEHICLE_TYPE_NAMES[vehicle.type]}</Fact>
        <Fact label="Year">{vehicle.year}</Fact>
        <Fact label="Engine">{vehicle.engineCc === 0 ? 'Electric' : `${vehicle.engineCc} cc`}</Fact>
        <Fact label="Frame number">{vehicle.vin}</Fact>
        <Fact label="Declared value">
          {formatAmount(vehicle.declaredValue, vehicle.declaredValueCurrency)}
        </Fact>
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
  const covered = useHome().activeSessions.some(({ vehicleId }) => vehicleId === id);
  const { open, back } = useNavigation();
  const toast = useToast();
  const removal = useDeleteVehicle();
  const [asking, setAsking] = useState(false);

  function onDeleted(): void {
    toast('Vehicle deleted');
    back();
  }

  const canEdit = vehicle && isEditable(vehicle.status) && !covered;
  return (
    <Screen
      title="Vehicle"
      onBack={back}
      action={canEdit && <Button onClick={() => open('edit-vehicle', id)}>Edit</Button>}
    >
      <StaleNotice />
      {vehicle ? (
        <>
          <Details vehicle={vehicle} />
          <Stack>
            {removal.error && <Notice tone="problem" title={removal.error.message} />}
            <Button
              look="destructive"
              disabled={covered}
              busy={removal.isPending}
              onClick={() => setAsking(true)}
            >
              Delete vehicle
            </Button>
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
          onConfirm={() => removal.mutate(id, { onSuccess: onDeleted })}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
