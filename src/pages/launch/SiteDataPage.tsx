import { Cookie } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Note } from '../../ui/Text';

/** In place of the app, in a browser that lets it store nothing. */
export function SiteDataPage(): ReactNode {
  return (
    <Screen title="Pay Per Use Vehicle">
      <EmptyState
        icon={Cookie}
        title="Allow cookies and site data"
        action={
          <Button look="filled" onClick={() => location.reload()}>
            Try again
          </Button>
        }
      >
        The app needs them to keep you signed in, and to switch cover off with no signal. In
        Safari’s settings, turn off “Block All Cookies”. In other browsers, allow this site to save
        data.
      </EmptyState>
      <Note centred>
        This page cannot tell whether your cover is on. To see it or switch it off meanwhile, sign
        in with another browser, or contact your insurer.
      </Note>
    </Screen>
  );
}
