import { IonInfiniteScroll } from '@ionic/react';
import { ReceiptText } from 'lucide-react';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { useHome } from '../../hooks/use-cover';
import { useNavigation } from '../../hooks/use-navigation';
import { useHistory } from '../../hooks/use-trips';
import type { Session } from '../../lib/contract/session';
import { formatMonth } from '../../lib/display/time';
import { vehicleName } from '../../lib/display/words';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Select } from '../../ui/Field';
import { Group } from '../../ui/Group';
import { LoadFailure } from '../../ui/LoadFailure';
import { Refresher } from '../../ui/Refresher';
import { Screen } from '../../ui/Screen';
import { Loading } from '../../ui/Spinner';
import { Stack } from '../../ui/Text';
import { TripRow } from '../shared/TripRow';

const ROW_HEIGHT_REM = 4.5;

/** Spares the browser laying out years of trips that are off screen. */
function drawnWhenNear(rows: number): CSSProperties {
  return {
    contentVisibility: 'auto',
    containIntrinsicBlockSize: `auto ${rows * ROW_HEIGHT_REM}rem`,
  };
}

function byMonth(sessions: Session[]): [month: string, sessions: Session[]][] {
  const months = new Map<string, Session[]>();
  for (const session of sessions) {
    const month = formatMonth(Date.parse(session.startedAt ?? session.requestedAt));
    const trips = months.get(month) ?? [];
    trips.push(session);
    months.set(month, trips);
  }
  return [...months];
}

export function HistoryPage(): ReactNode {
  const { vehicles } = useHome();
  const { open } = useNavigation();
  // The same function for as long as the screen lives, so that thousands of rows are drawn once.
  const latestOpen = useRef(open);
  useEffect(() => void (latestOpen.current = open));
  const openReceipt = useCallback((id: string) => latestOpen.current('receipt', id), []);
  const [chosen, setChosen] = useState('');
  const vehicleId = vehicles.find(({ id }) => id === chosen)?.id;
  const { query, refresh } = useHistory(vehicleId);
  const { data, error } = query;
  const months = useMemo(() => byMonth(data?.pages.flatMap(({ items }) => items) ?? []), [data]);
  const loadMore = () => query.fetchNextPage({ cancelRefetch: false });

  return (
    <Screen title="History" refresher={<Refresher onRefresh={refresh} />}>
      {vehicles.length > 0 && (
        <Group>
          <Select
            label="Vehicle"
            value={vehicleId ?? ''}
            onChange={({ target }) => setChosen(target.value)}
          >
            <option value="">All vehicles</option>
            {vehicles.map((vehicle) => (
              <option key={vehicle.id} value={vehicle.id}>
                {vehicleName(vehicle)}, {vehicle.plate}
              </option>
            ))}
          </Select>
        </Group>
      )}
      {error && !query.isFetchNextPageError && (
        <LoadFailure what="Your latest trips" error={error} onRetry={refresh} />
      )}
      {query.isPending && <Loading>Loading your trips…</Loading>}
      {data && months.length === 0 && (
        <EmptyState icon={ReceiptText} title="No trips covered yet.">
          Switch cover on from Home, and each trip and its receipt will appear here.
        </EmptyState>
      )}
      {months.map(([month, sessions]) => (
        <div key={month} style={drawnWhenNear(sessions.length)}>
          <Group title={month}>
            {sessions.map((session) => (
              <TripRow key={session.id} session={session} onOpen={openReceipt} />
            ))}
          </Group>
        </div>
      ))}
      {error && query.isFetchNextPageError && (
        <LoadFailure what="Earlier trips" error={error} onRetry={loadMore} />
      )}
      <IonInfiniteScroll
        threshold="800px"
        disabled={!query.hasNextPage || query.isFetchNextPageError}
        onIonInfinite={({ target }) => void loadMore().then(() => target.complete())}
      >
        <Stack>
          <Button busy={query.isFetchingNextPage} onClick={() => void loadMore()}>
            Show earlier trips
          </Button>
        </Stack>
      </IonInfiniteScroll>
    </Screen>
  );
}
