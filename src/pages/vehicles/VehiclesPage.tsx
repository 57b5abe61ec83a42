import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useHome } from '../../hooks/use-cover';
import { useNavigation } from '../../hooks/use-navigation';
import { useServices } from '../../hooks/use-services';
import { vehicleName } from '../../lib/display/words';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Group, LinkRow } from '../../ui/Group';
import { Refresher } from '../../ui/Refresher';
import { Screen } from '../../ui/Screen';
import { VehicleHeading } from '../../ui/VehicleHeading';
import { VEHICLE_BADGES } from '../shared/badges';
import { DeletionNotice } from '../shared/DeletionNotice';
import { StaleNotice } from '../shared/StaleNotice';

export function VehiclesPage(): ReactNode {
  const { cover } = useServices();
  const { vehicles, deletionRequest } = useHome();
  const { open } = useNavigation();
  const add = (look: 'filled' | 'plain'): ReactNode =>
    !deletionRequest && (
      <Button look={look} icon={Plus} onClick={() => open('add-vehicle')}>
        Add vehicle
      </Button>
    );

  return (
    <Screen
      title="Vehicles"
      action={vehicles.length > 0 && add('plain')}
      refresher={<Refresher onRefresh={() => cover.refresh()} />}
    >
      <StaleNotice />
      {deletionRequest && <DeletionNotice request={deletionRequest} />}
      {vehicles.length === 0 ? (
        <EmptyState title="No vehicles yet" action={add('filled')}>
          We cover high-end motorcycles and classic cars. Add one with its registration document.
        </EmptyState>
      ) : (
        <Group>
          {vehicles.map((vehicle) => (
            <LinkRow key={vehicle.id} onClick={() => open('vehicle', vehicle.id)}>
              <VehicleHeading
                look="row"
                type={vehicle.type}
                name={vehicleName(vehicle)}
                plate={vehicle.plate}
              >
                <Badge {...VEHICLE_BADGES[vehicle.status]} />
              </VehicleHeading>
            </LinkRow>
          ))}
        </Group>
      )}
    </Screen>
  );
}
