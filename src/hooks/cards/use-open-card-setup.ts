import { useEffect } from 'react';
import { hasCode } from '../../lib/api/api-error';
import { onResume } from '../../lib/platform/lifecycle';
import { forgetCardSetup, openCardSetup } from '../../lib/platform/open-card-setup';
import { useServices } from '../use-services';

/** At launch and on each return: saves a card that the bank accepted while the app was away. */
export function useFinishOpenCardSetup(): void {
  const { api, cover } = useServices();
  useEffect(() => {
    function finish(): void {
      const id = openCardSetup();
      if (!id) return;
      api.completeCardSetup(id).then(
        () => {
          forgetCardSetup(id);
          return cover.refresh();
        },
        (error: unknown) => hasCode(error, 'not_found') && forgetCardSetup(id),
      );
    }
    finish();
    return onResume(finish);
  }, [api, cover]);
}
