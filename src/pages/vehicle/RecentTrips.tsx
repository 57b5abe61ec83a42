import type { ReactNode } from 'react';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useRecentTrips } from '../../hooks/trips/use-trips';
import { Cell, Group } from '../../ui/Group';
import { LoadFailure } from '../../ui/LoadFailure';
import { Loading } from '../../ui/Spinner';
import { Note } from '../../ui/Text';
import { TripRow } from '../shared/TripRow';

export function RecentTrips({ vehicleId }: { vehicleId: string }): ReactNode {
  const { open } = useNavigation();
  const { data, error, isPending, refetch } = useRecentTrips(vehicleId);
  return (
    <Group title="Recent trips">
      {isPending && <Loading>Loading its trips…</Loading>}
      {error && <LoadFailure what="Its trips" error={error} onRetry={refetch} />}
      {data?.items.length === 0 && (
        <Cell>
          <Note>This vehicle has made no trips yet.</Note>
        </Cell>
      )}
      {data?.items.map((session) => (
        <TripRow key={session.id} session={session} onOpen={(id) => open('receipt', id)} />
      ))}
    </Group>
  );
}
