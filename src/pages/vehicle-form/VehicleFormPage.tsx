import type { ReactNode } from 'react';
import { useVehicle } from '../../hooks/use-cover';
import { useNavigation } from '../../hooks/use-navigation';
import { problemText } from '../../lib/display/words';
import { isEditable } from '../../lib/domain/vehicle';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { VehicleGone } from '../shared/VehicleGone';
import { VehicleForm } from './VehicleForm';

/** Adds a vehicle when `id` is empty. */
export function VehicleFormPage({ id }: { id: string }): ReactNode {
  const vehicle = useVehicle(id);
  const { back } = useNavigation();
  return id && !(vehicle && isEditable(vehicle.status)) ? (
    <Screen title="Edit vehicle" onBack={back}>
      {vehicle ? <Notice title={problemText('vehicle_not_editable')} /> : <VehicleGone />}
    </Screen>
  ) : (
    <VehicleForm vehicle={vehicle ?? null} />
  );
}
