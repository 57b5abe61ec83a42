import { useState, type ReactNode } from 'react';
import { useHome, useVehicle } from '../../hooks/cover/use-cover';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { problemText } from '../../lib/display/words';
import { isEditable, MAX_VEHICLES } from '../../lib/domain/vehicle';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { DeletionNotice } from '../shared/DeletionNotice';
import { VehicleGone } from '../shared/VehicleGone';
import { VehicleForm } from './VehicleForm';

/**
 * Adds a vehicle when `id` is empty, and requests a change to one that is approved. A form that
 * could not be saved gives way to the reason.
 */
export function VehicleFormPage({ id }: { id: string }): ReactNode {
  const { vehicles, activeSessions, deletionRequest } = useHome();
  const { back } = useNavigation();
  const vehicle = useVehicle(id);
  const [newId] = useState(() => crypto.randomUUID());
  const [openedAs] = useState(vehicle?.status);
  const isRequest = openedAs === 'approved';

  function obstacle(): ReactNode {
    if (deletionRequest) return <DeletionNotice request={deletionRequest} />;
    if (!id) {
      const others = vehicles.filter((held) => held.id !== newId);
      return others.length >= MAX_VEHICLES && <Notice title={problemText('vehicle_limit')} />;
    }
    if (!vehicle) return <VehicleGone />;
    if (!isEditable(vehicle.status) && !(isRequest && vehicle.status === 'approved')) {
      return openedAs !== vehicle.status ? (
        <Notice tone="problem" title={`The insurer has ${vehicle.status} this vehicle`}>
          That happened while this form was open, and it can no longer be edited. Go back to see the
          details that stand.
        </Notice>
      ) : (
        <Notice title={problemText('vehicle_suspended')} />
      );
    }
    const covered = activeSessions.some(({ vehicleId }) => vehicleId === id);
    return covered && <Notice title={problemText('vehicle_covered')} />;
  }

  const title = !id ? 'Add vehicle' : isRequest ? 'Request a change' : 'Edit vehicle';
  const reason = obstacle();
  return reason ? (
    <Screen title={title} onBack={back}>
      {reason}
    </Screen>
  ) : (
    <VehicleForm title={title} id={id || newId} vehicle={vehicle ?? null} isRequest={isRequest} />
  );
}
