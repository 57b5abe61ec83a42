import type { ReactNode } from 'react';
import { useNavigation } from '../../hooks/use-navigation';
import { useTrip } from '../../hooks/use-trips';
import { Button } from '../../ui/Button';
import { LoadFailure } from '../../ui/LoadFailure';
import { Screen } from '../../ui/Screen';
import { Loading } from '../../ui/Spinner';
import { Receipt } from './Receipt';
import styles from './Receipt.module.css';

export function ReceiptPage({ id }: { id: string }): ReactNode {
  const { back, home } = useNavigation();
  const { session, query } = useTrip(id);
  return (
    <Screen title="Receipt" onBack={back}>
      {query.error && (
        <LoadFailure
          what={session ? 'The latest on this trip' : 'This receipt'}
          error={query.error}
          onRetry={query.refetch}
        />
      )}
      {session ? <Receipt session={session} /> : !query.error && <Loading>Loading…</Loading>}
      <div className={styles.pinned}>
        <Button look="filled" onClick={home}>
          Back to Home
        </Button>
      </div>
    </Screen>
  );
}
