import { SearchX } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useNavigation } from '../../hooks/navigation/use-navigation';
import { useSwitchOff } from '../../hooks/cover/use-switch-off';
import { useTrip } from '../../hooks/trips/use-trips';
import { hasCode } from '../../lib/api/api-error';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadFailure } from '../../ui/LoadFailure';
import { Screen } from '../../ui/Screen';
import { Loading } from '../../ui/Spinner';
import { OffConfirmation } from '../shared/OffConfirmation';
import { StillOnNotices } from '../shared/StillOnNotices';
import { Receipt } from './Receipt';
import styles from './Receipt.module.css';

/** A receipt reads as the end of cover, so it must say when a later trip is running. */
function LaterTrip(): ReactNode {
  const switchOff = useSwitchOff();
  const { home } = useNavigation();
  const [asking, setAsking] = useState<string | null>(null);
  function end(sessionId: string): void {
    void switchOff(sessionId);
    home();
  }
  return (
    <>
      <StillOnNotices onSwitchOff={setAsking} />
      {asking && (
        <OffConfirmation
          sessionId={asking}
          onConfirm={() => end(asking)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}

export function ReceiptPage({ id }: { id: string }): ReactNode {
  const { back, home } = useNavigation();
  const { session, query } = useTrip(id);
  const missing = hasCode(query.error, 'not_found', 'invalid_input');
  return (
    <Screen title="Receipt" onBack={back}>
      <LaterTrip />
      {missing && (
        <EmptyState icon={SearchX} title="No such trip">
          Your trips are in History.
        </EmptyState>
      )}
      {query.error && !missing && (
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
