import { WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Confirm } from '../../ui/Confirm';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

// A browser may remember that a chunk failed, and an old one may be gone, so these load afresh.

const EXPLANATION = 'This part of the app has not been downloaded yet. Connect, then reload.';

export function UnavailablePage(): ReactNode {
  return (
    <Screen title="Not available">
      <EmptyState
        icon={WifiOff}
        title="Connection needed"
        action={
          <Button look="filled" onClick={() => location.reload()}>
            Reload
          </Button>
        }
      >
        {EXPLANATION}
      </EmptyState>
    </Screen>
  );
}

export function UnavailableSheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Confirm
      title="Connection needed"
      message={EXPLANATION}
      confirmLabel="Reload"
      onConfirm={() => location.reload()}
      onClose={onClose}
    />
  );
}
