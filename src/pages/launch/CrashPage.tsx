import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Lead } from '../../ui/Text';
import { RunningCover } from '../shared/RunningCover';

export function CrashPage(): ReactNode {
  return (
    <Screen title="Something went wrong">
      <Lead>The app could not show this screen. Your cover has not changed.</Lead>
      <RunningCover />
      <Button look="filled" onClick={() => location.assign('/')}>
        Restart the app
      </Button>
    </Screen>
  );
}
