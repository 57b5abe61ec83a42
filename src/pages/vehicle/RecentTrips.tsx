import type { ReactNode } from 'react';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useRecentTrips } from '../../hooks/trips/use-trips';
import { Cell, Group } from '../../ui/Group';
import { LoadStatus } from '../../ui/LoadStatus';
import { Note } from '../../ui/Text';
import { TripRow } from '../shared/TripRow';

export function RecentTrips({ vehicleId }: { vehicleId: string }): ReactNode {
  const { open } = useNavigation();
  const trips = useRecentTrips(vehicleId);
  return (
    <Group title="Recent trips">
      <LoadStatus what="Its trips" query={trips} />
      {trips.data?.items.length === 0 && (
        <Cell>
          <Note>This vehicle has made no trips yet.</Note>
        </Cell>
      )}
      {trips.data?.items.map((session) => (
        <TripRow key={session.id} session={session} onOpen={(id) => open('receipt', id)} />
      ))}
    </Group>
  );
}
