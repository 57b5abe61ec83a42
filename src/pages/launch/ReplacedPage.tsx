import { AppWindow } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function ReplacedPage(): ReactNode {
  return (
    <Screen title="Pay Per Use Vehicle">
      <EmptyState
        icon={AppWindow}
        title="Open in another tab"
        action={
          <Button look="filled" onClick={() => location.reload()}>
            Use it here
          </Button>
        }
      >
        The app runs in one tab at a time. Your cover has not changed.
      </EmptyState>
    </Screen>
  );
}
