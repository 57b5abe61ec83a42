import { IonInfiniteScroll } from '@ionic/react';
import { ReceiptText } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useHome } from '../../hooks/cover/use-cover';
import { useHistory } from '../../hooks/trips/use-history';
import { useScreenfulFirst } from '../../hooks/interaction/use-screenful';
import type { HistorySummary } from '../../lib/contract/history';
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
import { Months } from './Months';

const SCREENFUL = 6;

type Named = HistorySummary['deletedVehicles'][number];

const optionFor = (vehicle: Named, remark = ''): ReactNode => (
  <option key={vehicle.id} value={vehicle.id}>
    {`${vehicleName(vehicle)}, ${vehicle.plate}${remark}`}
  </option>
);

export function HistoryPage(): ReactNode {
  const { vehicles } = useHome();
  const [chosen, setChosen] = useState<Named>();
  const history = useHistory(chosen?.id);
  const { trips, summary, error, earlierError, refresh } = history;
  const drawn = useScreenfulFirst(SCREENFUL, !history.isPending);

  const byId = new Map(
    [...(summary.data?.deletedVehicles ?? []), chosen ?? []].flat().map((one) => [one.id, one]),
  );
  for (const { id } of vehicles) byId.delete(id);
  const deleted = [...byId.values()];
  const all = [...vehicles, ...deleted];

  return (
    <Screen title="History" refresher={<Refresher onRefresh={refresh} />}>
      {all.length > 0 && (
        <Group>
          <Select
            label="Vehicle"
            value={chosen?.id ?? ''}
            onChange={({ target }) => setChosen(all.find(({ id }) => id === target.value))}
          >
            <option value="">All vehicles</option>
            {vehicles.slice(0, drawn).map((vehicle) => optionFor(vehicle))}
            {deleted.map((vehicle) => optionFor(vehicle, ' (deleted)'))}
          </Select>
        </Group>
      )}
      {error && <LoadFailure what="Your latest trips" error={error} onRetry={refresh} />}
      {!error && summary.error && (
        <LoadFailure what="What your trips cost" error={summary.error} onRetry={summary.refetch} />
      )}
      {history.isPending && <Loading>Loading your trips…</Loading>}
      {!history.isPending && !error && trips.length === 0 && (
        <EmptyState icon={ReceiptText} title="No trips covered yet.">
          Switch cover on from Home, and each trip and its receipt will appear here.
        </EmptyState>
      )}
      <Months
        trips={trips.slice(0, drawn)}
        costs={summary.data?.months}
        filtered={chosen !== undefined}
      />
      {earlierError && <LoadFailure what="Earlier trips" error={earlierError} onRetry={refresh} />}
      <IonInfiniteScroll
        threshold="400px"
        disabled={!history.hasEarlier && !history.loadingEarlier}
        onIonInfinite={({ target }) => {
          history.loadEarlier();
          void target.complete();
        }}
      >
        <Stack>
          <Button busy={history.loadingEarlier} onClick={history.loadEarlier}>
            Show earlier trips
          </Button>
        </Stack>
      </IonInfiniteScroll>
    </Screen>
  );
}
