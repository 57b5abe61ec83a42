import type { ReactNode } from 'react';
import { useCoverState } from '../../hooks/cover/use-cover';
import { useServices } from '../../hooks/use-services';
import { Button } from '../../ui/Button';
import { LoadFailure } from '../../ui/LoadFailure';
import { Screen } from '../../ui/Screen';
import { Loading } from '../../ui/Spinner';
import { RunningCover } from '../shared/RunningCover';

/** Shown while a rider is signed in and this phone holds no Home to draw. */
export function LaunchPage(): ReactNode {
  const { cover, signOut } = useServices();
  const failure = useCoverState((state) => state.failure);
  return (
    <Screen title="Pay Per Use Vehicle">
      <RunningCover />
      {failure ? (
        <>
          <LoadFailure what="Your account" error={failure} onRetry={() => cover.sync()} />
          {/* As a forced sign-out would, this keeps off on offer for any cover that is running. */}
          <Button onClick={() => void signOut({ kind: 'forced' })}>Sign out</Button>
        </>
      ) : (
        <Loading>Loading your account…</Loading>
      )}
    </Screen>
  );
}
