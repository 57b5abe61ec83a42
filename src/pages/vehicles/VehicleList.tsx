import { Search } from 'lucide-react';
import { memo, useState, type ReactNode } from 'react';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useScreenfulFirst } from '../../hooks/interaction/use-screenful';
import type { Vehicle } from '../../lib/contract/vehicle';
import { searchVehicles } from '../../lib/display/vehicle-search';
import { EmptyState } from '../../ui/EmptyState';
import { Field } from '../../ui/Field';
import { Group, LinkRow } from '../../ui/Group';
import { VehicleHeading } from '../../ui/VehicleHeading';
import { IDENTIFIER_KEYBOARD } from '../shared/keyboards';
import { VehicleBadges } from '../shared/VehicleBadges';

/** As many rows as the tallest phone shows. With more than these, the list has a search. */
const SCREENFUL = 8;

/** Newest first, so that one just added is in sight. */
export const VehicleList = memo(function VehicleList({
  vehicles,
}: {
  vehicles: Vehicle[];
}): ReactNode {
  const { open } = useNavigation();
  const [typed, setTyped] = useState('');
  const drawn = useScreenfulFirst(SCREENFUL);
  const found = searchVehicles([...vehicles].reverse(), typed);

  return (
    <>
      {(vehicles.length > SCREENFUL || typed) && (
        <Group>
          <Field
            label="Search"
            placeholder="Make, model, plate or frame"
            type="search"
            enterKeyHint="search"
            {...IDENTIFIER_KEYBOARD}
            value={typed}
            onChange={({ target }) => setTyped(target.value)}
          />
        </Group>
      )}
      {found.length === 0 ? (
        <EmptyState icon={Search} title="No vehicle matches">
          Check the spelling, or try a part of its plate.
        </EmptyState>
      ) : (
        <Group>
          {found.slice(0, drawn).map((vehicle) => (
            <LinkRow key={vehicle.id} onClick={() => open('vehicle', vehicle.id)}>
              <VehicleHeading look="row" type={vehicle.type} of={vehicle}>
                <VehicleBadges vehicle={vehicle} />
              </VehicleHeading>
            </LinkRow>
          ))}
        </Group>
      )}
    </>
  );
});
